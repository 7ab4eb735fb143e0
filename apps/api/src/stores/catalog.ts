import {
  type Brand,
  type CatalogSet,
  LIMITS,
  mainDigits,
  type SetIdentity,
  setKey,
  sortBrands,
} from "@studshelf/core";
import { and, desc, eq, ne, sql } from "drizzle-orm";
import { isAnyOf } from "../db/bulk";
import type { PooledDb } from "../db/connection";
import { brands, catalogSets } from "../db/schema/catalog";
import { catalogSetColumns, isListed, listedAs } from "./catalog-columns";
import { type CatalogSearch, catalogSearch } from "./catalog-search";
import { changeCatalog } from "./catalog-writes";

export interface CatalogStore {
  brands(): Promise<Brand[]>;
  search: CatalogSearch;
  lookUp(set: SetIdentity): Promise<CatalogSet | undefined>;
  near(set: SetIdentity): Promise<CatalogSet[]>;
  byIds(ids: string[]): Promise<CatalogSet[]>;
  withdraw(set: SetIdentity, what: "set" | "photo"): Promise<void>;
}

export function catalogStore(db: PooledDb): CatalogStore {
  const byKey = db
    .select(catalogSetColumns)
    .from(catalogSets)
    .where(listedAs(sql.placeholder("key")))
    .prepare("catalog_set_by_key");

  return {
    brands: async () => sortBrands(await db.select().from(brands)),

    search: catalogSearch(db),

    async lookUp(set) {
      const [found] = await byKey.execute({ key: setKey(set) });
      return found;
    },

    async near(set) {
      const digits = mainDigits(set.setNumber);
      if (!digits) return [];
      return db
        .select(catalogSetColumns)
        .from(catalogSets)
        .where(
          and(eq(catalogSets.mainDigits, digits), ne(catalogSets.setKey, setKey(set)), isListed),
        )
        .orderBy(desc(eq(catalogSets.brandId, set.brandId)), catalogSets.setKey)
        .limit(LIMITS.nearNumbers);
    },

    byIds: (ids) =>
      db
        .select(catalogSetColumns)
        .from(catalogSets)
        .where(and(isAnyOf(catalogSets.id, ids), isListed)),

    withdraw: (set, what) =>
      changeCatalog(db, async (writer) => {
        await writer.patch(setKey(set), { imagePath: null, photoFeatures: null });
        if (what === "set") await writer.withdraw(setKey(set));
      }),
  };
}
