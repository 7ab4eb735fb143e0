import { availableParallelism } from "node:os";
import { createPhotoDescriber } from "@studshelf/identify";
import { type CatalogRow, type RowError, readCatalogFile } from "../catalog/file";
import { loadSets } from "../catalog/load";
import { loadPhotos } from "../catalog/load-photos";
import type { PooledDb } from "../db/connection";
import { mediaFolder } from "../gateways/media-files";
import { photoLibrary } from "../media/photos";
import { catalogStore } from "../stores/catalog";
import { mediaStore } from "../stores/media";

interface PhotoFolders {
  from: string;
  mediaDir: string;
}

const PROGRESS_EVERY_MS = 1000;

function progress(what: string, total: number): (done: number) => void {
  let shownAt = Date.now();
  return (done) => {
    if (done < total && Date.now() - shownAt < PROGRESS_EVERY_MS) return;
    shownAt = Date.now();
    console.log(`${what}: ${done} of ${total}`);
  };
}

function listErrors(errors: RowError[]): void {
  for (const { row, message } of errors) console.log(`Row ${row}: ${message}`);
}

async function importPhotos(
  db: PooledDb,
  rows: CatalogRow[],
  folders: PhotoFolders,
): Promise<void> {
  const describer = createPhotoDescriber(availableParallelism());
  const { loaded, errors } = await loadPhotos(db, rows, {
    folder: folders.from,
    library: photoLibrary(mediaStore(db), mediaFolder(folders.mediaDir), describer.describe),
    onProgress: progress("Photos", rows.length),
  }).finally(describer.close);
  listErrors(errors);
  console.log(`Photos: ${loaded} loaded, ${errors.length} bad.`);
}

export async function importCatalog(
  db: PooledDb,
  path: string,
  photos?: PhotoFolders,
): Promise<void> {
  const { rows, errors, notes, source } = await readCatalogFile(
    path,
    await catalogStore(db).brands(),
  );
  const sets = rows.map((row) => row.facts);
  const { added, updated } = await loadSets(db, sets, {
    source,
    onProgress: progress("Sets", sets.length),
  });
  listErrors(errors);
  for (const note of notes) console.log(note);
  const unchanged = sets.length - added - updated;
  console.log(
    `Sets: ${added} added, ${updated} updated, ${unchanged} unchanged, ${errors.length} bad.`,
  );

  const pictured = rows.filter((row) => row.photo);
  if (photos) await importPhotos(db, pictured, photos);
  else if (pictured.length) console.log("The file names photos. Add --photos DIR to load them.");
}
