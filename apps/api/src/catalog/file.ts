import {
  type Brand,
  brandFinder,
  type CatalogFacts,
  type CatalogSet,
  catalogFactsSchema,
  missingCurrency,
  numberFromFile,
  setKey,
} from "@studshelf/core";
import { fromRebrickable } from "./rebrickable-file";
import { type Cells, readTable } from "./table";

const COLUMNS: Record<keyof CatalogFacts, string> = {
  brandId: "brand",
  setNumber: "set_number",
  name: "name",
  year: "year",
  pieces: "pieces",
  theme: "theme",
  releaseDate: "release_date",
  retireDate: "retire_date",
  msrp: "msrp",
  msrpCurrency: "msrp_currency",
  estValue: "est_value",
  valueCurrency: "value_currency",
  valueDate: "value_date",
  ean: "ean",
};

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

/** A row's facts, or what is wrong with it. */
function checkFacts(cells: Cells, brandId: string, setNumber: string): CatalogFacts | string {
  const count = (cell = ""): number | null => (/^0*$/.test(cell) ? null : Number(cell));
  const { data, error } = catalogFactsSchema.safeParse({
    ...Object.fromEntries(
      Object.entries(COLUMNS).map(([fact, name]) => [fact, cells[name] || null]),
    ),
    brandId,
    setNumber,
    name: cells.name ?? "",
    year: count(cells.year),
    pieces: count(cells.pieces),
  });
  const fault = (fact: keyof CatalogFacts, message = ""): string =>
    `${COLUMNS[fact]} "${(cells[COLUMNS[fact]] ?? "").slice(0, 40)}": ${message}`;
  if (error) return fault(error.issues[0]?.path[0] as keyof CatalogFacts, error.issues[0]?.message);
  const lacking = missingCurrency(data);
  return lacking ? fault(lacking, "An amount needs its currency") : data;
}

/** Reads our CSV, or Rebrickable's sets with the themes beside them. */
export async function readCatalogFile(
  path: string,
  brands: readonly Brand[],
): Promise<CatalogFile> {
  const table = await readTable(path, ["set_number", "set_num"]);
  const isRebrickable = table[0] !== undefined && "set_num" in table[0];
  const findBrand = brandFinder(brands);
  const rows = new Map<string, CatalogRow>();
  const errors: RowError[] = [];
  const counts = { notSets: 0, respelled: 0 };

  function take(cells: Cells, row: number): string | undefined {
    const brand = findBrand(cells.brand ?? "");
    if (!brand) return `brand "${cells.brand ?? ""}" is not known. Add it with brand-add.`;
    const { setNumber, respelled } = numberFromFile(brand.id, cells.set_number ?? "");
    const facts = checkFacts(cells, brand.id, setNumber);
    if (typeof facts === "string") return facts;
    const twin = rows.get(setKey(facts));
    if (twin) return `${brand.name} ${setNumber} is already on row ${twin.row}.`;
    rows.set(setKey(facts), { row, facts, photo: cells.photo ?? "" });
    if (respelled) counts.respelled++;
    return undefined;
  }

  (isRebrickable ? await fromRebrickable(path, table) : table).forEach((cells, index) => {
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
