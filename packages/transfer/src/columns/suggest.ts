import { holdsNothing, keyword } from "../cells/keyword";
import { headerKeywords } from "./header";
import type { Layout } from "./layouts";
import type { ColumnRole, Mapping } from "./roles";
import { CONTENT_RULES, HEADER_RULES } from "./rules";

export interface Column {
  /** As the file has it, which may be empty. */
  header: string;
  /** What the user is shown. */
  title: string;
  /** Its first cells that are not empty. */
  samples: readonly string[];
}

function mostlyFits(samples: readonly string[], fits: (cell: string) => boolean): boolean {
  const values = samples.filter((cell) => !holdsNothing(cell));
  return values.length > 0 && values.filter(fits).length * 2 >= values.length;
}

export function suggestMapping(columns: readonly Column[], layout?: Layout): Mapping {
  const roles = new Map<Column, ColumnRole | null>();
  const words = new Map(columns.map((column) => [column, headerKeywords(column.header)]));
  // Of two columns with the same meaning, the one that was filled in counts.
  const candidates = [...columns].sort(
    (a, b) => Number(!a.samples.length) - Number(!b.samples.length),
  );

  function offer(role: ColumnRole | null, suits: (column: Column) => boolean): void {
    if (role && [...roles.values()].includes(role)) return;
    const taker = candidates.find((column) => !roles.has(column) && suits(column));
    if (taker) roles.set(taker, role);
  }

  for (const [word, role] of layout?.roles ?? []) {
    offer(
      role,
      ({ header, samples }) =>
        keyword(header) === word && (role !== "wanted" || samples.length > 0),
    );
  }
  for (const { role, header, fits } of [...HEADER_RULES, ...(layout ? [] : CONTENT_RULES)]) {
    offer(role, (column) => {
      const isNamed = words.get(column)?.some((word) => header.test(word)) ?? false;
      return isNamed && (!fits || mostlyFits(column.samples, fits));
    });
  }
  return columns.map((column) => roles.get(column) ?? null);
}
