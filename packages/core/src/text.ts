import { z } from "zod";

const LETTERS_WITHOUT_MARKS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
};

/** NUL and half a surrogate pair, which PostgreSQL cannot store. */
const UNSTORABLE = /[\0\p{Surrogate}]/u;

/** Free text of at most `max` characters, kept as typed. */
export function textSchema(max: number): z.ZodString {
  return z
    .string()
    .max(max, `Use at most ${max} characters`)
    .refine((text) => !UNSTORABLE.test(text), "Remove the character that cannot be stored");
}

/** Lower case, without accents and apostrophes: the form in which all search compares. */
export function fold(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\u0300-\u036f]|['’‘`]/g, "")
    .replace(/[ßæœøłđ]/g, (letter) => LETTERS_WITHOUT_MARKS[letter] ?? letter);
}

export function searchWords(text: string): string[] {
  return fold(text.replaceAll("´", "")).match(/[\p{L}\p{N}\p{M}]+/gu) ?? [];
}

/** The words of `text` in one piece: without case, accents, spaces and punctuation. */
export function squeeze(text: string): string {
  return searchWords(text).join("");
}
