import type { CatalogStore } from "@studshelf/api/stores/catalog";
import {
  type Brand,
  type CatalogFacts,
  type CatalogSet,
  indexWords,
  joinCatalog,
  joinedWords,
  LIMITS,
  mainDigits,
  queryWords,
  respellingsOf,
  setKey,
  spellingsOf,
} from "@studshelf/core";
import type { CatalogSource } from "@studshelf/identify";
import type { Listing, Memory } from "./memory";

/** Adds or changes a set, and moves the cursor of the rows that carry its facts. */
export function list(
  memory: Memory,
  changes: CatalogFacts & Partial<CatalogSet>,
  more: Partial<Listing> = {},
): CatalogSet {
  const key = setKey(changes);
  const revision = ++memory.revision;
  const before = memory.catalog.get(key);
  const set: CatalogSet = {
    id: `c${revision}`,
    source: "curated",
    imagePath: null,
    ...before?.set,
    ...changes,
  };
  memory.catalog.set(key, {
    withdrawn: false,
    photoFeatures: null,
    ...before,
    ...more,
    set,
    revision,
  });
  for (const row of memory.rowsOf(key)) {
    const { fields } = row.version;
    const { catalog, inherited, ...filled } = joinCatalog(fields, more.withdrawn ? set : null);
    Object.assign(fields, filled);
    row.revision = revision;
  }
  return set;
}

export function memoryCatalog(memory: Memory, brands: Brand[]): CatalogStore {
  function search(query: string, brandId: string | undefined): CatalogSet[] {
    const typed = queryWords(query);
    const indexed = memory
      .listedSets()
      .filter((set) => typed.length && set.brandId === (brandId ?? set.brandId))
      .map((set) => ({
        set,
        ...indexWords(
          set,
          brands.find(({ id }) => id === set.brandId),
        ),
      }));
    const matching = (spellings: string[][]): typeof indexed =>
      indexed.filter(({ set, own, theme }) =>
        spellings.every((ofWord) =>
          [...own, ...theme, joinedWords(set.name)].some((word) =>
            ofWord.some((spelling) => word.startsWith(spelling)),
          ),
        ),
      );
    const merit = ({ set, own }: (typeof indexed)[number]): number =>
      2 * Number(typed.includes(set.setNumber.toLowerCase())) +
      Number(joinedWords(set.name) === joinedWords(query)) +
      Number(typed.every((word) => own.includes(word)));

    const exact = matching(typed.map(spellingsOf));
    return (exact.length ? exact : matching(typed.map((word) => [word, ...respellingsOf(word)])))
      .sort((a, b) => merit(b) - merit(a) || (b.set.pieces ?? 0) - (a.set.pieces ?? 0))
      .map(({ set }) => set);
  }

  return {
    brands: async () => brands,
    search: async (query, brandId) => search(query, brandId).slice(0, LIMITS.searchResults),
    lookUp: async (set) => memory.listed(setKey(set)),
    byIds: async (ids) => memory.listedSets().filter((set) => ids.includes(set.id)),

    async near(wanted) {
      const digits = mainDigits(wanted.setNumber);
      const isOfBrand = (set: CatalogSet): number => Number(set.brandId === wanted.brandId);
      return memory
        .listedSets()
        .filter(
          (set) => digits && mainDigits(set.setNumber) === digits && setKey(set) !== setKey(wanted),
        )
        .sort((a, b) => isOfBrand(b) - isOfBrand(a))
        .slice(0, LIMITS.nearNumbers);
    },

    async withdraw(identity, what) {
      const set = memory.listed(setKey(identity));
      if (set)
        list(
          memory,
          { ...set, imagePath: null },
          { withdrawn: what === "set", photoFeatures: null },
        );
    },
  };
}

export function memoryIdentifySource(memory: Memory, brands: Brand[]): CatalogSource {
  return {
    brands: async () => brands,
    changedSince: async (cursor) => ({
      sets: [...memory.catalog.values()]
        .filter(({ revision }) => revision > Number(cursor ?? 0))
        .map(({ set, ...listing }) => ({ ...set, ...listing })),
      cursor: String(memory.revision),
      more: false,
    }),
    wholeFeatures: async (setIds) =>
      new Map(
        [...memory.catalog.values()].flatMap(({ set, photoFeatures }) =>
          photoFeatures && setIds.includes(set.id) ? [[set.id, photoFeatures]] : [],
        ),
      ),
  };
}
