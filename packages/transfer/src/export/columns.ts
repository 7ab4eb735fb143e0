import { amountAsTyped } from "@studshelf/core";

/** The columns of a CSV export, each with the field that it holds. */
export const CSV_COLUMNS = [
  ["brand", "brandId"],
  ["set_number", "setNumber"],
  ["name", "name"],
  ["pieces", "pieces"],
  ["status", "status"],
  ["quantity", "quantity"],
  ["price", "price"],
  ["currency", "currency"],
  ["purchase_date", "purchaseDate"],
  ["list", "list"],
  ["notes", "notes"],
  ["location", "location"],
  ["tags", "tags"],
  ["started_on", "startedOn"],
  ["built_on", "builtOn"],
  ["target_price", "targetPrice"],
  ["priority", "priority"],
  ["retire_date", "retireDate"],
  ["photo_path", "photoPath"],
  ["added_at", "addedAt"],
] as const;

export const CSV_HEADERS = CSV_COLUMNS.map(([header]) => header);

/** A set or a wish, with its `list`, as a row under `CSV_HEADERS`. */
export function cellsOf(entry: Readonly<Record<string, unknown>>): string[] {
  return CSV_COLUMNS.map(([, field]) => {
    const value = entry[field] ?? "";
    const cell = Array.isArray(value) ? value.join(", ") : String(value);
    return field === "price" || field === "targetPrice" ? amountAsTyped(cell) : cell;
  });
}
