import {
  CATALOG_FACT_NAMES,
  type CatalogFacts,
  type CatalogSet,
  changedFacts,
  factsAfter,
  knownFacts,
  pick,
  setKey,
} from "@studshelf/core";
import { sql } from "drizzle-orm";
import { isAnyOf } from "../db/bulk";
import type { Db } from "../db/connection";
import { catalogSets, wordBeginnings } from "../db/schema/catalog";
import { catalogSetColumns } from "../stores/catalog-columns";
import { changeCatalog } from "../stores/catalog-writes";

/** Pushes wait while a chunk is written, so chunks stay small. */
const CHUNK = 1000;

interface LoadOptions {
  source: CatalogSet["source"];
  missingOnly?: boolean;
  onProgress?(done: number): void;
}

export interface LoadCounts {
  added: number;
  updated: number;
}

/** Adds and updates sets. A blank erases nothing, and what a curator settled stands. */
export async function loadSets(
  db: Db,
  sets: CatalogFacts[],
  { source, missingOnly, onProgress }: LoadOptions,
): Promise<LoadCounts> {
  const counts = { added: 0, updated: 0 };
  for (let start = 0; start < sets.length; start += CHUNK) {
    const chunk = sets.slice(start, start + CHUNK);
    await changeCatalog(db, async ({ tx, put }) => {
      const stored = await tx
        .select({ ...catalogSetColumns, settled: catalogSets.settledFacts })
        .from(catalogSets)
        .where(isAnyOf(catalogSets.setKey, chunk.map(setKey)));
      const offered = new Map(chunk.map((set) => [setKey(set), set]));

      const updated = stored.flatMap((current) => {
        const changes = changedFacts(current, knownFacts(offered.get(setKey(current)) ?? {}));
        offered.delete(setKey(current));
        const open = CATALOG_FACT_NAMES.filter(
          (name) => name in changes && !current.settled.includes(name),
        );
        if (missingOnly || !open.length) return [];
        return { ...factsAfter(current, pick(changes, open)), source: current.source };
      });
      const added = [...offered.values()].map((set) => ({ ...set, source }));

      await put([...added, ...updated]);
      counts.added += added.length;
      counts.updated += updated.length;
    });
    onProgress?.(start + chunk.length);
  }
  // Until a vacuum, new words sit in the search index's slow pending list.
  if (counts.added || counts.updated)
    await db.execute(sql`vacuum analyze ${catalogSets}, ${wordBeginnings}`);
  return counts;
}
