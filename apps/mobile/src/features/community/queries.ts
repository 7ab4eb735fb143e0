import {
  type Collector,
  type CommunityStats,
  type Profile,
  type PublicSet,
  SHORTEST_SEARCH,
} from "@studshelf/core";
import { type UseQueryResult, useInfiniteQuery } from "@tanstack/react-query";
import { useApi } from "../session/session-context";
import { useRemote } from "../session/use-remote";

export function useCommunityStats(): UseQueryResult<CommunityStats> {
  return useRemote(["community", "stats"], (api) => api.communityStats());
}

export function useProfileSearch(q: string): UseQueryResult<{ items: Collector[] }> {
  return useRemote(["community", "search", q], (api) => api.searchProfiles({ query: { q } }), {
    enabled: q.length >= SHORTEST_SEARCH,
    asYouType: true,
  });
}

export function useProfile(id: string): UseQueryResult<Profile> {
  return useRemote(["community", "profile", id], (api) => api.profile({ params: { id } }));
}

interface ShownSets {
  sets: PublicSet[];
  rest: "none" | "more" | "failed";
  loadMore(): Promise<unknown>;
}

/** A profile's first page of sets, and the pages that follow as the user scrolls. */
export function useShownSets({ id, collection }: Profile): ShownSets {
  const api = useApi();
  const second = collection?.nextPage;
  const later = useInfiniteQuery({
    queryKey: ["community", "sets", id],
    queryFn: ({ pageParam: page }) => api.profileSets({ params: { id }, query: { page } }),
    initialPageParam: second ?? 0,
    getNextPageParam: (page) => page.nextPage,
    enabled: Boolean(second),
  });
  const hasMore = Boolean(second) && (later.isPending || later.hasNextPage);
  const pages = [collection, ...((second && later.data?.pages) || [])];
  const rest = hasMore ? "more" : "none";
  return {
    sets: pages.flatMap((page) => page?.items ?? []),
    rest: later.isError ? "failed" : rest,
    loadMore: () => later.fetchNextPage({ cancelRefetch: false }),
  };
}
