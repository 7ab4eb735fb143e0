import type { FieldsOf, ListName } from "../entries";

/**
 * The fields that share one stamp: a price travels with its currency.
 * Stored stamps name a group by its position, so new groups go last.
 */
// biome-ignore format: a table
export const FIELD_GROUPS: { [L in ListName]: readonly (readonly (keyof FieldsOf[L])[])[] } = {
  owned: [
    ["brandId"], ["setNumber"], ["name"], ["addedAt"], ["notes"], ["price", "currency"],
    ["pieces"], ["status"], ["quantity"], ["purchaseDate"], ["location"], ["tags"],
    ["startedOn"], ["builtOn"], ["photoPath"],
  ],
  wishlist: [
    ["brandId"], ["setNumber"], ["name"], ["addedAt"], ["notes"], ["targetPrice", "currency"],
    ["priority"], ["retireDate"],
  ],
};

/**
 * Writes each group's stamp (0 if never set) as `age:groups` pairs in base 36: the milliseconds
 * before `latest`, and a bit for each group. Most rows come out alike, so they compress to nothing.
 */
export function packStamps(stamps: readonly number[], latest: number): string {
  const groupsByAge = new Map<number, number>();
  stamps.forEach((stamp, group) => {
    const age = latest - stamp;
    if (stamp) groupsByAge.set(age, (groupsByAge.get(age) ?? 0) | (1 << group));
  });
  return [...groupsByAge].map((pair) => pair.map((part) => part.toString(36)).join(":")).join();
}

export function unpackStamps(list: ListName, packed: string, latest: number): number[] {
  const pairs = packed
    .split(",")
    .map((pair) => pair.split(":").map((part) => Number.parseInt(part, 36)));
  return FIELD_GROUPS[list].map((_, group) => {
    const age = pairs.find(([, groups = 0]) => groups & (1 << group))?.[0];
    return age === undefined ? 0 : latest - age;
  });
}
