import type { OwnedSet } from "@studshelf/core";
import type { ReactElement } from "react";
import { ChoiceChip } from "@/components/ChoiceChip";
import { optionsInUse } from "./in-use";
import { useBrandName } from "./use-brand-name";

const WORDS = {
  brandId: { label: "Brand", any: "All brands" },
  location: { label: "Location", any: "Anywhere" },
  tags: { label: "Tag", any: "Any tag" },
} as const;

interface Props {
  facet: keyof typeof WORDS;
  sets: readonly OwnedSet[];
  value: string | undefined;
  onChange(value: string | undefined): void;
}

/** Filters `sets` by brand, location or tag. It stays away while none of them has one. */
export function FacetChip({ facet, sets, value, onChange }: Props): ReactElement | null {
  const brandName = useBrandName();
  const name = facet === "brandId" ? brandName : String;
  if (!value && !sets.some((set) => set[facet].length)) return null;
  return (
    <ChoiceChip
      {...WORDS[facet]}
      chosen={value && name(value)}
      options={() => optionsInUse(sets, facet, name)}
      onChange={onChange}
    />
  );
}
