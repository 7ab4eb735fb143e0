import { squeeze } from "@studshelf/core";

const DIGIT_LOOKALIKES: Record<string, string> = { o: "0", i: "1", l: "1", s: "5", b: "8" };

/** The form in which set numbers compare: `M38-B1256` equals its misreading `M38-81256`. */
export function numberShape(text: string): string {
  return squeeze(text).replace(/[oilsb]/g, (letter) => DIGIT_LOOKALIKES[letter] ?? letter);
}

/** The fewest letters to add, drop or change for `text` to contain `wanted`. */
export function editsToFind(wanted: string, text: string): number {
  const edits = Array.from({ length: wanted.length + 1 }, (_, at) => at);
  let fewest = wanted.length;
  for (const letter of text) {
    let [diagonal, above] = [0, 0];
    for (let at = 1; at <= wanted.length; at++) {
      const before = edits[at] ?? 0;
      above = Math.min(before + 1, above + 1, diagonal + (wanted[at - 1] === letter ? 0 : 1));
      edits[at] = above;
      diagonal = before;
    }
    fewest = Math.min(fewest, above);
  }
  return fewest;
}
