import { readdir } from "node:fs/promises";
import { dirname, join } from "node:path";
import { LEGO_ID } from "@studshelf/core";
import { type Cells, readTable } from "./table";

export const REBRICKABLE_COLUMNS = ["set_num", "num_parts", "theme_id"];

const NOT_SETS = ["Gear", "Books"];

/** The name of each theme's top-level theme, from the themes file beside the sets. */
async function topThemes(setsPath: string): Promise<Map<string | undefined, string | undefined>> {
  const folder = dirname(setsPath);
  const file = (await readdir(folder)).find((name) => /themes.*\.csv(\.gz)?$/i.test(name));
  if (!file) throw new Error(`Put Rebrickable's themes.csv beside ${setsPath}.`);
  const { columns, rows: themes } = await readTable(join(folder, file), [
    "id",
    "name",
    "parent_id",
  ]);
  if (!columns.includes("parent_id")) throw new Error(`${file} is not Rebrickable's themes.csv.`);
  const byId = new Map(themes.map((theme) => [theme.id, theme]));
  const top = (theme: Cells): Cells => {
    const parent = byId.get(theme.parent_id);
    return parent ? top(parent) : theme;
  };
  return new Map(themes.map((theme) => [theme.id, top(theme).name]));
}

/** Rebrickable's rows in our columns, with a gap for each that is no set. */
export async function fromRebrickable(path: string, rows: Cells[]): Promise<(Cells | undefined)[]> {
  const themes = await topThemes(path);
  return rows.map(({ set_num, name, year, num_parts, theme_id }) => {
    const theme = themes.get(theme_id);
    if (NOT_SETS.includes(theme ?? "")) return undefined;
    return { brand: LEGO_ID, set_number: set_num, name, year, pieces: num_parts, theme };
  });
}
