import type { CommunityStats, Submission, UploadKind } from "@studshelf/core";
import { sql } from "drizzle-orm";
import { boolean, index, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../columns";
import { ownedByUser, users } from "./accounts";
import { catalogSets } from "./catalog";

export const submissions = pgTable(
  "submissions",
  {
    id: uuid("id").primaryKey(),
    ...ownedByUser,
    kind: text("kind").$type<Submission["kind"]>().notNull(),
    catalogSetId: text("catalog_set_id").references(() => catalogSets.id),
    setKey: text("set_key").notNull(),
    payload: jsonb("payload").$type<Submission["payload"]>().notNull(),
    photoPath: text("photo_path"),
    status: text("status").$type<Submission["status"]>().notNull().default("pending"),
    reason: text("reason"),
    reviewedBy: uuid("reviewed_by").references(() => users.id, { onDelete: "set null" }),
    createdAt: instant("created_at").notNull().default(sql`now()`),
  },
  (table) => [
    index("submissions_user").on(table.userId, table.createdAt),
    index("submissions_status").on(table.status, table.createdAt),
  ],
);

export const media = pgTable(
  "media",
  {
    path: text("path").primaryKey(),
    /** Catalog photos have none. */
    userId: uuid("user_id").references(() => users.id, { onDelete: "cascade" }),
    kind: text("kind").$type<UploadKind | "catalog">().notNull(),
    createdAt: instant("created_at").notNull().default(sql`now()`),
  },
  (table) => [index("media_user").on(table.userId)],
);

/** One row. */
export const communitySnapshot = pgTable("community_snapshot", {
  only: boolean("only_row").primaryKey().default(true),
  stats: jsonb("stats").$type<CommunityStats>().notNull(),
  takenAt: instant("taken_at").notNull(),
});
