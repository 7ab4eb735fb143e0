import { type Api, isFailure, type Submission } from "@studshelf/core";
import { type UseQueryResult, useQueryClient } from "@tanstack/react-query";
import { useToast } from "@/components/toast-context";
import { useSession, useUser } from "../session/session-context";
import { useRemote } from "../session/use-remote";

type CuratorCall<Reply> = (api: Api) => Promise<Reply>;

/** Makes a curator's call. A refusal clears the flag, which hides all that is for curators. */
function useAsCurator(): <Reply>(call: CuratorCall<Reply>) => Promise<Reply> {
  const { api, update } = useSession();
  const user = useUser();
  return (call) =>
    call(api).catch(async (error) => {
      if (isFailure(error, "forbidden")) await update({ ...user, isCurator: false });
      throw error;
    });
}

export function usePendingSubmissions(): UseQueryResult<{ items: Submission[] }> {
  const asCurator = useAsCurator();
  return useRemote(["submissions", "pending"], () => asCurator((api) => api.pendingSubmissions()), {
    enabled: useUser().isCurator,
  });
}

/** Changes the catalog or the queue, says so, and has what shows them loaded again. */
export function useCurate(): (call: CuratorCall<unknown>, done: string) => Promise<void> {
  const [asCurator, queries, toast] = [useAsCurator(), useQueryClient(), useToast()];
  return async (call, done) => {
    await asCurator(call).finally(() => void queries.invalidateQueries());
    toast({ text: done });
  };
}
