import { Failure, LIMITS } from "@studshelf/core";
import sharp from "sharp";

/** Rows of red, green and blue bytes. */
export interface Picture {
  width: number;
  height: number;
  pixels: Uint8Array;
}

const PHOTO_FORMATS = ["jpeg", "png", "webp"];

function refuseAsNoImage(): never {
  throw new Failure("not_an_image", "Send a JPEG, PNG or WebP photo.");
}

/** Reads only the header, so that a refusal is quick whatever the file claims to hold. */
export async function checkImage(image: Uint8Array): Promise<void> {
  if (!image.length) refuseAsNoImage();
  const { format, width, height } = await sharp(image, { limitInputPixels: false })
    .metadata()
    .catch(refuseAsNoImage);
  if (!PHOTO_FORMATS.includes(format)) refuseAsNoImage();
  if (Math.max(width, height) > LIMITS.photoSide) {
    throw new Failure("too_large", `Send a photo of at most ${LIMITS.photoSide} px a side.`);
  }
}

export async function decodeImage(image: Uint8Array): Promise<Picture> {
  const { data, info } = await sharp(image, { autoOrient: true })
    .flatten({ background: "white" })
    .toColourspace("srgb")
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(refuseAsNoImage);
  return { width: info.width, height: info.height, pixels: data };
}
