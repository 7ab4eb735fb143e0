import { type ImportChoices, type ImportPlan, planImport, type Sheet } from "@studshelf/transfer";
import { useDeferredValue, useMemo } from "react";
import { useStored } from "../shelf/shelf-context";

/** A sheet, and what the user has decided about it so far. */
export interface Review {
  sheet: Sheet;
  choices: ImportChoices;
  choose(changed: Partial<ImportChoices>): void;
}

/** Checking thousands of rows takes a moment, so a choice is drawn first and its plan follows. */
export function usePlan({ sheet, choices }: Review): { plan: ImportPlan | null; isStale: boolean } {
  const [owned, wishlist, brands] = [
    useStored("owned"),
    useStored("wishlist"),
    useStored("brands"),
  ];
  const planned = useDeferredValue<ImportChoices | null>(choices, null);
  const plan = useMemo(() => {
    const target = { collection: { owned, wishlist }, brands, now: new Date().toISOString() };
    return planned && planImport(sheet, planned, target);
  }, [sheet, planned, owned, wishlist, brands]);
  return { plan, isStale: planned !== choices };
}
