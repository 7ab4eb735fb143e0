import type { OwnedSet } from "@studshelf/core";
import type { Option } from "@/components/use-sheets";
import { formatNumber } from "@/format";

type Facet = "brandId" | "location" | "tags";

/** The brands, locations or tags that `sets` have, the most used first, each with its count. */
export function optionsInUse(
  sets: readonly OwnedSet[],
  facet: Facet,
  label = (value: string): string => value,
): Option<string>[] {
  const counts = new Map<string, number>();
  for (const set of sets) {
    for (const value of facet === "tags" ? set.tags : [set[facet]]) {
      if (value) counts.set(value, (counts.get(value) ?? 0) + set.quantity);
    }
  }
  return [...counts]
    .sort(([, a], [, b]) => b - a)
    .map(([value, count]) => ({ value, label: label(value), note: formatNumber(count) }));
}

export function valuesInUse(sets: readonly OwnedSet[], facet: Facet): string[] {
  return optionsInUse(sets, facet).map((option) => option.value);
}
