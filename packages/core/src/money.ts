import { z } from "zod";
import { CURRENCY_NAMES } from "./currencies";

export const DEFAULT_CURRENCY = "USD";

export const currencySchema = z
  .string()
  .toUpperCase()
  .refine((code) => Object.hasOwn(CURRENCY_NAMES, code), "Use a currency code such as EUR or USD");

const DECIMALS = 4;

/** An amount in whole ten-thousandths, in which sums are exact. */
export function toUnits(amount: string): bigint {
  // A double holds any price exactly to four places, and reading one is far faster than a BigInt.
  if (amount.length <= 10) return BigInt(Math.round(Number(amount) * 10 ** DECIMALS));
  const [whole = "", fraction = ""] = amount.split(".");
  return BigInt(whole + fraction.padEnd(DECIMALS, "0"));
}

/** One spelling for each amount, so that equal amounts are equal text: thirty is `30.00`. */
export function fromUnits(units: bigint): string {
  const digits = units.toString().padStart(DECIMALS + 1, "0");
  return `${digits.slice(0, -DECIMALS)}.${digits.slice(-DECIMALS).replace(/0{1,2}$/, "")}`;
}

export const amountSchema = z
  .string()
  .regex(/^\d{1,10}(\.\d{1,4})?$/, { abort: true, error: "Enter an amount such as 49.99" })
  .overwrite((amount) => fromUnits(toUnits(amount)));

const GROUPED = /^[1-9]\d{0,2}([., '])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d{1,4})?$/;
const GROUP_OR_DECIMALS = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** An amount as typed into a form: `49,99`, `1.174,50`, or blank for unknown. */
export const typedAmountSchema = z
  .string()
  .trim()
  .refine(
    (typed) => !GROUP_OR_DECIMALS.test(typed),
    "Leave out the thousands mark, or use two decimals",
  )
  .transform((typed) => {
    const groupMark = GROUPED.exec(typed)?.[1];
    const plain = (groupMark ? typed.replaceAll(groupMark, "") : typed).replace(",", ".");
    return plain.replace(/^\.(?=\d)/, "0.").replace(/(\d)\.$/, "$1") || null;
  })
  .pipe(amountSchema.nullable());

/** The text that `typedAmountSchema` reads back as `amount`. */
export function amountAsTyped(amount: string | null): string {
  return amount && GROUP_OR_DECIMALS.test(amount) ? `${amount}0` : (amount ?? "");
}

export interface Money {
  amount: string;
  currency: string;
}
