import { fold } from "@studshelf/core";
import { isExists } from "date-fns/isExists";
import { anyOf } from "./keyword";

export type DateOrder = "dayFirst" | "monthFirst";

/** How each month's name begins, in the languages whose headers are known. */
const MONTHS = [
  "jan ene gen sty",
  "feb fev lut",
  "mar maa mrt mrz maer",
  "apr avr abr kwi",
  "may mai mag mei maj",
  "jun juin giu cze",
  "jul juil lug lip",
  "aug aou ago sie",
  "sep set wrz",
  "oct okt ott out paz",
  "nov lis",
  "dec dez des dic gru",
].map((beginnings) => new RegExp(`^${anyOf(beginnings)}`));

const TIME_OF_DAY = /[T ]\d{1,2}:\d\d.*$/;
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);
const DAY_MS = 86_400_000;

type DateParts = readonly [year: number, month: number, day: number];

function fullYear(year: number): number {
  return year >= 100 ? year : year + (year < 50 ? 2000 : 1900);
}

/** The last word that names a month, since a weekday may come first: "mardi 4 juin". */
function namedMonth(text: string): number | undefined {
  if (!/[a-z]/i.test(text)) return undefined;
  return (fold(text).match(/[a-z]{3,}/g) ?? [])
    .map((word) => MONTHS.findIndex((month) => month.test(word)) + 1)
    .findLast((month) => month > 0);
}

function spelledOut(cell: string): string {
  const isSerial = /^\d{5}(?:[.,]\d+)?$/.test(cell);
  if (!isSerial) return cell.replace(/^(\d{4})(\d\d)(\d\d)$/, "$1-$2-$3");
  return new Date(SPREADSHEET_EPOCH + Number.parseInt(cell, 10) * DAY_MS).toISOString();
}

function partsOf(cell: string, order: DateOrder): DateParts | undefined {
  const text = spelledOut(cell).replace(TIME_OF_DAY, "");
  const figures = text.match(/\d+/g) ?? [];
  const [first = 0, second = 0, third = 0] = figures.map(Number);
  const yearLeads = figures[0]?.length === 4;
  const month = namedMonth(text);
  if (month && figures.length === 2) {
    return yearLeads ? [first, month, second] : [fullYear(second), month, first];
  }
  if (figures.length !== 3) return undefined;
  if (yearLeads) return [first, second, third];
  return order === "dayFirst" ? [fullYear(third), second, first] : [fullYear(third), first, second];
}

/** Whether a cell tries to name one day. "2019" and "Christmas 2020" do not. */
export function namesOneDay(cell: string): boolean {
  return /[1-9]/.test(cell) && partsOf(cell, "dayFirst") !== undefined;
}

/** The day as written, whatever time and zone follow it; nothing if there is no such day. */
export function readDay(cell: string, order: DateOrder): string | undefined {
  const parts = partsOf(cell, order);
  if (!parts || !isExists(parts[0], parts[1] - 1, parts[2])) return undefined;
  return parts.map((part) => String(part).padStart(2, "0")).join("-");
}
