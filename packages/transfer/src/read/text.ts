import { Failure } from "@studshelf/core";

export const SAVE_AS_CSV =
  "Open it in your spreadsheet app, save it as “CSV UTF-8”, and choose that file.";

export function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new Failure(
      "invalid",
      `This file is not UTF-8 text: it has another encoding, or is a workbook. ${SAVE_AS_CSV}`,
    );
  }
}
