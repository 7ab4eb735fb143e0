import { KNOWN_BRANDS } from "@studshelf/core";
import { planImport, readImportFile, suggestChoices } from "../src";

export const NOW = "2026-05-01T10:00:00.000Z";
const EMPTY = { owned: [], wishlist: [] };

export function read(content, name = "sets.csv") {
  const bytes = typeof content === "string" ? new TextEncoder().encode(content) : content;
  return readImportFile({ name, size: bytes.length, bytes: async () => bytes });
}

export function planOf(sheet, { collection = EMPTY, currency = "USD", ...choices } = {}) {
  const target = { collection, brands: KNOWN_BRANDS, now: NOW };
  return planImport(sheet, { ...suggestChoices(sheet, currency), ...choices }, target);
}

/** The plan for a file of these lines. */
export async function plan(lines, options) {
  return planOf(await read([lines].flat().join("\n")), options);
}

/** The plan for LEGO sets that differ only in one column. */
export function planColumn(header, cells, options) {
  const rows = cells.map((cell, index) => `LEGO;${90_001 + index};${cell}`);
  return plan([`brand;set_number;${header}`, ...rows], options);
}

export const each = (entries, field) => entries.map((entry) => entry[field]);
