import {
  Failure,
  LEGO_ID,
  LIMITS,
  numberFromFile,
  type OwnedFields,
  ownedFieldsSchema,
  type Priority,
  type SetIdentity,
  STATUSES,
  type Status,
  type WishFields,
  wishFieldsSchema,
} from "@studshelf/core";
import type { z } from "zod";
import { bareSetNumber, splitNumberAndName } from "../cells/set-numbers";
import { readFlag, readPriority, readStanding, type Standing } from "../cells/words";
import type { ColumnRole } from "../columns/roles";
import type { ImportChoices } from "./choices";
import { readMoney } from "./money";
import type { Row } from "./row";

export type NewEntry =
  { list: "owned"; fields: OwnedFields } | { list: "wishlist"; fields: WishFields };

type NamedSet = SetIdentity & { name: string };

/** What stands in for the cells that a row lacks. */
type Defaults = Pick<ImportChoices, "status" | "currency"> & { addedAt: string };

const USUAL_PRIORITY: Priority = 2;

function readSet(row: Row, brandId: string): NamedSet {
  const verbatim = row.reading.sheet.layout?.verbatim;
  const cell = verbatim ? row.text("setNumber").trim() : row.value("setNumber");
  if (!cell) throw new Failure("invalid", "The set number is missing");
  const joined = row.has("name") ? undefined : splitNumberAndName(cell);
  const bare = bareSetNumber(joined?.number ?? cell);
  const variant = brandId === LEGO_ID ? row.count("variant") : undefined;
  const isWhole = variant === undefined || bare.endsWith(`-${variant}`);
  const { setNumber, respelled } = numberFromFile(
    brandId,
    isWhole ? bare : `${bare.replace(/\.0+$/, "")}-${variant}`,
  );
  if (respelled) row.remarks.push("respelled");
  const name = verbatim
    ? row.text("name")
    : (joined?.name ?? row.value("name")).replace(/\s+/g, " ");
  return { brandId, setNumber, name };
}

function readStatus(row: Row, standing: Standing | undefined, usual: Status): Status {
  const built = row.value("built");
  const ticked = built ? readFlag(built) : undefined;
  const stated = ticked ? "built" : [standing, readStanding(built)].find(isStatus);
  if (stated || ticked === false) return stated ?? "backlog";
  row.remarks.push(row.value("status") && !standing ? "unknownStatus" : "noStatus");
  return usual;
}

function isStatus(standing: Standing | undefined): standing is Status {
  return STATUSES.some((status) => status === standing);
}

function readAddedAt(row: Row, now: string): string {
  const cell = row.value("addedAt");
  if (/^\d{4}-\d\d-\d\dT\d\d:\d\d:[\d.]+(?:Z|[+-]\d\d:\d\d)$/.test(cell)) return cell;
  const day = row.day("addedAt");
  return day ? new Date(`${day}T12:00`).toISOString() : now;
}

/** Read last, since other cells may leave lines for it. */
function readNotes(row: Row): string {
  return [...new Set(row.asides)].reduce((notes, line) => {
    const longer = notes ? `${notes}\n${line}` : line;
    if (longer.length <= LIMITS.notesLength) return longer;
    row.remarks.push("notesFull");
    return notes;
  }, row.text("notes"));
}

/** Holds a row to the rules of the forms. Every field has the column role of the same name. */
function checked<Fields>(row: Row, schema: z.ZodType<Fields>, fields: Fields): Fields {
  const { data, error } = schema.safeParse(fields);
  const [issue] = error?.issues ?? [];
  return data ?? row.refuse(issue?.path[0] as ColumnRole, issue?.message ?? "");
}

// `set` is copied field by field: spreading it makes a large import take half as long again.
function readOwned(row: Row, set: NamedSet, status: Status, defaults: Defaults): OwnedFields {
  const { amount, currency } = readMoney(row, "price", defaults.currency);
  const tags = row.text("tags").split(row.reading.sheet.layout?.verbatim ? "," : /[,;|]/);
  return checked(row, ownedFieldsSchema, {
    brandId: set.brandId,
    setNumber: set.setNumber,
    name: set.name,
    pieces: row.count("pieces") ?? 0,
    status,
    quantity: row.count("quantity") ?? (row.tick("owned") || 1),
    price: amount,
    currency,
    purchaseDate: row.day("purchaseDate"),
    location: row.text("location"),
    tags: tags.filter((tag) => tag.trim() !== ""),
    startedOn: row.day("startedOn"),
    builtOn: row.day("builtOn"),
    photoPath: row.value("photoPath") || null,
    addedAt: readAddedAt(row, defaults.addedAt),
    notes: readNotes(row),
  });
}

function readWish(row: Row, set: NamedSet, defaults: Defaults): WishFields {
  // Nothing was paid for a wish yet, so a price in its row is what the user expects to pay.
  const priceRole = row.value("price") && !row.value("targetPrice") ? "price" : "targetPrice";
  const { amount, currency } = readMoney(row, priceRole, defaults.currency);
  const priority = row.value("priority");
  return checked(row, wishFieldsSchema, {
    brandId: set.brandId,
    setNumber: set.setNumber,
    name: set.name,
    targetPrice: amount,
    currency,
    priority: priority
      ? (readPriority(priority) ?? row.refuse("priority", "Use 1, 2 or 3"))
      : USUAL_PRIORITY,
    retireDate: row.day("retireDate"),
    addedAt: readAddedAt(row, defaults.addedAt),
    notes: readNotes(row),
  });
}

/** A row's set, its wish, both, or neither: sites also export sets that one only looked at. */
export function readEntries(row: Row, brandId: string, defaults: Defaults): NewEntry[] {
  const standing = readStanding(row.value("status"));
  const list = readStanding(row.value("list") || row.value("owned"));
  const isWanted = list === "wanted" || standing === "wanted" || row.tick("wanted") > 0;
  const isGone = list === "gone" || standing === "gone" || row.tick("gone") > 0;
  const isOwned = !isGone && (row.has("owned") ? row.tick("owned") > 0 : !isWanted);
  if (!isOwned && !isWanted) return [];

  const set = readSet(row, brandId);
  const entries: NewEntry[] = [];
  if (isOwned) {
    const status = readStatus(row, standing, defaults.status);
    entries.push({ list: "owned", fields: readOwned(row, set, status, defaults) });
  }
  if (isWanted) entries.push({ list: "wishlist", fields: readWish(row, set, defaults) });
  return entries;
}
