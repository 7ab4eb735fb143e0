import {
  type BadgeAward,
  type CarriedFacts,
  type ChangeResult,
  LIMITS,
  type ListName,
  type Tally,
  type Version,
} from "@studshelf/core";
import { and, eq, sql } from "drizzle-orm";
import type { Db } from "../db/connection";
import { catalogSets } from "../db/schema/catalog";
import { badgeAwards } from "../db/schema/lists";
import { carriedColumns, listedAs } from "./catalog-columns";
import { renewGeneration, type Standing, standingReader } from "./generation";
import { type Push, pushBatch } from "./list-push";
import { FIELD_COLUMNS, LIST_TABLES, loadTally } from "./list-rows";

/** A row's place in the order of pulling. */
export interface Position {
  revision: number;
  id: string;
}

export interface ChangedRow<L extends ListName = ListName> extends Position, Version<L> {
  deletedAt: string | null;
  live: boolean;
  catalog: CarriedFacts | null;
}

export interface ListStore {
  standing(userId: string, list: ListName, rowId: string): Promise<Standing>;
  renewGeneration(userId: string): Promise<void>;
  /** Merges a batch in one transaction. */
  push<L extends ListName>(push: Push<L>): Promise<ChangeResult[]>;
  /** A page of rows and, if there is one, the first row of the next. */
  changedAfter<L extends ListName>(
    userId: string,
    list: L,
    after: Position,
  ): Promise<ChangedRow<L>[]>;
  badges(userId: string): Promise<BadgeAward[]>;
  tally(userId: string): Promise<Tally>;
}

function pageReader(
  db: Db,
  list: ListName,
): (userId: string, after: Position) => Promise<object[]> {
  const table = LIST_TABLES[list];
  const { id, revision, live, updatedAt, deletedAt, stamps } = table;
  const fields = FIELD_COLUMNS[list];
  const page = db
    .select({ id, revision, live, updatedAt, deletedAt, stamps, fields, catalog: carriedColumns })
    .from(table)
    .leftJoin(catalogSets, listedAs(table.setKey))
    .where(
      and(
        eq(table.userId, sql.placeholder("userId")),
        sql`(${revision}, ${id}) > (${sql.placeholder("revision")}, ${sql.placeholder("id")})`,
      ),
    )
    // The planner takes every collection for a small one, and would join and sort all of it for
    // each page. A limit that it cannot see makes it walk the index.
    .orderBy(sql`${revision}, ${id} limit (select ${LIMITS.rowsPerPull + 1}::int)`)
    .prepare(`pull_${list}`);
  return (userId, after) => page.execute({ userId, ...after });
}

export function listStore(db: Db): ListStore {
  const pages = { owned: pageReader(db, "owned"), wishlist: pageReader(db, "wishlist") };
  const standings = {
    owned: standingReader(db, "owned"),
    wishlist: standingReader(db, "wishlist"),
  };
  const awards = db
    .select({ badgeCode: badgeAwards.badgeCode, earnedAt: badgeAwards.earnedAt })
    .from(badgeAwards)
    .where(eq(badgeAwards.userId, sql.placeholder("userId")))
    .orderBy(badgeAwards.earnedAt)
    .prepare("badges");

  return {
    standing: (userId, list, rowId) => standings[list](userId, rowId),
    renewGeneration: (userId) => renewGeneration(db, userId),
    push: (push) => pushBatch(db, push),
    changedAfter: <L extends ListName>(userId: string, list: L, after: Position) =>
      pages[list](userId, after) as Promise<ChangedRow<L>[]>,
    badges: (userId) => awards.execute({ userId }),
    tally: (userId) => loadTally(db, userId),
  };
}
