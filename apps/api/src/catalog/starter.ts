import { readdir } from "node:fs/promises";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { type CatalogFacts, KNOWN_BRANDS } from "@studshelf/core";
import type { Db } from "../db/connection";
import { brands } from "../db/schema/catalog";
import { readCatalogFile } from "./file";
import { loadSets } from "./load";

const folder = fileURLToPath(new URL("../../catalog", import.meta.url));

export async function readStarterSets(): Promise<CatalogFacts[]> {
  const sets: CatalogFacts[] = [];
  for (const name of (await readdir(folder)).filter((file) => file.endsWith(".csv"))) {
    const { rows, errors } = await readCatalogFile(join(folder, name), KNOWN_BRANDS);
    if (errors[0]) throw new Error(`${name}, row ${errors[0].row}: ${errors[0].message}`);
    sets.push(...rows.map((row) => row.facts));
  }
  return sets;
}

export async function addStarterCatalog(db: Db): Promise<void> {
  await db
    .insert(brands)
    .values([...KNOWN_BRANDS])
    .onConflictDoNothing();
  await loadSets(db, await readStarterSets(), { source: "curated", missingOnly: true });
}
