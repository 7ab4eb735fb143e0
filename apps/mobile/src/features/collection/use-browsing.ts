import type { OwnedSet, Status, Wish } from "@studshelf/core";
import { useLocalSearchParams } from "expo-router";
import { useEffect, useMemo, useState } from "react";
import { useArrival } from "@/hooks/use-arrival";
import { useStored, useStoredInView } from "../shelf/shelf-context";
import {
  type Filters,
  filterSets,
  type Order,
  prepareForBrowsing,
  searchEntries,
  sortSets,
} from "./browse";

/** Small enough to fit between two frames. */
const PREPARED_AT_ONCE = 500;
const PREPARE_AFTER_MS = 400;

export interface Browsing {
  all: readonly OwnedSet[];
  shown: readonly OwnedSet[];
  /** The wishes that match the search. */
  wishes: readonly Wish[];
  query: string;
  setQuery(query: string): void;
  filters: Filters;
  setFilters(filters: Filters): void;
  order: Order;
  setOrder(order: Order): void;
}

function usePreparation(sets: readonly OwnedSet[]): void {
  useEffect(() => {
    const prepareFrom = (start: number): void => {
      const end = start + PREPARED_AT_ONCE;
      sets.slice(start, end).forEach(prepareForBrowsing);
      if (end < sets.length) timer = setTimeout(() => prepareFrom(end));
    };
    let timer = setTimeout(() => prepareFrom(0), PREPARE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [sets]);
}

export function useBrowsing(): Browsing {
  const [all, wishlist, brands] = [
    useStoredInView("owned"),
    useStored("wishlist"),
    useStored("brands"),
  ];
  const { brandId, status } = useLocalSearchParams<{ brandId?: string; status?: Status }>();
  const [query, setQuery] = useState("");
  const [filters, setFilters] = useState<Filters>({});
  const [order, setOrder] = useState<Order>({ by: "added", descending: true });
  useArrival(() => {
    setFilters({ brandId: brandId || undefined, status: status || undefined });
    setQuery("");
  });
  usePreparation(all);

  const sorted = useMemo(() => sortSets(all, order), [all, order]);
  const shown = useMemo(
    () => searchEntries(filterSets(sorted, filters), query, brands),
    [sorted, filters, query, brands],
  );
  const wishes = useMemo(
    () => (query.trim() ? searchEntries(wishlist, query, brands) : []),
    [wishlist, query, brands],
  );
  return { all, shown, wishes, query, setQuery, filters, setFilters, order, setOrder };
}
