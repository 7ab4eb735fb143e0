import type { BadgeCode, ListName, Priority, Status } from "@studshelf/core";
import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  numeric,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { instant } from "../columns";
import { ownedByUser } from "./accounts";

const entryColumns = {
  ...ownedByUser,
  id: uuid("id").notNull(),
  /** The user's revision when the row or its catalog facts last changed. Pulls go by it. */
  revision: bigint("revision", { mode: "number" }).notNull(),
  /** False once deleted. The fields stay, so that a newer edit brings the row back whole. */
  live: boolean("live").notNull(),
  updatedAt: instant("updated_at").notNull(),
  deletedAt: instant("deleted_at"),
  addedAt: instant("added_at").notNull(),
  stamps: text("stamps").notNull(),
  setKey: text("set_key").notNull(),
  brandId: text("brand_id").notNull(),
  setNumber: text("set_number").notNull(),
  name: text("name").notNull(),
  currency: text("currency").notNull(),
  notes: text("notes").notNull(),
};

export const ownedSets = pgTable(
  "owned_sets",
  {
    ...entryColumns,
    pieces: integer("pieces").notNull(),
    status: text("status").$type<Status>().notNull(),
    quantity: integer("quantity").notNull(),
    price: numeric("price"),
    purchaseDate: date("purchase_date"),
    location: text("location").notNull(),
    tags: text("tags").array().notNull(),
    startedOn: date("started_on"),
    builtOn: date("built_on"),
    photoPath: text("photo_path"),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index("owned_sets_cursor").on(table.userId, table.revision, table.id),
    index("owned_sets_key").on(table.setKey),
    index("owned_sets_added").on(table.userId, table.addedAt, table.id).where(sql`${table.live}`),
    index("owned_sets_photo").on(table.photoPath).where(sql`${table.photoPath} is not null`),
  ],
);

export const wishes = pgTable(
  "wishes",
  {
    ...entryColumns,
    targetPrice: numeric("target_price"),
    priority: integer("priority").$type<Priority>().notNull(),
    retireDate: date("retire_date"),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id] }),
    index("wishes_cursor").on(table.userId, table.revision, table.id),
    index("wishes_key").on(table.setKey),
  ],
);

/** Deletions of rows that the server lacks, and that another device may yet bring back. */
export const earlyDeletions = pgTable(
  "early_deletions",
  {
    ...ownedByUser,
    list: text("list").$type<ListName>().notNull(),
    id: uuid("id").notNull(),
    deletedAt: instant("deleted_at").notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.list, table.id] })],
);

export const alerts = pgTable(
  "alerts",
  {
    id: uuid("id").notNull().defaultRandom(),
    ...ownedByUser,
    wishItemId: uuid("wish_item_id").notNull(),
    read: boolean("read").notNull().default(false),
    createdAt: instant("created_at").notNull().default(sql`now()`),
  },
  (table) => [primaryKey({ columns: [table.userId, table.wishItemId] })],
);

export const badgeAwards = pgTable(
  "badge_awards",
  {
    ...ownedByUser,
    badgeCode: text("badge_code").$type<BadgeCode>().notNull(),
    earnedAt: instant("earned_at").notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.badgeCode] })],
);
