import type { Provider, Tally } from "@studshelf/core";
import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
  uuid,
  varchar,
} from "drizzle-orm/pg-core";
import { instant } from "../columns";

export type StoredCounts = Omit<Tally, "byBrand"> & {
  byBrand: [string, number][];
  entries: number;
};

export const users = pgTable(
  "users",
  {
    id: uuid("id").primaryKey().defaultRandom(),
    email: text("email").unique(),
    passwordHash: text("password_hash"),
    displayName: text("display_name").notNull(),
    searchName: text("search_name").notNull(),
    avatarPath: text("avatar_path"),
    currency: text("currency").notNull(),
    isPublic: boolean("is_public").notNull().default(false),
    showCollection: boolean("show_collection").notNull().default(false),
    isCurator: boolean("is_curator").notNull().default(false),
    /** Raised first by each transaction that writes the user's lists, which orders them. */
    revision: bigint("revision", { mode: "number" }).notNull().default(0),
    /** Moved on by each push, so that neither a push nor a profile reads the whole collection. */
    counts: jsonb("counts").$type<StoredCounts>(),
    /** Changes when the user's rows may have stepped back in time. */
    generation: text("generation").notNull().default(sql`left(gen_random_uuid()::text, 8)`),
    /** How many days the device's date was ahead of the server's at its last alert check. */
    dayOffset: integer("day_offset").notNull().default(0),
    createdAt: instant("created_at").notNull().default(sql`now()`),
    deletedAt: instant("deleted_at"),
  },
  (table) => [
    index("users_public_name")
      .using("gin", table.searchName.op("gin_trgm_ops"))
      .where(sql`${table.isPublic}`),
  ],
);

/** Rows with this column go when their user goes. */
export const ownedByUser = {
  userId: uuid("user_id")
    .notNull()
    .references(() => users.id, { onDelete: "cascade" }),
};

export const sessions = pgTable(
  "sessions",
  {
    tokenHash: text("token_hash").primaryKey(),
    ...ownedByUser,
    expiresAt: instant("expires_at").notNull(),
  },
  (table) => [index("sessions_user").on(table.userId)],
);

export const mailedCodes = pgTable("mailed_codes", {
  email: text("email").primaryKey(),
  codeHash: text("code_hash").notNull(),
  triesLeft: integer("tries_left").notNull(),
  expiresAt: instant("expires_at").notNull(),
});

export const identities = pgTable(
  "identities",
  {
    ...ownedByUser,
    provider: text("provider").$type<Provider>().notNull(),
    /** Cleared on deletion, so that the person can start afresh at once. */
    subject: text("subject"),
    refreshToken: text("refresh_token"),
  },
  (table) => [
    unique("identities_subject").on(table.provider, table.subject),
    index("identities_user").on(table.userId),
  ],
);

export const providerAttempts = pgTable("provider_attempts", {
  nonce: text("nonce").primaryKey(),
  state: text("state").unique(),
  name: text("name"),
  refreshToken: text("refresh_token"),
  used: boolean("used").notNull().default(false),
  expiresAt: instant("expires_at").notNull(),
});

export const feedback = pgTable(
  "feedback",
  {
    id: uuid("id").primaryKey().defaultRandom(),
    ...ownedByUser,
    text: text("text").notNull(),
    createdAt: instant("created_at").notNull().default(sql`now()`),
  },
  (table) => [index("feedback_user").on(table.userId)],
);

/** The layout is rate-limiter-flexible's. */
export const rateLimits = pgTable("rate_limits", {
  key: varchar("key", { length: 255 }).primaryKey(),
  points: integer("points").notNull().default(0),
  expire: bigint("expire", { mode: "number" }),
});
