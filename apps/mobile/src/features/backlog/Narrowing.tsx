import type { OwnedSet } from "@studshelf/core";
import type { ReactElement } from "react";
import { View } from "react-native";
import { ChoiceChip } from "@/components/ChoiceChip";
import { layout } from "@/components/layout";
import { filterSets } from "../collection/browse";
import { FacetChip } from "../sets/FacetChip";

const SIZES = [
  { label: "A short evening", note: "under 500 pieces", from: 1, below: 500 },
  { label: "A day", note: "500 to 1,499 pieces", from: 500, below: 1500 },
  { label: "A long weekend", note: "1,500 pieces or more", from: 1500, below: Infinity },
];

export interface Mood {
  brandId?: string;
  tag?: string;
  size?: (typeof SIZES)[number];
}

export function fittingSets(sets: readonly OwnedSet[], { size, ...filters }: Mood): OwnedSet[] {
  return filterSets(sets, filters).filter(
    ({ pieces }) => !size || (pieces >= size.from && pieces < size.below),
  );
}

interface Props {
  sets: readonly OwnedSet[];
  mood: Mood;
  onChange(mood: Mood): void;
}

export function Narrowing({ sets, mood, onChange }: Props): ReactElement {
  return (
    <View style={layout.wrap}>
      <FacetChip
        facet="brandId"
        sets={sets}
        value={mood.brandId}
        onChange={(brandId) => onChange({ ...mood, brandId })}
      />
      <FacetChip
        facet="tags"
        sets={sets}
        value={mood.tag}
        onChange={(tag) => onChange({ ...mood, tag })}
      />
      <ChoiceChip
        label="Size"
        any="Any size"
        chosen={mood.size?.label}
        options={() => SIZES.map((size) => ({ ...size, value: size }))}
        onChange={(size) => onChange({ ...mood, size })}
      />
    </View>
  );
}
