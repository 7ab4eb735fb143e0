import { z } from "zod";

const WHOLE = /^(\d+|\d{1,3}([., ']\d{3})+)$/;

/** A whole number as typed, with or without thousands marks. Blank is `null`. */
export const typedCountSchema = z
  .string()
  .trim()
  .refine((typed) => !typed || WHOLE.test(typed), "Enter a whole number")
  .transform((typed) => (typed ? Number(typed.replace(/\D/g, "")) : null));

export const countAsTyped = (count: number | null | undefined): string =>
  count ? String(count) : "";
