import { featuresOf } from "../photos/extract";
import { encodeFeatures } from "../photos/format";
import type { Picture } from "../picture";

export function describe(photo: Picture): Uint8Array {
  return encodeFeatures(featuresOf(photo));
}
