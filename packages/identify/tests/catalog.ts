import { CONFIDENT_SCORE, KNOWN_BRANDS } from "@studshelf/core";
import { drawBox } from "../../../dev/samples/box-art";

export function madeUpSet(brandId, setNumber, name, facts = {}) {
  const unknown = { pieces: null, ean: null, theme: null, withdrawn: false, photoFeatures: null };
  return { id: `${brandId}/${setNumber}`, brandId, setNumber, name, ...unknown, ...facts };
}

/** A catalog over a log of changes, to which a test may add. Its pages hold two sets. */
export function catalogOf(log) {
  return {
    brands: async () => KNOWN_BRANDS,
    wholeFeatures: async (ids) =>
      new Map(
        log
          .filter((set) => set.photoFeatures && ids.includes(set.id))
          .map((set) => [set.id, set.photoFeatures]),
      ),
    async changedSince(cursor) {
      const from = Number(cursor ?? 0);
      const sets = log.slice(from, from + 2);
      return { sets, cursor: String(from + sets.length), more: from + 2 < log.length };
    },
  };
}

export function boxOf(set, printed = {}) {
  const brandName = KNOWN_BRANDS.find(({ id }) => id === set.brandId).name;
  return drawBox({ ...set, brandName, ...printed });
}

export function confidentOf(found) {
  return found.filter((set) => set.confidence >= CONFIDENT_SCORE).map((set) => set.catalogSetId);
}

export function confidentIdsBy(identifier) {
  return async (image) => confidentOf(await identifier.identify(await image));
}
