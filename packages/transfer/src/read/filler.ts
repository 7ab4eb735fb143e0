import { keyword, keywords } from "../cells/keyword";
import type { ColumnRole, Mapping } from "../columns/roles";
import type { Cells, Sheet } from "./sheet";

const TOTAL = keywords(`
  (?:grand|sub|sous)?tota+l[set]?(?:sets|pieces|parts|cost|spent|paid|value|general|geral)?\\d*(?:sets)?
  sum summa (?:zwischen|gesamt)?summe (?:ins)?gesamt ergebnis somme suma soma razem ialt celkem
  yhteensa average
`);

export function isTotalLine(row: Cells): boolean {
  return TOTAL.test(keyword(row.find((cell) => cell.trim() !== "") ?? ""));
}

/** Whether a row is no set: a total, a heading between groups, or the header once more. */
export function isFiller(row: Cells, { columns }: Sheet, mapping: Mapping): boolean {
  const cell = (role: ColumnRole): string => row[mapping.indexOf(role)]?.trim() ?? "";
  if (isTotalLine(row)) return true;

  const number = cell("setNumber");
  if (/\d/.test(number)) return false;
  const name = cell("name");
  const isAlone = columns.length > 1 && row.filter((text) => text.trim() !== "").length === 1;
  if (isAlone && !name) return true;
  if (!number) return !cell("brandId") && (!/\p{L}/u.test(name) || isTotalLine([name]));
  return columns.every(({ header }, index) => header === (row[index]?.trim() ?? ""));
}
