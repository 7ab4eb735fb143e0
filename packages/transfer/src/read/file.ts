import { Failure } from "@studshelf/core";
import { IMPORT_LIMITS } from "../limits";
import { readCsv } from "./csv";
import { readJson } from "./json";
import type { Sheet } from "./sheet";
import { decodeText, SAVE_AS_CSV } from "./text";

export interface ImportFile {
  name: string;
  size: number;
  bytes(): Promise<Uint8Array>;
}

function refuseUnread({ name, size }: ImportFile): void {
  if (/\.(?:xls[xmb]?|ods|numbers)$/i.test(name)) {
    throw new Failure("invalid", `This is a spreadsheet workbook, not a CSV file. ${SAVE_AS_CSV}`);
  }
  const limit = /\.json$/i.test(name) ? IMPORT_LIMITS.jsonBytes : IMPORT_LIMITS.csvBytes;
  if (size > limit) {
    throw new Failure(
      "too_large",
      `This file is larger than ${limit / 1024 / 1024} MB. Split it, and import one part at a time.`,
    );
  }
}

/** Reads a CSV file or a JSON export. Throws a `Failure` that gives the cause and the cure. */
export async function readImportFile(file: ImportFile): Promise<Sheet> {
  refuseUnread(file);
  const text = decodeText(await file.bytes());
  if (!/[^\s,;]/.test(text)) {
    throw new Failure(
      "invalid",
      "This file is empty. Export your list again, and choose the new file.",
    );
  }
  if (/^\s*</.test(text)) {
    throw new Failure(
      "invalid",
      "This file is XML or a web page, not CSV. Export your sets as CSV instead.",
    );
  }
  return /^\s*(?:\{|\[\s*[{["\]\d])/.test(text) ? readJson(text) : readCsv(text);
}
