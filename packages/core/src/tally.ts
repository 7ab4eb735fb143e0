import type { OwnedFields, Status } from "./entries";

export type Counted = Pick<OwnedFields, "brandId" | "status" | "quantity" | "pieces">;

/** A collection's counts. Sets are counted by quantity. */
export interface Tally {
  sets: number;
  pieces: number;
  byStatus: Record<Status, number>;
  byBrand: Map<string, number>;
}

export function countSet(tally: Tally, set: Counted, sign: 1 | -1 = 1): void {
  const copies = set.quantity * sign;
  tally.sets += copies;
  tally.pieces += set.pieces * copies;
  tally.byStatus[set.status] += copies;
  const ofBrand = (tally.byBrand.get(set.brandId) ?? 0) + copies;
  if (ofBrand) tally.byBrand.set(set.brandId, ofBrand);
  else tally.byBrand.delete(set.brandId);
}

export function tallyOf(sets: Iterable<Counted>): Tally {
  const byStatus = { backlog: 0, in_progress: 0, built: 0 };
  const tally: Tally = { sets: 0, pieces: 0, byStatus, byBrand: new Map() };
  for (const set of sets) countSet(tally, set);
  return tally;
}
