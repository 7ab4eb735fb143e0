import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { DATE_ORDERS, type DateOrder, readDay } from "../cells/days";
import { DECIMAL_MARKS, type DecimalMark, readDecimal } from "../cells/numbers";
import { splitPrice } from "../cells/prices";
import { type ColumnRole, DATE_ROLES, PRICE_ROLES } from "../columns/roles";
import type { Sheet } from "../read/sheet";
import { quoted } from "../wording";
import type { ImportChoices, Spelling } from "./choices";

/** Asked where a column does not prove its date order or its decimal mark. */
export interface SpellingQuestion {
  column: number;
  message: string;
  options: { value: Spelling; label: string }[];
  answer: Spelling | undefined;
}

/** Two ways in which one kind of cell is written. */
interface Rivalry<Way extends Spelling> {
  roles: readonly ColumnRole[];
  ways: readonly [Way, Way];
  subject: string;
  /** A quick test that every cell with two readings passes. */
  mayBeDoubtful: RegExp;
  read(cell: string, way: Way): string | undefined;
  describe(value: string): string;
}

const DATES: Rivalry<DateOrder> = {
  roles: DATE_ROLES,
  ways: DATE_ORDERS,
  subject: "whether the day or the month comes first in its dates",
  mayBeDoubtful: /^\D*\d\d?\D/,
  read: readDay,
  describe: (day) => format(parseISO(day), "d MMMM yyyy"),
};

const PRICES: Rivalry<DecimalMark> = {
  roles: PRICE_ROLES,
  ways: DECIMAL_MARKS,
  subject: "its decimal mark",
  mayBeDoubtful: /[.,]\d{3}/,
  read: (cell, mark) => readDecimal(splitPrice(cell)?.figure ?? "", mark),
  describe: (amount) =>
    amount.endsWith(".0")
      ? `${Number(amount)} (thousands)`
      : `${Number(amount).toFixed(2)} (decimals)`,
};

/** The way that a column's cells prove, if they agree, and a cell that reads differently each way. */
function weigh<Way extends Spelling>(
  cells: Iterable<string>,
  { ways, read }: Rivalry<Way>,
): { proven?: Way; doubtful?: string } {
  const proofs = new Set<Way>();
  let doubtful: string | undefined;
  for (const cell of cells) {
    const [first, second] = ways.map((way) => read(cell, way));
    if (first === second) continue;
    if (first && second) doubtful ??= cell;
    else proofs.add(ways[first ? 0 : 1]);
  }
  return { proven: proofs.size === 1 ? [...proofs][0] : undefined, doubtful };
}

/** Decides how each column of dates or prices is written, or asks. */
export function settleSpellings(
  sheet: Sheet,
  choices: ImportChoices,
): { spellings: Map<ColumnRole, Spelling | undefined>; questions: SpellingQuestion[] } {
  const spellings = new Map<ColumnRole, Spelling | undefined>();
  const questions: SpellingQuestion[] = [];

  function settle<Way extends Spelling>(rivalry: Rivalry<Way>, usual?: Way): void {
    for (const role of rivalry.roles.filter((mapped) => choices.mapping.includes(mapped))) {
      const column = choices.mapping.indexOf(role);
      const cells = sheet.rows.map((row) => row[column]?.trim() ?? "");
      if (!cells.some((cell) => rivalry.mayBeDoubtful.test(cell))) continue;
      const { proven = usual, doubtful } = weigh(new Set(cells), rivalry);
      const answer = rivalry.ways.find((way) => way === choices.spellings.get(column));
      spellings.set(role, proven ?? answer);
      if (proven || !doubtful) continue;

      const options = rivalry.ways.map((value) => ({
        value,
        label: rivalry.describe(rivalry.read(doubtful, value) ?? ""),
      }));
      const title = quoted(sheet.columns[column]?.title ?? "");
      const readings = options.map(({ label }) => label).join(" or ");
      const message = `The column ${title} doesn't show ${rivalry.subject}. Is ${quoted(doubtful)} ${readings}?`;
      questions.push({ column, message, options, answer });
    }
  }

  settle(DATES, sheet.layout?.dateOrder);
  settle(PRICES);
  return { spellings, questions };
}
