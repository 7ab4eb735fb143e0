import { Failure, fromUnits, type Money, toUnits } from "@studshelf/core";
import pluralize from "pluralize";

const UNITS_PER_CENT = 100n;

const numbers = new Intl.NumberFormat();
// A day is read and shown in UTC, so no time zone can move it.
const days = new Intl.DateTimeFormat(undefined, {
  day: "numeric",
  month: "short",
  year: "numeric",
  timeZone: "UTC",
});
const moneyFormats = new Map<string, Intl.NumberFormat>();

export const formatNumber = (value: number): string => numbers.format(value);

/** "1 set", "2,400 pieces". */
export const countOf = (count: number, noun: string): string =>
  `${formatNumber(count)} ${pluralize(noun, count)}`;

function inCurrency({ amount, currency }: Money, decimals: number): string {
  const key = currency + decimals;
  const format =
    moneyFormats.get(key) ??
    new Intl.NumberFormat(undefined, {
      style: "currency",
      currency,
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
  moneyFormats.set(key, format);
  return format.format(Number(amount));
}

/** Rounded half up to two places before it becomes a float. */
export function formatMoney({ amount, currency }: Money): string {
  const cents = (toUnits(amount) + UNITS_PER_CENT / 2n) / UNITS_PER_CENT;
  return inCurrency({ amount: fromUnits(cents * UNITS_PER_CENT), currency }, 2);
}

/** A piece costs a few cents, so this shows a third place. */
export const formatPiecePrice = (price: Money): string => inCurrency(price, 3);

export const formatDay = (day: string): string => days.format(new Date(day));

/** Joins the parts that are known. */
export const dotted = (...parts: (string | number | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(" · ");

/** Words for the user, never a raw error. */
export function messageOf(error: unknown): string {
  return error instanceof Failure ? error.message : "That didn't work. Please try again.";
}
