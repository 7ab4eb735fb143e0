import { type Mat, resized, withMats } from "../opencv";
import { sumOf } from "../sum";
import { MINIATURE_BYTES } from "./features";

const SIDE = Math.sqrt(MINIATURE_BYTES / 3);
/** The error, as a share of the photo's own variance, at which sameness is a half. */
const ERROR_FOR_HALF = 0.025;

/** The subject in a few pixels. It tells a copy of a photo without spots, as of a baseplate. */
export function miniatureOf(subject: Mat): Uint8Array {
  return withMats((own) => own(resized(subject, SIDE, SIDE)).data.slice());
}

/** Near 1 for a copy of the photo, and near 0 for any other picture. */
export function sameness(picture: Uint8Array, photo: Uint8Array): number {
  const values = [...photo];
  const mean = sumOf(values, (value) => value) / MINIATURE_BYTES;
  const spread = sumOf(values, (value) => (value - mean) ** 2);
  const error = sumOf([...photo.entries()], ([at, value]) => (value - (picture[at] ?? 0)) ** 2);
  return spread ? 1 / (1 + (error / spread / ERROR_FOR_HALF) ** 2) : 0;
}
