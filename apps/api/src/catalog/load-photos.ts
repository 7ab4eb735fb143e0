import { readFile } from "node:fs/promises";
import { availableParallelism } from "node:os";
import { resolve, sep } from "node:path";
import { Failure, setKey } from "@studshelf/core";
import { sql } from "drizzle-orm";
import pMap, { pMapSkip } from "p-map";
import { sha256 } from "../auth/secrets";
import { isAnyOf } from "../db/bulk";
import type { Db } from "../db/connection";
import { catalogSets } from "../db/schema/catalog";
import type { PhotoLibrary } from "../media/photos";
import { changeCatalog } from "../stores/catalog-writes";
import type { CatalogRow, RowError } from "./file";

const CHUNK = 100;

/** A curator withdrew the set, or approved the photo that it has. */
const isSettled = sql<boolean>`${catalogSets.withdrawn}
  or ${catalogSets.imagePath} is not null and 'imagePath' = any(${catalogSets.settledFacts})`;

interface PhotoLoad {
  folder: string;
  library: PhotoLibrary;
  onProgress?(done: number): void;
}

async function readInside(folder: string, name: string): Promise<Uint8Array> {
  const file = resolve(folder, name);
  const bytes = file.startsWith(resolve(folder) + sep) && (await readFile(file).catch(() => null));
  if (!bytes) throw new Failure("not_found", "That file is not in the photo folder.");
  return bytes;
}

/** Gives loaded sets their photos. A set whose photo is bad keeps its facts. */
export async function loadPhotos(
  db: Db,
  rows: CatalogRow[],
  { folder, library, onProgress }: PhotoLoad,
): Promise<{ loaded: number; errors: RowError[] }> {
  const errors: RowError[] = [];
  let loaded = 0;
  for (let start = 0; start < rows.length; start += CHUNK) {
    const chunk = rows
      .slice(start, start + CHUNK)
      .map((row) => ({ ...row, key: setKey(row.facts) }));
    const stored = await db
      .select({ key: catalogSets.setKey, photoDigest: catalogSets.photoDigest, isSettled })
      .from(catalogSets)
      .where(
        isAnyOf(
          catalogSets.setKey,
          chunk.map((row) => row.key),
        ),
      );

    const published = await pMap(
      chunk,
      async ({ key, row, photo }) => {
        const current = stored.find((set) => set.key === key);
        if (current?.isSettled) return pMapSkip;
        try {
          const bytes = await readInside(folder, photo);
          if (sha256(bytes) === current?.photoDigest) return pMapSkip;
          return { key, columns: await library.publish(bytes) };
        } catch (error) {
          if (!(error instanceof Failure) || error.passing) throw error;
          errors.push({ row, message: `photo "${photo}": ${error.message}` });
          return pMapSkip;
        }
      },
      { concurrency: availableParallelism() * 2 },
    );

    await changeCatalog(db, async ({ patch }) => {
      for (const { key, columns } of published) await patch(key, columns);
    });
    loaded += published.length;
    onProgress?.(start + chunk.length);
  }
  return { loaded, errors };
}
