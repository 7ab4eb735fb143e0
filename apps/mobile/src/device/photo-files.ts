import type { PhotoFiles } from "@studshelf/offline";
import { randomUUID } from "expo-crypto";
import { File, Paths } from "expo-file-system";

// Only names are stored, because iOS moves the app's folder with each update.
const fileNamed = (name: string): File => new File(Paths.document, name);

export const photoFiles: PhotoFiles = {
  async keep(uri) {
    const name = `photo-${randomUUID()}.jpg`;
    await new File(uri).copy(fileNamed(name));
    return name;
  },

  uriOf: (name) => fileNamed(name).uri,

  async asUpload(uri) {
    // The upload itself would report a missing file as a network error, and be retried for ever.
    if (!new File(uri).exists) throw new Error("The photo's file is gone");
    // React Native's FormData takes a file in this form, where a browser's takes a Blob.
    return { uri, name: "photo.jpg", type: "image/jpeg" } as unknown as Blob;
  },

  async remove(name) {
    if (fileNamed(name).exists) fileNamed(name).delete();
  },
};
