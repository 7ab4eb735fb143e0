import { type Brand, brandFinder, Failure, OTHER_BRAND_ID } from "@studshelf/core";
import { keyword } from "../cells/keyword";
import { quoted } from "../wording";
import type { ImportChoices } from "./choices";
import type { Row } from "./row";

export interface UnknownBrand {
  /** The same for every spelling of the name. */
  key: string;
  name: string;
  rows: number;
  /** The brand that its rows go to. Without one they are skipped. */
  matchId: string | undefined;
}

export interface BrandReader {
  read(row: Row): string;
  /** The makers met so far that are not on the list of brands. */
  unknown(): UnknownBrand[];
}

export function brandReader(brands: readonly Brand[], choices: ImportChoices): BrandReader {
  const findBrand = brandFinder(brands);
  const idsByCell = new Map<string, string | undefined>();
  const unknown = new Map<string, UnknownBrand>();

  function matchUnknown(row: Row, name: string): string {
    const key = keyword(name);
    // A JSON export imports whole, also where it comes from a server that lists more brands.
    const fallback = row.reading.sheet.origin === "json" ? OTHER_BRAND_ID : undefined;
    const brand = unknown.get(key) ?? {
      key,
      name,
      rows: 0,
      matchId: choices.brandMatches.get(key) ?? fallback,
    };
    unknown.set(key, { ...brand, rows: brand.rows + 1 });
    if (!brand.matchId) throw new Failure("invalid", `Unknown brand ${quoted(name)}`);
    if (brand.matchId === OTHER_BRAND_ID) row.asides.push(`Brand: ${name}`);
    return brand.matchId;
  }

  return {
    read(row) {
      const name = row.value("brandId");
      if (name) {
        if (!idsByCell.has(name)) idsByCell.set(name, findBrand(name)?.id);
        return idsByCell.get(name) ?? matchUnknown(row, name);
      }
      row.remarks.push("noBrand");
      if (!choices.brandId) throw new Failure("invalid", "The brand is missing");
      return choices.brandId;
    },
    unknown: () => [...unknown.values()].sort((a, b) => b.rows - a.rows),
  };
}
