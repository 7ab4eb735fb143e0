import { readFile } from "node:fs/promises";
import { gunzipSync } from "node:zlib";
import { decodeText, isTotalLine, keyword, splitTable } from "@studshelf/transfer/spreadsheet";

const MOST_BYTES = 256 * 2 ** 20;

/** One row of a file, by column name. */
export type Cells = Record<string, string | undefined>;

async function readText(path: string): Promise<string> {
  const stored = await readFile(path).catch(() => {
    throw new Error(`${path} cannot be read. Check the file's name.`);
  });
  const bytes = path.endsWith(".gz") ? gunzipSync(stored, { maxOutputLength: MOST_BYTES }) : stored;
  if (bytes.length > MOST_BYTES) throw new Error(`${path} is larger than 256 MB. Split it.`);
  return decodeText(bytes);
}

/** Those of the `wanted` columns that a file has, however it spells them, and their cells. */
export async function readTable(
  path: string,
  wanted: readonly string[],
): Promise<{ columns: string[]; rows: Cells[] }> {
  const { headers, rows } = splitTable(await readText(path));
  const places = wanted
    .map((name) => ({ name, index: headers.map(keyword).indexOf(keyword(name)) }))
    .filter(({ index }) => index >= 0);

  function byName(row: readonly string[]): Cells {
    const cells: Cells = {};
    for (const { name, index } of places) cells[name] = row[index]?.trim();
    return cells;
  }

  return {
    columns: places.map(({ name }) => name),
    rows: rows.filter((row) => !isTotalLine(row)).map(byName),
  };
}
