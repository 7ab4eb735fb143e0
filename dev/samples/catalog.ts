import { readStarterSets } from "@studshelf/api/catalog/starter";
import { type CatalogFacts, KNOWN_BRANDS, localDay, UNKNOWN_FACTS } from "@studshelf/core";
import { addDays } from "date-fns/addDays";
import type { Backend } from "../backend/real";
import { drawCastle } from "./castle-picture";

export const daysFromNow = (days: number): string => localDay(addDays(new Date(), days));

/** A made-up set that always retires in 30 days. */
export function retiringSample(): CatalogFacts {
  return {
    ...UNKNOWN_FACTS,
    brandId: "pantasy",
    setNumber: "SAMPLE-30",
    name: "Sample Clock Tower",
    pieces: 1840,
    retireDate: daysFromNow(30),
    msrp: "109.00",
    msrpCurrency: "EUR",
  };
}

/** Adds the retiring sample, and a drawn picture for each castle of the featured brands. */
export async function addSampleCatalog({ parts, putCatalogSet }: Backend): Promise<void> {
  await putCatalogSet(retiringSample());
  const featured = KNOWN_BRANDS.filter((brand) => brand.isFeatured).map((brand) => brand.id);
  const castles = (await readStarterSets()).filter(
    (set) => featured.includes(set.brandId) && /castle/i.test(set.name),
  );
  await Promise.all(
    castles.map(async (set, variety) => {
      if ((await parts.stores.catalog.lookUp(set))?.imagePath !== null) return;
      await putCatalogSet(set, await parts.photos.publish(await drawCastle(variety)));
    }),
  );
}
