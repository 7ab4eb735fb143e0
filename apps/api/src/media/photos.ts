import { randomBytes } from "node:crypto";
import { Failure, LIMITS, thumbnailPath } from "@studshelf/core";
import sharp from "sharp";
import { sha256 } from "../auth/secrets";
import type { MediaFiles } from "../gateways/media-files";
import type { CatalogPhoto } from "../stores/catalog-writes";
import type { MediaRecord, MediaStore } from "../stores/media";

const THUMBNAIL_SIDE = 256;
const FORMATS = ["jpeg", "png", "webp", "gif"];

export interface Photo {
  full: Uint8Array;
  thumbnail: Uint8Array;
}

export interface PhotoLibrary {
  store(photo: Photo, owner: Omit<MediaRecord, "path">): Promise<string>;
  /** Stores a photo for the catalog, with what Identify needs to match it. */
  publish(bytes: Uint8Array): Promise<CatalogPhoto>;
  read: MediaFiles["read"];
}

/** Decodes an upload and writes it anew: upright, scaled down, and without its metadata. */
export async function redraw(bytes: Uint8Array): Promise<Photo> {
  const refuse = (): never => {
    throw new Failure("not_an_image", "That file is not a photo. Use a JPEG, PNG or WebP.");
  };
  if (!bytes.length) refuse();
  const { format, width, height } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(refuse);
  if (!FORMATS.includes(format)) refuse();
  if (width * height > LIMITS.photoPixels) {
    throw new Failure("too_large", "That photo has more than 50 megapixels. Use a smaller one.");
  }

  const scaled = (source: Uint8Array, side: number): Promise<Buffer> =>
    sharp(source)
      .rotate()
      .resize(side, side, { fit: "inside", withoutEnlargement: true })
      .flatten({ background: "white" })
      .jpeg({ quality: 85 })
      .toBuffer()
      .catch(refuse);
  const full = await scaled(bytes, LIMITS.photoSide);
  return { full, thumbnail: await scaled(full, THUMBNAIL_SIDE) };
}

export function photoLibrary(
  records: MediaStore,
  files: MediaFiles,
  describe: (jpeg: Uint8Array) => Promise<Uint8Array>,
): PhotoLibrary {
  const store: PhotoLibrary["store"] = async ({ full, thumbnail }, owner) => {
    const path = `/media/${randomBytes(16).toString("hex")}.jpg`;
    // The record comes first, so that no file exists which account removal would miss.
    await records.add({ path, ...owner });
    try {
      await Promise.all([files.write(path, full), files.write(thumbnailPath(path), thumbnail)]);
    } catch (cause) {
      throw new Failure("unavailable", "Photos cannot be stored right now.", { cause });
    }
    return path;
  };

  return {
    store,
    read: files.read,
    async publish(bytes) {
      const photo = await redraw(bytes);
      return {
        photoFeatures: await describe(photo.full),
        photoDigest: sha256(bytes),
        imagePath: await store(photo, { userId: null, kind: "catalog" }),
      };
    },
  };
}
