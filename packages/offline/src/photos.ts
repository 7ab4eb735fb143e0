import type { Store, WaitingPhoto } from "./records";

/** Where photos wait for their upload. They outlast a restart. */
export interface PhotoFiles {
  /** Copies a photo in, and returns its name there. */
  keep(uri: string): Promise<string>;
  uriOf(file: string): string;
  asUpload(uri: string): Promise<Blob>;
  remove(file: string): Promise<void>;
}

/** Puts `next` in the place of a waiting photo, and removes the file that is no longer needed. */
export async function replacePhoto(
  store: Store,
  files: PhotoFiles,
  key: string,
  next: (current: WaitingPhoto | undefined) => WaitingPhoto | undefined,
): Promise<void> {
  let unneeded: string | undefined;
  await store.write(() => {
    const current = store.table("photos").get(key);
    const photo = next(current);
    if (current?.file !== photo?.file) unneeded = current?.file;
    return { photos: [[key, photo]] };
  });
  if (unneeded) await files.remove(unneeded);
}
