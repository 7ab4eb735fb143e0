import { amountAsTyped } from "@studshelf/core";
import { z } from "zod";
import { formatNumber } from "@/format";

const WHOLE = /^(\d+|\d{1,3}([., ']\d{3})+)$/;

/** A whole number as typed, with or without thousands marks. Blank is `null`. */
export const typedCountSchema = z
  .string()
  .trim()
  .refine((typed) => !typed || WHOLE.test(typed), "Enter a whole number")
  .transform((typed) => (typed ? Number(typed.replace(/\D/g, "")) : null));

export const countAsTyped = (count: number | null | undefined): string =>
  count ? String(count) : "";

const DECIMAL_MARK = formatNumber(0.5).includes(",") ? "," : ".";

/** With the decimal mark that the device's keypad offers. */
export const priceAsTyped = (amount: string | null): string =>
  amountAsTyped(amount).replace(".", DECIMAL_MARK);
