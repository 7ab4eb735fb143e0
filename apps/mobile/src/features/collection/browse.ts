import {
  type Brand,
  type Entry,
  fold,
  joinedWords,
  type OwnedSet,
  onceFor,
  queryWords,
  type Status,
  setTitle,
} from "@studshelf/core";

export const SORT_LABELS = { added: "Date added", name: "Name", pieces: "Pieces" } as const;

export interface Order {
  by: keyof typeof SORT_LABELS;
  descending: boolean;
}

export interface Filters {
  status?: Status;
  brandId?: string;
  location?: string;
  tag?: string;
}

/** Spaces part words, while hyphens and other marks vanish: "X-Wing" is found by `xwing`. */
function searchable(text: string): string {
  return fold(text).replace(/[^\p{L}\p{N}\p{M}\s]/gu, "");
}

const ownText = onceFor((entry: Entry): string => {
  const kept = "tags" in entry ? `${entry.location} ${entry.tags.join(" ")}` : "";
  return searchable(
    `${entry.name} ${entry.setNumber} ${entry.catalog?.theme ?? ""} ${kept} ${entry.notes}`,
  );
});

const brandTexts = onceFor((brands: readonly Brand[]) =>
  brands.map(({ id, name, aliases }) => ({
    id,
    text: [name, ...aliases].map(joinedWords).join(" "),
  })),
);

/** Numbers in names count by value, so "Wagon 2" comes before "Wagon 10". */
const nameKey = onceFor((set: OwnedSet): string =>
  searchable(setTitle(set)).replace(/\d+/g, (digits) => digits.padStart(10, "0")),
);

type Sorter = (sets: readonly OwnedSet[]) => readonly OwnedSet[];

function ascendingBy(keyOf: (set: OwnedSet) => string | number): Sorter {
  return onceFor((sets) =>
    sets
      .map((set) => ({ set, key: keyOf(set) }))
      .sort((a, b) => ((a.key === b.key ? a.set.id < b.set.id : a.key < b.key) ? -1 : 1))
      .map(({ set }) => set),
  );
}

const SORTERS: Record<Order["by"], Sorter> = {
  added: ascendingBy((set) => set.addedAt),
  name: ascendingBy(nameKey),
  pieces: ascendingBy((set) => set.pieces),
};

export function sortSets(
  sets: readonly OwnedSet[],
  { by, descending }: Order,
): readonly OwnedSet[] {
  const sorted = SORTERS[by](sets);
  return descending ? sorted.toReversed() : sorted;
}

export function prepareOrders(sets: readonly OwnedSet[]): void {
  for (const sort of Object.values(SORTERS)) sort(sets);
}

export function filterSets(
  sets: readonly OwnedSet[],
  { status, brandId, location, tag }: Filters,
): OwnedSet[] {
  return sets.filter(
    (set) =>
      (!status || set.status === status) &&
      (!brandId || set.brandId === brandId) &&
      (!location || set.location === location) &&
      (!tag || set.tags.includes(tag)),
  );
}

/** The entries in whose name, number, brand, theme, location, tags or notes every word occurs. */
export function searchEntries<Some extends Entry>(
  entries: readonly Some[],
  query: string,
  brands: readonly Brand[],
): readonly Some[] {
  return queryWords(query).reduce((found, word) => {
    const named = new Set(
      brandTexts(brands).flatMap(({ id, text }) => (text.includes(word) ? id : [])),
    );
    return found.filter((entry) => named.has(entry.brandId) || ownText(entry).includes(word));
  }, entries);
}

/** Works out ahead what searching and sorting need, so that the first keystroke is as quick as the rest. */
export function prepareForBrowsing(set: OwnedSet): void {
  ownText(set);
  nameKey(set);
}
