import { customType } from "drizzle-orm/pg-core";

/** A point in time, read and written as ISO text. */
export const instant = customType<{ data: string; driverData: string }>({
  dataType: () => "timestamp(3) with time zone",
  fromDriver: (stored) => new Date(stored).toISOString(),
});

/** Text in byte order, so that one index serves both equality and "starts with". */
export const searchText = customType<{ data: string }>({ dataType: () => 'text COLLATE "C"' });

export const tsvector = customType<{ data: string }>({ dataType: () => "tsvector" });

export const bytes = customType<{ data: Uint8Array }>({ dataType: () => "bytea" });
