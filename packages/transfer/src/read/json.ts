import { Failure, LIMITS, LIST_NAMES } from "@studshelf/core";
import { z } from "zod";
import { STUDSHELF } from "../columns/layouts";
import { CSV_HEADERS, cellsOf } from "../export/columns";
import { JSON_FORMAT } from "../export/json";
import { counted } from "../wording";
import { type Sheet, sheetOf } from "./sheet";

const DAMAGED = "This JSON file is damaged or cut short. Export it again.";

const envelopeSchema = z.object({ format: z.literal(JSON_FORMAT.format), version: z.int() });

/** The values are checked later, row by row, so that one bad entry does not stop the others. */
const entriesSchema = z.array(z.looseObject({}));
const listsSchema = z.object({ owned: entriesSchema, wishlist: entriesSchema });

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new Failure("invalid", DAMAGED);
  }
}

export function readJson(text: string): Sheet {
  const content = parseJson(text);
  const envelope = envelopeSchema.safeParse(content).data;
  if (!envelope) {
    throw new Failure(
      "invalid",
      "This JSON file is not a Studshelf export. Export your list as CSV instead.",
    );
  }
  if (envelope.version > JSON_FORMAT.version) {
    throw new Failure("invalid", "A newer Studshelf made this file. Update the app to import it.");
  }
  const lists = listsSchema.safeParse(content).data;
  if (!lists) throw new Failure("invalid", DAMAGED);

  const size = lists.owned.length + lists.wishlist.length;
  if (size === 0) throw new Failure("invalid", "This export is empty. Choose one that holds sets.");
  if (size > LIMITS.entriesPerAccount) {
    const limit = counted(LIMITS.entriesPerAccount, "entry");
    throw new Failure(
      "too_large",
      `This file has more than ${limit}, the most that an account holds.`,
    );
  }
  const rows = LIST_NAMES.flatMap((list) =>
    lists[list].map((entry) => cellsOf({ ...entry, list })),
  );
  return sheetOf("json", CSV_HEADERS, rows, STUDSHELF);
}
