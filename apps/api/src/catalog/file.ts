import {
  type Brand,
  brandFinder,
  type CatalogFacts,
  type CatalogSet,
  numberFromFile,
  setKey,
} from "@studshelf/core";
import { bareSetNumber } from "@studshelf/transfer/spreadsheet";
import { FACT_COLUMNS, factsReader } from "./facts";
import { fromRebrickable, REBRICKABLE_COLUMNS } from "./rebrickable-file";
import { type Cells, readTable } from "./table";

const COLUMNS = [...Object.values(FACT_COLUMNS), "photo", ...REBRICKABLE_COLUMNS];
const REQUIRED_COLUMNS = ["brand", "set_number", "name"];

export interface CatalogRow {
  /** Counts data rows from 1. */
  row: number;
  facts: CatalogFacts;
  photo: string;
}

export interface RowError {
  row: number;
  message: string;
}

interface CatalogFile {
  source: CatalogSet["source"];
  rows: CatalogRow[];
  errors: RowError[];
  notes: string[];
}

/** Reads our CSV, or Rebrickable's sets with the themes beside them. */
export async function readCatalogFile(
  path: string,
  brands: readonly Brand[],
): Promise<CatalogFile> {
  const table = await readTable(path, COLUMNS);
  const isRebrickable = REBRICKABLE_COLUMNS.every((name) => table.columns.includes(name));
  const missing = REQUIRED_COLUMNS.filter((name) => !table.columns.includes(name));
  if (missing.length > 0 && !isRebrickable) {
    throw new Error(`${path} has no column named ${missing.join(" or ")}.`);
  }

  const readFacts = factsReader(table.rows);
  const findBrand = brandFinder(brands);
  const rows = new Map<string, CatalogRow>();
  const errors: RowError[] = [];
  const counts = { notSets: 0, respelled: 0 };

  function take(cells: Cells, row: number): string | undefined {
    const brand = findBrand(cells.brand ?? "");
    if (!brand) return `brand "${cells.brand ?? ""}" is not known. Add it with brand-add.`;
    const { setNumber, respelled } = numberFromFile(
      brand.id,
      bareSetNumber(cells.set_number ?? ""),
    );
    const facts = readFacts(cells, { brandId: brand.id, setNumber });
    if (typeof facts === "string") return facts;
    const twin = rows.get(setKey(facts));
    if (twin) return `${brand.name} ${setNumber} is already on row ${twin.row}.`;
    rows.set(setKey(facts), { row, facts, photo: cells.photo ?? "" });
    if (respelled) counts.respelled++;
    return undefined;
  }

  (isRebrickable ? await fromRebrickable(path, table.rows) : table.rows).forEach((cells, index) => {
    const message = cells && take(cells, index + 1);
    if (message) errors.push({ row: index + 1, message });
    if (!cells) counts.notSets++;
  });

  const notes = [
    counts.notSets ? `Rows left out as gear or books: ${counts.notSets}.` : [],
    counts.respelled ? `Numbers with "_" or "." written as "--": ${counts.respelled}.` : [],
  ].flat();
  return {
    source: isRebrickable ? "external" : "curated",
    rows: [...rows.values()],
    errors,
    notes,
  };
}
