import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { quoted } from "../wording";
import { type DateOrder, readDay } from "./days";
import { type DecimalMark, readDecimal } from "./numbers";
import { splitPrice } from "./prices";

export type Spelling = DateOrder | DecimalMark;

/** A kind of cell that people write in two ways. */
interface CellKind {
  ways: readonly [Spelling, Spelling];
  /** What tells the ways apart, as a question names it. */
  subject: string;
  /** A quick test that every cell with two readings passes. */
  mayBeDoubtful: RegExp;
  read(cell: string, way: Spelling): string | undefined;
  describe(value: string): string;
}

export const DATES: CellKind = {
  ways: ["dayFirst", "monthFirst"],
  subject: "its date order",
  mayBeDoubtful: /^\D*\d\d?\D/,
  read: readDay,
  describe: (day) => format(parseISO(day), "d MMMM yyyy"),
};

export const PRICES: CellKind = {
  ways: ["point", "comma"],
  subject: "its decimal mark",
  mayBeDoubtful: /[.,]\d{3}(?!\d)/,
  read: (cell, mark: DecimalMark) => readDecimal(splitPrice(cell)?.figure ?? "", mark),
  describe: (amount) =>
    amount.endsWith(".0")
      ? `${Number(amount)} (thousands)`
      : `${Number(amount).toFixed(2)} (decimals)`,
};

export interface Doubt {
  message: string;
  options: { value: Spelling; label: string }[];
}

export interface ColumnReader {
  /** A cell as an ISO day or a plain amount, or nothing if it is neither. */
  read(cell: string): string | undefined;
  /** What to ask, where the column does not prove how it is written. */
  doubt?: Doubt;
}

/** The way that a column's cells prove, if they agree, and a cell that reads differently each way. */
function weigh(kind: CellKind, cells: readonly string[]): { proven?: Spelling; doubtful?: string } {
  if (!cells.some((cell) => kind.mayBeDoubtful.test(cell))) return {};
  const proofs = new Set<Spelling>();
  let doubtful: string | undefined;
  for (const cell of new Set(cells)) {
    const [first, second] = kind.ways.map((way) => kind.read(cell, way));
    if (first === second) continue;
    if (first && second) doubtful ??= cell;
    else proofs.add(kind.ways[first ? 0 : 1]);
  }
  return { proven: proofs.size === 1 ? [...proofs][0] : undefined, doubtful };
}

function doubtAbout(kind: CellKind, title: string, cell: string): Doubt {
  const options = kind.ways.map((value) => ({
    value,
    label: kind.describe(kind.read(cell, value) ?? ""),
  }));
  const readings = options.map(({ label }) => label).join(" or ");
  return {
    message: `The column ${quoted(title)} doesn't show ${kind.subject}. Is ${quoted(cell)} ${readings}?`,
    options,
  };
}

/**
 * Decides how a whole column is written: as its cells prove, else as is `usual` for its source,
 * else as the user's `answer` says. A cell that makes sense only the other way is read that way.
 */
export function columnReader(
  kind: CellKind,
  column: { title: string; cells: readonly string[]; usual?: Spelling; answer?: Spelling },
): ColumnReader {
  const { proven = column.usual, doubtful } = weigh(kind, column.cells);
  const [first, second] = kind.ways;
  const [way, otherWay] = (proven ?? column.answer) === second ? [second, first] : [first, second];
  return {
    read: (cell) => kind.read(cell, way) ?? kind.read(cell, otherWay),
    doubt: doubtful && !proven ? doubtAbout(kind, column.title, doubtful) : undefined,
  };
}
