import { readFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import { readCatalogFile } from "@studshelf/api/catalog/file";
import { readTable } from "@studshelf/api/catalog/table";
import { type Brand, brandFinder, LIMITS, type SetIdentity } from "@studshelf/core";
import sharp from "sharp";

/** One picture to send, and the row of the table that it counts in. */
export interface Trial {
  row: string;
  path: string;
  image(): Promise<Uint8Array>;
  set?: SetIdentity;
  /** Whether the set is withdrawn from the catalog meanwhile. */
  leftOut?: boolean;
}

/** In the table's order. A label's `kind` is one of these keys. */
export const ROWS = {
  "box-photo": "People's photos of boxes",
  "box-art": "Box art",
  "other-view": "Other views of a set that has a catalog photo",
  "catalog-photo": "A catalog photo itself, shrunk and saved again",
  "built-photo": "People's photos of built sets",
  "not-a-set": "No set in the picture",
} as const;

export const LEFT_OUT_ROW = "A box whose set is left out of the catalog";

const TURNS = [90, 180];
const CATALOG_PHOTOS_TRIED = 150;
const SHRINK = 0.6;
const RESAVE_QUALITY = 70;

function trialsOf(kind: keyof typeof ROWS, path: string, brand: Brand, setNumber: string): Trial[] {
  const trial = {
    row: ROWS[kind],
    path,
    image: () => readFile(path),
    set: { brandId: brand.id, setNumber },
  };
  const leftOut = { ...trial, row: LEFT_OUT_ROW, leftOut: true };
  if (kind === "box-art") return [{ ...trial, row: `${trial.row}, ${brand.name}` }, leftOut];
  if (kind !== "box-photo") return [trial];
  const turned = TURNS.map((degrees) => ({
    ...trial,
    row: `${trial.row}, turned by ${degrees}°`,
    image: () => sharp(path).autoOrient().rotate(degrees).jpeg().toBuffer(),
  }));
  return [trial, ...turned, leftOut];
}

/** `labels` is a CSV file with the columns file (relative to it), kind, brand and set_number. */
export async function labelledTrials(labels: string, brands: Brand[]): Promise<Trial[]> {
  const { rows } = await readTable(labels, ["file", "kind", "brand", "set_number"]);
  const findBrand = brandFinder(brands);
  return rows.flatMap(({ file = "", kind = "", brand = "", set_number: setNumber = "" }) => {
    const path = join(dirname(labels), file);
    if (!(kind in ROWS))
      throw new Error(`${file}: the kind is none of ${Object.keys(ROWS).join(", ")}.`);
    if (kind === "not-a-set") return [{ row: ROWS[kind], path, image: () => readFile(path) }];
    const known = findBrand(brand);
    if (!known) throw new Error(`${file}: the catalog has no brand "${brand}".`);
    return trialsOf(kind as keyof typeof ROWS, path, known, setNumber);
  });
}

async function shrunk(path: string): Promise<Uint8Array> {
  const { width, height } = await sharp(path).metadata();
  const side = Math.round(SHRINK * Math.min(LIMITS.photoSide, Math.max(width, height)));
  return sharp(path)
    .autoOrient()
    .resize(side, side, { fit: "inside" })
    .flatten({ background: "white" })
    .jpeg({ quality: RESAVE_QUALITY })
    .toBuffer();
}

/** Catalog photos, taken evenly from the whole file. */
export async function catalogPhotoTrials(
  catalog: string,
  photos: string,
  brands: Brand[],
): Promise<Trial[]> {
  const pictured = (await readCatalogFile(catalog, brands)).rows.filter(({ photo }) => photo);
  const stride = Math.ceil(pictured.length / CATALOG_PHOTOS_TRIED);
  return pictured
    .filter((_, at) => at % stride === 0)
    .map(({ facts, photo }) => ({
      row: ROWS["catalog-photo"],
      path: join(photos, photo),
      image: () => shrunk(join(photos, photo)),
      set: facts,
    }));
}
