import { type ColumnReader, columnReader, DATES, type Doubt, PRICES } from "../cells/spelling";
import { type ColumnRole, DATE_ROLES, PRICE_ROLES } from "../columns/roles";
import type { Sheet } from "../read/sheet";
import type { ImportChoices } from "./choices";

/** Asked where a column does not prove its date order or its decimal mark. */
export interface SpellingQuestion extends Doubt {
  column: number;
}

/** A reader for each column of dates or prices, and the questions that they raise. */
export function settleSpellings(
  sheet: Sheet,
  { mapping, spellings }: ImportChoices,
): { readers: Map<ColumnRole, ColumnReader>; questions: SpellingQuestion[] } {
  const readers = new Map<ColumnRole, ColumnReader>();
  const questions: SpellingQuestion[] = [];
  for (const [column, { title }] of sheet.columns.entries()) {
    const role = mapping[column];
    if (!role || !(DATE_ROLES.includes(role) || PRICE_ROLES.includes(role))) continue;
    const kind = DATE_ROLES.includes(role) ? DATES : PRICES;
    const reader = columnReader(kind, {
      title,
      cells: sheet.rows.map((row) => row[column]?.trim() ?? ""),
      usual: kind === DATES ? sheet.layout?.dateOrder : undefined,
      answer: spellings.get(column),
    });
    readers.set(role, reader);
    if (reader.doubt) questions.push({ column, ...reader.doubt });
  }
  return { readers, questions };
}
