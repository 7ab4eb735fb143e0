import {
  type Api,
  type CatalogSet,
  type SetIdentity,
  SHORTEST_SEARCH,
  setKey,
} from "@studshelf/core";
import { type UseQueryResult, useQueryClient } from "@tanstack/react-query";
import { useRemote } from "../session/use-remote";

const keyOfSet = (set: SetIdentity): string[] => ["catalog", "set", setKey(set)];
const asQuery = ({
  brandId,
  setNumber,
}: SetIdentity): { query: { brand: string; number: string } } => ({
  query: { brand: brandId, number: setNumber },
});

export const lookUp = (api: Api, set: SetIdentity): Promise<CatalogSet> =>
  api.lookUpSet(asQuery(set));

export function useCatalogSearch(
  q: string,
  brand: string,
): UseQueryResult<{ items: CatalogSet[] }> {
  return useRemote(
    ["catalog", "search", brand, q],
    (api) => api.searchCatalog({ query: { q, brand } }),
    {
      enabled: q.length >= SHORTEST_SEARCH,
      asYouType: true,
    },
  );
}

export function useCatalogSet(set: SetIdentity): UseQueryResult<CatalogSet> {
  return useRemote(keyOfSet(set), (api) => lookUp(api, set));
}

export function useNearNumbers(set: SetIdentity): UseQueryResult<{ items: CatalogSet[] }> {
  return useRemote(["catalog", "near", setKey(set)], (api) => api.nearNumbers(asQuery(set)));
}

interface PickedSets {
  remember(set: CatalogSet): void;
  recall(set: SetIdentity): CatalogSet | undefined;
}

/** Carries a set from the screen where it was picked to its form, with no second request. */
export function usePickedSets(): PickedSets {
  const queries = useQueryClient();
  return {
    remember: (set) => queries.setQueryData(keyOfSet(set), set),
    recall: (set) => queries.getQueryData(keyOfSet(set)),
  };
}
