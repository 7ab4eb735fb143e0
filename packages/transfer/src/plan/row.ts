import { Failure } from "@studshelf/core";
import { namesOneDay } from "../cells/days";
import { holdsNothing } from "../cells/keyword";
import { readCount } from "../cells/numbers";
import type { ColumnReader } from "../cells/spelling";
import { readFlag, readStanding } from "../cells/words";
import { type ColumnRole, ROLE_LABELS } from "../columns/roles";
import { unescapeFormula } from "../formulas";
import type { Cells, Sheet } from "../read/sheet";
import { quoted } from "../wording";

/** What the rows of one import share. */
export interface Reading {
  sheet: Sheet;
  columnOf: ReadonlyMap<ColumnRole, number>;
  readers: ReadonlyMap<ColumnRole, ColumnReader>;
  /** For each column, the currencies that its header may mean. */
  headerCurrencies: readonly (readonly string[])[];
}

/** What the preview tells about a row beyond its fields. */
export type Remark =
  | "noBrand"
  | "noStatus"
  | "unknownStatus"
  | "noCurrency"
  | "sharedSign"
  | "respelled"
  | "vagueDate"
  | "notesFull";

/** One row's cells by their role. A cell that cannot be read throws a `Failure` that names it. */
export class Row {
  readonly remarks: Remark[] = [];
  /** Lines for the notes, which keep what no field takes. */
  readonly asides: string[] = [];

  constructor(
    readonly cells: Cells,
    readonly reading: Reading,
  ) {}

  has(role: ColumnRole): boolean {
    return this.reading.columnOf.has(role);
  }

  textAt(column: number): string {
    const cell = this.cells[column];
    if (!cell) return "";
    if (this.reading.sheet.origin === "json") return cell;
    if (this.reading.sheet.layout?.verbatim) return unescapeFormula(cell);
    return unescapeFormula(cell.replaceAll("\0", "").trim()).normalize("NFC");
  }

  text(role: ColumnRole): string {
    const column = this.reading.columnOf.get(role);
    return column === undefined ? "" : this.textAt(column);
  }

  /** A cell that is not free text, in which "n/a" and its like mean nothing. */
  value(role: ColumnRole): string {
    const cell = this.text(role).trim();
    return cell && holdsNothing(cell) ? "" : cell;
  }

  refuse(role: ColumnRole, problem: string): never {
    throw new Failure("invalid", `${ROLE_LABELS[role]} ${quoted(this.text(role))}: ${problem}`);
  }

  count(role: ColumnRole): number | undefined {
    const cell = this.value(role);
    return cell ? (readCount(cell) ?? this.refuse(role, "Use a whole number")) : undefined;
  }

  /** A column of yes and no, or of counts: no is 0 and yes is 1. */
  tick(role: "owned" | "wanted" | "built" | "gone"): number {
    const cell = this.value(role);
    if (!cell) return 0;
    const answer = readCount(cell) ?? readFlag(cell) ?? readStanding(cell);
    if (answer === undefined) this.refuse(role, "Use yes or no");
    return Number(typeof answer === "string" ? answer === role : answer);
  }

  day(role: ColumnRole): string | null {
    const cell = this.value(role);
    if (!cell) return null;
    const day = this.reading.readers.get(role)?.read(cell);
    if (day) return day;
    if (namesOneDay(cell)) this.refuse(role, "There is no such date");
    this.remarks.push("vagueDate");
    this.asides.push(`${ROLE_LABELS[role]}: ${cell}`);
    return null;
  }
}
