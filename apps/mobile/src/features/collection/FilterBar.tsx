import type { ReactElement } from "react";
import { Chip, ChipLine } from "@/components/Chip";
import { FacetChip } from "../sets/FacetChip";
import { STATUS_OPTIONS } from "../sets/status";
import type { Filters } from "./browse";
import type { Browsing } from "./use-browsing";

export function FilterBar({ all, filters, setFilters }: Browsing): ReactElement {
  const change = (changes: Filters): void => setFilters({ ...filters, ...changes });
  const facets = [
    {
      facet: "brandId",
      value: filters.brandId,
      onChange: (brandId?: string) => change({ brandId }),
    },
    {
      facet: "location",
      value: filters.location,
      onChange: (location?: string) => change({ location }),
    },
    { facet: "tags", value: filters.tag, onChange: (tag?: string) => change({ tag }) },
  ] as const;
  const chips = (inUse: boolean): ReactElement[] =>
    facets
      .filter(({ value }) => Boolean(value) === inUse)
      .map((facet) => <FacetChip key={facet.facet} sets={all} {...facet} />);

  // A filter in use moves to the front, and the line back to its start, so that none hides off screen.
  return (
    <ChipLine key={facets.map(({ value }) => value).join()}>
      {chips(true)}
      <Chip label="All" on={!filters.status} onPress={() => change({ status: undefined })} />
      {STATUS_OPTIONS.map(({ value, label }) => (
        <Chip
          key={value}
          label={label}
          on={filters.status === value}
          onPress={() => change({ status: value })}
        />
      ))}
      {chips(false)}
    </ChipLine>
  );
}
