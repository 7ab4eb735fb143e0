import {
  Failure,
  LIMITS,
  type RebrickableList,
  type RebrickableRow,
  type Status,
} from "@studshelf/core";
import { readStanding } from "../cells/words";
import { REBRICKABLE } from "../columns/layouts";
import { counted, quoted } from "../wording";
import { type Cells, type Sheet, sheetOf } from "./sheet";

export type ListDestination = Status | "wishlist" | "skip";

export interface RoutedList extends RebrickableList {
  destination: ListDestination;
}

type PageReader = (
  listId: number,
  page: number,
) => Promise<{ items: RebrickableRow[]; total: number; more: boolean }>;

const FIELDS = ["brand", "set_number", "name", "pieces", "quantity"] as const;

/** Rebrickable has no wishlist and no build status, but people name their lists after both. */
export function suggestDestination({ name, sets }: RebrickableList): ListDestination {
  const standing = readStanding(name.replace(/^my | (?:sets|list)$/gi, ""));
  if (sets === 0 || standing === "gone") return "skip";
  if (standing === "wanted") return "wishlist";
  return !standing || standing === "owned" ? "backlog" : standing;
}

/** Reads every page of every list that is not skipped. One failure fails it all. */
export async function readRebrickable(
  lists: readonly RoutedList[],
  readPage: PageReader,
  onProgress?: (setsRead: number) => void,
): Promise<Sheet> {
  const rows: Cells[] = [];
  for (const { id, name, destination } of lists) {
    const rowsBefore = rows.length;
    let total: number | undefined;
    for (let page = 1, more = destination !== "skip"; more; page++) {
      const reply = await readPage(id, page);
      total ??= reply.total;
      if (rowsBefore + total > LIMITS.entriesPerAccount) {
        const limit = counted(LIMITS.entriesPerAccount, "set");
        throw new Failure("too_large", `These lists hold more than ${limit}. Skip some of them.`);
      }
      rows.push(...reply.items.map((item) => [...FIELDS.map((field) => item[field]), destination]));
      onProgress?.(rows.length);
      more = reply.more;
      if (!more && rows.length - rowsBefore !== total) {
        throw new Failure(
          "source_failed",
          `Rebrickable sent only a part of ${quoted(name)}. Try again.`,
        );
      }
    }
  }
  return sheetOf("rebrickable", [...FIELDS, "status"], rows, REBRICKABLE);
}
