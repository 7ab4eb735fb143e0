import { LIMITS, type OwnedFields, type WishFields } from "@studshelf/core";
import { IMPORT_LIMITS } from "../limits";
import type { Sheet } from "../read/sheet";
import { counted } from "../wording";
import { brandReader, type UnknownBrand } from "./brands";
import type { ImportChoices, ImportTarget } from "./choices";
import { countDefaulted, writeNotices } from "./notices";
import { type Outcome, readOutcomes } from "./outcomes";
import { type SpellingQuestion, settleSpellings } from "./spellings";
import { keepSurplus } from "./surplus";

export interface RowError {
  row: number;
  message: string;
}

/** What an import would do. Nothing is saved until the app adds `owned` and `wishlist`. */
export interface ImportPlan {
  owned: OwnedFields[];
  wishlist: WishFields[];
  added: number;
  skipped: number;
  errors: RowError[];
  preview: Outcome[];
  notices: string[];
  questions: SpellingQuestion[];
  unknownBrands: UnknownBrand[];
  /** The columns that hold something and have no role. */
  leftOutColumns: number[];
  /** The number of rows that take the chosen brand, status and currency. */
  defaulted: Record<"brand" | "status" | "currency", number>;
  /** What the user must settle before the import can be saved. */
  obstacle: string | undefined;
}

/** What keeps every row from being read. */
function findLack({ mapping, brandId }: ImportChoices): string | undefined {
  if (!mapping.includes("setNumber")) {
    return "No column of set numbers was found. Choose the column that holds them, or name it “set_number” in the file.";
  }
  const hasBrand = brandId || mapping.includes("brandId");
  return hasBrand ? undefined : "This file has no brand column. Choose the brand of its sets.";
}

function findExcess(entriesAfter: number): string | undefined {
  const excess = entriesAfter - LIMITS.entriesPerAccount;
  if (excess <= 0) return undefined;
  const room = counted(LIMITS.entriesPerAccount, "set");
  return `An account holds ${room} and wishes. Take ${counted(excess, "row")} out, and try again.`;
}

export function planImport(sheet: Sheet, choices: ImportChoices, target: ImportTarget): ImportPlan {
  const { collection, now } = target;
  const { readers, questions } = settleSpellings(sheet, choices);
  const unanswered = questions.find(({ column }) => !choices.spellings.has(column));
  const brands = brandReader(target.brands, choices);
  const lack = findLack(choices);
  const outcomes = lack
    ? []
    : keepSurplus(readOutcomes(sheet, choices, { brands, readers, now }), collection);

  const entries = outcomes.flatMap((outcome) => (outcome.kind === "added" ? outcome.entry : []));
  const entriesAfter = collection.owned.length + collection.wishlist.length + entries.length;
  const previewed = [...new Set(outcomes.map(({ row }) => row))].slice(
    0,
    IMPORT_LIMITS.previewRows,
  );
  return {
    owned: entries.filter((entry) => entry.list === "owned").map(({ fields }) => fields),
    wishlist: entries.filter((entry) => entry.list === "wishlist").map(({ fields }) => fields),
    added: entries.length,
    skipped: outcomes.length - entries.length,
    errors: outcomes
      .filter((outcome) => outcome.kind === "error")
      .map(({ row, message }) => ({ row, message })),
    preview: outcomes.filter(({ row }) => previewed.includes(row)),
    notices: lack ? [] : writeNotices(sheet, choices, outcomes),
    questions,
    unknownBrands: brands.unknown(),
    leftOutColumns: sheet.columns.flatMap(({ samples }, column) =>
      samples.length > 0 && !choices.mapping[column] ? column : [],
    ),
    defaulted: countDefaulted(outcomes),
    obstacle: lack ?? findExcess(entriesAfter) ?? unanswered?.message,
  };
}
