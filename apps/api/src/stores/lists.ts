import {
  type BadgeAward,
  type CarriedFacts,
  Failure,
  LIMITS,
  type ListName,
  type Tally,
  type Version,
} from "@studshelf/core";
import { and, eq, sql } from "drizzle-orm";
import type { PooledDb } from "../db/connection";
import { prepareManyRows } from "../db/many-rows";
import { users } from "../db/schema/accounts";
import { catalogSets } from "../db/schema/catalog";
import { badgeAwards } from "../db/schema/lists";
import { carriedColumns, listedAs } from "./catalog-columns";
import { type Position, renewGeneration, type Standing, standingReader } from "./generation";
import { countsFrom } from "./list-counts";
import { type Push, type Pushed, pushBatch } from "./list-push";
import { FIELD_COLUMNS, LIST_TABLES } from "./list-rows";

export interface ChangedRow<L extends ListName = ListName> extends Position, Version<L> {
  deletedAt: string | null;
  live: boolean;
  catalog: CarriedFacts | null;
}

export interface ListStore {
  standing(userId: string, list: ListName, at: Position): Promise<Standing>;
  renewGeneration(userId: string): Promise<void>;
  /** Merges a batch in one transaction. */
  push<L extends ListName>(push: Push<L>): Promise<Pushed>;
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
  db: PooledDb,
  list: ListName,
): (values: { userId: string }) => Promise<object[]> {
  const table = LIST_TABLES[list];
  const { id, revision, live, updatedAt, deletedAt, stamps } = table;
  const selection = {
    id,
    revision,
    live,
    updatedAt,
    deletedAt,
    stamps,
    fields: FIELD_COLUMNS[list],
    catalog: carriedColumns,
  };
  const isNewer = sql`(${revision}, ${id}) > (${sql.placeholder("revision")}, ${sql.placeholder("id")})`;
  return prepareManyRows(db, `pull_${list}`, selection, (columns) =>
    db
      .select(columns)
      .from(table)
      .leftJoin(catalogSets, listedAs(table.setKey))
      .where(and(eq(table.userId, sql.placeholder("userId")), isNewer))
      // The planner takes every collection for a small one, and would join and sort all of it for
      // each page. A limit that it cannot see makes it walk the index.
      .orderBy(sql`${revision}, ${id} limit (select ${LIMITS.rowsPerPull + 1}::int)`),
  );
}

export function listStore(db: PooledDb): ListStore {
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
  const counter = db
    .select({ userId: users.id, revision: users.revision, counts: users.counts })
    .from(users)
    .where(eq(users.id, sql.placeholder("userId")))
    .prepare("counts");

  return {
    standing: (userId, list, at) => standings[list](userId, at),
    renewGeneration: (userId) => renewGeneration(db, userId),
    push: (push) => pushBatch(db, push),
    changedAfter: <L extends ListName>(userId: string, list: L, after: Position) =>
      pages[list]({ userId, ...after }) as Promise<ChangedRow<L>[]>,
    badges: (userId) => awards.execute({ userId }),
    async tally(userId) {
      const [user] = await counter.execute({ userId });
      if (!user) throw new Failure("not_found", "This account has been deleted.");
      return (await countsFrom(db, user, user.counts)).tally;
    },
  };
}
