import type { Picture } from "../picture";
import { readText } from "../reading/read-text";
import type { Reading } from "../reading/reading";
import { scanBarcodes } from "../reading/scan-barcodes";

export { fit } from "./fit";

export async function read(picture: Picture): Promise<Reading> {
  return { lines: await readText(picture), barcodes: await scanBarcodes(picture) };
}
