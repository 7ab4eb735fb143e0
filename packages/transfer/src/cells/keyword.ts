import { squeeze } from "@studshelf/core";

/** Text without case, accents, spaces and punctuation: "In-Progress." is `inprogress`. */
export function keyword(text: string): string {
  const isAscii = /^[ -~]*$/.test(text);
  return isAscii ? text.toLowerCase().replace(/[^a-z\d]/g, "") : squeeze(text);
}

/** A group that matches any of the patterns, which are given with white space between them. */
export function anyOf(patterns: string): string {
  return `(?:${patterns.trim().split(/\s+/).join("|")})`;
}

/** Matches a whole keyword against any of the patterns. */
export function keywords(patterns: string): RegExp {
  return new RegExp(`^${anyOf(patterns)}$`);
}

const NO_VALUE =
  /^(?:[-–—?./]*|n\/?a|n\.a\.|k\. ?a\.|nan|null|none|tb[acd]|unknown|unbekannt|#[A-Z/0]+[!?]|#N\/?[AV]|\{(?:\?|Not specified)\})$/i;

/** Whether a cell is empty, or holds what people and programs write in place of a value. */
export function holdsNothing(cell: string): boolean {
  return NO_VALUE.test(cell);
}
