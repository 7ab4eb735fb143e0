import pluralize from "pluralize";

const QUOTED_LENGTH = 30;

/** A cell as a message shows it. */
export function quoted(cell: string): string {
  return `“${cell.length > QUOTED_LENGTH ? `${cell.slice(0, QUOTED_LENGTH)}…` : cell}”`;
}

export function counted(count: number, noun: string): string {
  return `${count.toLocaleString("en")} ${pluralize(noun, count)}`;
}
