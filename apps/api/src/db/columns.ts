import { customType } from "drizzle-orm/pg-core";

/** A database in UTC already gives nearly the right text, and a pull reads thousands of these. */
function asIso(stored: string): string {
  if (!stored.endsWith("+00")) return new Date(stored).toISOString();
  return `${stored.slice(0, 10)}T${stored.slice(11, 19)}.${stored.slice(20, -3).padEnd(3, "0")}Z`;
}

/** A point in time, read and written as ISO text. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => "timestamp(3) with time zone",
  fromDriver: asIso,
});

/** Text in byte order, so that one index serves both equality and "starts with". */
export const searchText = customType<{ data: string }>({ dataType: () => 'text COLLATE "C"' });

export const tsvector = customType<{ data: string }>({ dataType: () => "tsvector" });

export const bytes = customType<{ data: Uint8Array }>({ dataType: () => "bytea" });
