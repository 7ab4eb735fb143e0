import { mkdir, readFile, rm, writeFile } from "node:fs/promises";
import { basename, dirname, join } from "node:path";

export interface MediaFiles {
  write(path: string, bytes: Uint8Array): Promise<void>;
  read(path: string): Promise<Uint8Array | undefined>;
  remove(path: string): Promise<void>;
}

export function mediaFolder(folder: string): MediaFiles {
  // Subfolders keep each listing small.
  const fileOf = (path: string): string => join(folder, basename(path).slice(0, 2), basename(path));
  return {
    async write(path, bytes) {
      await mkdir(dirname(fileOf(path)), { recursive: true });
      await writeFile(fileOf(path), bytes, { flush: true });
    },
    read: (path) =>
      readFile(fileOf(path)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === "ENOENT") return undefined;
        throw error;
      }),
    remove: (path) => rm(fileOf(path), { force: true }),
  };
}
