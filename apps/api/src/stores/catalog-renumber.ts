import {
  type CatalogSet,
  Failure,
  factsAfter,
  NUMBER_TAKEN,
  type SetIdentity,
  setKey,
} from "@studshelf/core";
import { and, eq, inArray, sql } from "drizzle-orm";
import { catalogSets } from "../db/schema/catalog";
import { ownedSets, wishes } from "../db/schema/lists";
import { isListed } from "./catalog-columns";
import type { CatalogWriter } from "./catalog-writes";

/** Gives a set another brand or number. Entries that carry its name, or none of their own, follow. */
export async function renumber(
  { tx, put, patch, withdraw }: CatalogWriter,
  set: CatalogSet,
  { brandId, setNumber }: SetIdentity,
): Promise<void> {
  const [from, to] = [setKey(set), setKey({ brandId, setNumber })];
  const isInTheWay = eq(catalogSets.setKey, to);
  if (await tx.$count(catalogSets, and(isInTheWay, isListed)))
    throw new Failure("conflict", NUMBER_TAKEN);
  await tx
    .update(catalogSets)
    .set({ setKey: sql`'withdrawn ' || ${catalogSets.id}` })
    .where(isInTheWay);

  await patch(from, { setKey: to });
  for (const table of [ownedSets, wishes]) {
    await tx
      .update(table)
      .set({ brandId, setNumber, setKey: to })
      .where(and(eq(table.setKey, from), inArray(table.name, ["", set.name])));
  }
  // The old number stays behind as withdrawn, so that no import adds the mistake again.
  await put([{ ...factsAfter(set, {}), source: set.source }]);
  await withdraw(from);
}
