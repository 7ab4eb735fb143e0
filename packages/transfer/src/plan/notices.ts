import { STATUS_LABELS } from "@studshelf/core";
import type { Sheet } from "../read/sheet";
import { counted } from "../wording";
import type { ImportChoices } from "./choices";
import type { Outcome } from "./outcomes";
import type { Remark } from "./row";

function countRows(outcomes: readonly Outcome[], test: (outcome: Outcome) => boolean): number {
  return new Set(outcomes.filter(test).map(({ row }) => row)).size;
}

const addedWith =
  (...remarks: Remark[]) =>
  (outcome: Outcome): boolean =>
    outcome.kind === "added" && remarks.some((remark) => outcome.remarks.includes(remark));

/** How many rows depend on each of the user's three general choices. */
export function countDefaulted(
  outcomes: readonly Outcome[],
): Record<"brand" | "status" | "currency", number> {
  return {
    brand: countRows(outcomes, ({ remarks }) => remarks.includes("noBrand")),
    status: countRows(outcomes, addedWith("noStatus", "unknownStatus")),
    currency: countRows(outcomes, addedWith("noCurrency", "sharedSign")),
  };
}

/** Sentences on everything that the import does beyond copying cells. */
export function writeNotices(
  sheet: Sheet,
  choices: ImportChoices,
  outcomes: readonly Outcome[],
): string[] {
  const rows = (test: (outcome: Outcome) => boolean): number => countRows(outcomes, test);
  const findings: [rows: number, what: string][] = [
    [rows(({ kind }) => kind === "present"), "skipped: already in your collection or wishlist"],
    [rows(({ kind }) => kind === "unowned"), "skipped: neither owned nor wanted"],
    [sheet.rows.length - rows(() => true), "passed over: a total, a heading or no set"],
    [
      rows(addedWith("unknownStatus")),
      `with an unknown status: taken as ${STATUS_LABELS[choices.status]}`,
    ],
    [
      rows(addedWith("sharedSign")),
      "with a sign that several currencies share, such as $: check the prices",
    ],
    [rows(addedWith("respelled")), "with “_” or “.” in the set number: written as “--”"],
    [rows(addedWith("vagueDate")), "with a date that names no single day: kept in the notes"],
    [rows(addedWith("notesFull")), "with too little room in the notes: some columns are left out"],
  ];
  return findings
    .filter(([count]) => count > 0)
    .map(([count, what]) => `${counted(count, "row")} ${what}.`);
}
