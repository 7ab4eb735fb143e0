import { resolve } from "node:path";
import { parseArgs } from "node:util";
import { exitWith } from "@studshelf/api/log";
import { createScratch, type Scratch } from "../../dev/testing/scratch";
import { type Server, startServer } from "./server";
import { accuracyTable, calibration, mistakes, type Outcome, speedTable } from "./tables";
import { catalogPhotoTrials, labelledTrials, type Trial } from "./trials";

const USAGE = "Usage: npm run identify:measure -- CATALOG.csv PHOTO_FOLDER LABELS.csv";
const LARGE_CATALOG_PHOTOS = 25_000;
/** The large catalog is there to be timed, for which every fifth picture is enough. */
const LARGE_CATALOG_STRIDE = 5;

async function send(server: Server, trials: Trial[]): Promise<Outcome[]> {
  const outcomes: Outcome[] = [];
  for (const trial of trials) {
    const leftOut = trial.leftOut ? trial.set : undefined;
    if (leftOut) await server.setWithdrawn(leftOut, true);
    outcomes.push({ ...trial, ...(await server.identify(await trial.image())) });
    if (leftOut) await server.setWithdrawn(leftOut, false);
    process.stderr.write(`${outcomes.length} of ${trials.length}\r`);
  }
  return outcomes;
}

async function countPhotos(scratch: Scratch): Promise<number> {
  const [row] = await scratch.sql("select count(photo_features) as photos from catalog_sets");
  return Number(row?.photos);
}

/** Adds made-up sets that repeat the catalog's photos. */
async function repeatPhotos(scratch: Scratch, photos: number): Promise<void> {
  await scratch.sql(
    `insert into catalog_sets (set_key, brand_id, set_number, name, source, words,
       search_name, main_digits, prominence, photo_features)
     select 'other/' || id || '-' || copy, 'other', id || '-' || copy, name, source, words,
       search_name, id, prominence, photo_features
     from generate_series(1, $1) as copy, catalog_sets where photo_features is not null limit $2`,
    [Math.ceil(LARGE_CATALOG_PHOTOS / (photos || 1)), Math.max(0, LARGE_CATALOG_PHOTOS - photos)],
  );
}

async function measure(
  scratch: Scratch,
  catalog: string,
  photos: string,
  labels: string,
): Promise<void> {
  console.error("Importing the catalog");
  const server = await startServer(scratch, catalog, photos);
  try {
    const trials = [
      ...(await labelledTrials(labels, server.brands)),
      ...(await catalogPhotoTrials(catalog, photos, server.brands)),
    ];
    const given = { photos: await countPhotos(scratch), answers: await send(server, trials) };
    for (const report of [accuracyTable, calibration, mistakes]) {
      console.log(`${report(given.answers)}\n`);
    }

    await repeatPhotos(scratch, given.photos);
    await server.restart();
    const sample = trials.filter((_, at) => at % LARGE_CATALOG_STRIDE === 0);
    const large = { photos: await countPhotos(scratch), answers: await send(server, sample) };
    console.log(speedTable([given, large]));
  } finally {
    await server.close();
  }
}

try {
  const { positionals } = parseArgs({ allowPositionals: true });
  const [catalog, photos, labels] = positionals.map((path) => resolve(path));
  if (!catalog || !photos || !labels) throw new Error(USAGE);
  const scratch = await createScratch();
  await measure(scratch, catalog, photos, labels).finally(scratch.remove);
} catch (error) {
  exitWith(error);
}
