import { readFile } from "node:fs/promises";
import { gunzipSync } from "node:zlib";
import { searchWords } from "@studshelf/core";
import Papa from "papaparse";

const MOST_BYTES = 256 * 2 ** 20;

/** One row of a file, by column name in the form `set_number`. */
export type Cells = Record<string, string | undefined>;

const columnName = (header: string): string => searchWords(header).join("_");

async function readText(path: string): Promise<string> {
  const stored = await readFile(path).catch(() => {
    throw new Error(`${path} cannot be read. Check the file's name.`);
  });
  const bytes = path.endsWith(".gz") ? gunzipSync(stored, { maxOutputLength: MOST_BYTES }) : stored;
  if (bytes.length > MOST_BYTES) throw new Error(`${path} is larger than 256 MB. Split it.`);
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new Error(`${path} is not UTF-8 text. Save it as "CSV UTF-8".`);
  }
}

/** The rows below the first line that names one of `telling`. Empty rows are left out. */
export async function readTable(path: string, telling: string[]): Promise<Cells[]> {
  const lines = (await readText(path)).split(/\r\n?|\n/);
  const start = lines.findIndex((line) =>
    line.split(/[,;\t]/).some((cell) => telling.includes(columnName(cell))),
  );
  if (start < 0) throw new Error(`${path} has no column named ${telling.join(" or ")}.`);
  const { data, errors } = Papa.parse<Cells>(lines.slice(start).join("\n"), {
    header: true,
    delimiter: /[,;\t]/.exec(lines[start] ?? "")?.[0],
    skipEmptyLines: "greedy",
    transformHeader: columnName,
    transform: (cell) => cell.trim(),
  });
  const broken = errors.find((error) => error.type === "Quotes");
  if (broken) throw new Error(`${path} has a quotation mark out of place near row ${broken.row}.`);
  return data;
}
