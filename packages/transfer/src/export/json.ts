import { FIELD_NAMES, pick } from "@studshelf/core";
import type { Collection } from "../collection";

export const JSON_FORMAT = { format: "studshelf", version: 1 } as const;

export function exportJson({ owned, wishlist }: Collection, exportedAt: string): string {
  const content = {
    ...JSON_FORMAT,
    exportedAt,
    owned: owned.map((set) => pick(set, FIELD_NAMES.owned)),
    wishlist: wishlist.map((wish) => pick(wish, FIELD_NAMES.wishlist)),
  };
  return `${JSON.stringify(content, null, 2)}\n`;
}
