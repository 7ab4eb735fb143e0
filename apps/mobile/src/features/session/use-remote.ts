import type { Api } from "@studshelf/core";
import { keepPreviousData, type UseQueryResult, useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useOnline } from "@/device/services";
import { useApi } from "./session-context";

interface Options {
  enabled?: boolean;
  /** Shows the last results while the next ones load. */
  asYouType?: boolean;
}

/** Asks the server when its screen comes into view, and when the connection returns. */
export function useRemote<Data>(
  queryKey: readonly unknown[],
  ask: (api: Api) => Promise<Data>,
  { enabled = true, asYouType }: Options = {},
): UseQueryResult<Data> {
  const api = useApi();
  const [online, inView] = [useOnline(), useIsFocused()];
  return useQuery({
    queryKey,
    queryFn: () => ask(api),
    enabled: enabled && online && inView,
    placeholderData: asYouType ? keepPreviousData : undefined,
  });
}
