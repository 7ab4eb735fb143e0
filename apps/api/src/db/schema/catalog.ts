import type { CatalogSet } from "@studshelf/core";
import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  numeric,
  pgSequence,
  pgTable,
  real,
  text,
} from "drizzle-orm/pg-core";
import { bytes, searchText, tsvector } from "../columns";

export const brands = pgTable("brands", {
  id: text("id").primaryKey(),
  name: text("name").notNull(),
  isFeatured: boolean("is_featured").notNull(),
  isMainstream: boolean("is_mainstream").notNull(),
  aliases: text("aliases").array().notNull(),
});

export const catalogCounter = pgSequence("catalog_counter");

export const catalogSets = pgTable(
  "catalog_sets",
  {
    id: text("id").primaryKey().default(sql`nextval('catalog_counter')::text`),
    setKey: text("set_key").notNull().unique(),
    brandId: text("brand_id")
      .notNull()
      .references(() => brands.id),
    setNumber: text("set_number").notNull(),
    name: text("name").notNull(),
    year: integer("year"),
    pieces: integer("pieces"),
    theme: text("theme"),
    releaseDate: date("release_date"),
    retireDate: date("retire_date"),
    msrp: numeric("msrp"),
    msrpCurrency: text("msrp_currency"),
    estValue: numeric("est_value"),
    valueCurrency: text("value_currency"),
    valueDate: date("value_date"),
    ean: text("ean"),
    source: text("source").$type<CatalogSet["source"]>().notNull(),
    imagePath: text("image_path"),
    /** Of the imported file, so that importing it again neither costs time nor undoes a withdrawal. */
    photoDigest: text("photo_digest"),
    photoFeatures: bytes("photo_features"),
    /** What a curator settled, and a catalog import leaves alone. */
    settledFacts: text("settled_facts").array().notNull().default([]),
    withdrawn: boolean("withdrawn").notNull().default(false),
    revision: bigint("revision", { mode: "number" })
      .notNull()
      .default(sql`nextval('catalog_counter')`),
    words: tsvector("words").notNull(),
    searchName: searchText("search_name").notNull(),
    mainDigits: text("main_digits").notNull(),
    prominence: real("prominence").notNull(),
  },
  (table) => [
    index("catalog_sets_words").using("gin", table.words),
    index("catalog_sets_name").on(table.searchName),
    index("catalog_sets_digits").on(table.mainDigits),
    index("catalog_sets_revision").on(table.revision),
    index("catalog_sets_image").on(table.imagePath).where(sql`${table.imagePath} is not null`),
  ],
);

/** Every beginning of every word of the catalog, against which typos are corrected. */
export const wordBeginnings = pgTable("word_beginnings", {
  letters: searchText("letters").primaryKey(),
});
