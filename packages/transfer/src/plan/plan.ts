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

function findObstacle(
  { mapping, brandId }: ImportChoices,
  questions: readonly SpellingQuestion[],
  entriesAfter: number,
): string | undefined {
  if (!mapping.includes("setNumber")) {
    return "No column of set numbers was found. Choose the column that holds them, or name it “set_number” in the file.";
  }
  if (!mapping.includes("brandId") && !brandId) {
    return "This file has no brand column. Choose the brand of its sets.";
  }
  if (entriesAfter > LIMITS.entriesPerAccount) {
    const excess = counted(entriesAfter - LIMITS.entriesPerAccount, "row");
    return `An account holds ${counted(LIMITS.entriesPerAccount, "set")} and wishes. Take ${excess} out, and try again.`;
  }
  return questions.find(({ answer }) => !answer)?.message;
}

export function planImport(sheet: Sheet, choices: ImportChoices, target: ImportTarget): ImportPlan {
  const { collection, now } = target;
  const { spellings, questions } = settleSpellings(sheet, choices);
  const brands = brandReader(target.brands, choices);
  const isReadable = choices.mapping.includes("setNumber");
  const outcomes = isReadable
    ? keepSurplus(readOutcomes(sheet, choices, { brands, spellings, now }), collection)
    : [];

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
    notices: isReadable ? writeNotices(sheet, choices, outcomes) : [],
    questions,
    unknownBrands: brands.unknown(),
    leftOutColumns: sheet.columns.flatMap(({ samples }, column) =>
      samples.length > 0 && !choices.mapping[column] ? column : [],
    ),
    defaulted: countDefaulted(outcomes),
    obstacle: findObstacle(choices, questions, entriesAfter),
  };
}
