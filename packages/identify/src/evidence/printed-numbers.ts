import { fold, mainDigits, searchWords, squeeze } from "@studshelf/core";
import type { TextLine } from "../reading/reading";
import { numberShape } from "./spelling";

/** Something on the box that may be a set number. */
export interface PrintedNumber {
  shape: string;
  digits: string;
  line: TextLine;
  /** Whether it has its line to itself, apart from the brand, an age, a piece count or "No.". */
  standsAlone: boolean;
}

export interface PrintedNumbers {
  /** By their shape; of two alike, the taller. */
  numbers: Map<string, PrintedNumber>;
  /** The number that the box most likely bears as its own, in the catalog or not. */
  headline: PrintedNumber | undefined;
  /** The same among four-digit numbers, which prove less: any may be a count or a scale. */
  shortHeadline: PrintedNumber | undefined;
  pieceCounts: string[];
  /** Whether an age or a piece count says that this is a toy's box. */
  looksLikeBox: boolean;
}

const PIECES_WORD = "(?:pcs|pzs|pieces|teile|element|stck|片)";
const PIECES_LABEL = new RegExp(`^${PIECES_WORD}`);
const PIECE_COUNT = new RegExp(`(\\d+(?:[.,]\\d{3})?)\\+? ?${PIECES_WORD}[a-z/]*`);
const AGE = /(?<![\w-])(?:ages ?)?\d{1,2}(?:\+|-\d{1,2}(?![\w-]))/;
const NUMBER_LABEL = /\b(?:no|nr|art|item|set|model)(?![a-z])/g;
const MAX_PARTS_OF_NUMBER = 3;
/** As in 10305, C61042W and M38-B1101-04. */
const HEADLINE = /^(?:[1-9]\d{4,5}|[a-z](?:\d\d[a-z8])?\d{4,6}[a-z]?)$/;
const SHORT_HEADLINE = /^(?!0|19|20)\d{4}$/;
const HEADLINE_CERTAINTY = 0.9;
/** How far a count may lie from a "pcs" on the next line, in heights of its digits. */
const LABEL_REACH = 1.5;

/** The lines that hold only a count, with "pcs" on a line of its own beside them. */
function labelledCounts(lines: readonly TextLine[]): TextLine[] {
  const labels = lines.filter(({ text }) => PIECES_LABEL.test(fold(text)));
  return lines.filter(
    ({ text, x, y, height }) =>
      /^\d{1,4}$/.test(text) &&
      labels.some((label) => Math.hypot(label.x - x, label.y - y) < LABEL_REACH * height),
  );
}

function withoutLabels({ text }: TextLine): string {
  const bare = fold(text).replace(AGE, " ").replace(NUMBER_LABEL, " ");
  // A count too long to be one is the set number and the count run together.
  return bare.replace(PIECE_COUNT, (_, count: string) => (/\d{6}/.test(count) ? count : " "));
}

function numbersIn(line: TextLine, brandWords: string[]): PrintedNumber[] {
  const words = searchWords(withoutLabels(line)).filter((word) => !brandWords.includes(word));
  const joined = words.flatMap((_, from) =>
    Array.from({ length: MAX_PARTS_OF_NUMBER }, (_, more) =>
      words.slice(from, from + more + 1).join(""),
    ),
  );
  const digitRuns = words.flatMap((word) => word.match(/\d+/g) ?? []);
  const letters = words.join("").length;
  return [...joined, ...digitRuns]
    .filter((text) => /\d\d/.test(text))
    .map((text) => ({
      shape: numberShape(text),
      digits: mainDigits(text),
      line,
      standsAlone: text.length >= letters - 1,
    }));
}

export function printedNumbers(lines: readonly TextLine[], brandWords: string[]): PrintedNumbers {
  const counts = labelledCounts(lines);
  const others = lines.filter((line) => !counts.includes(line)).sort((a, b) => a.height - b.height);
  const numbers = others.flatMap((line) => numbersIn(line, brandWords));
  const alone = numbers.filter(({ standsAlone }) => standsAlone);
  const tallestLike = (pattern: RegExp): PrintedNumber | undefined =>
    alone.findLast(({ shape, line }) => {
      const text = squeeze(withoutLabels(line));
      return (
        line.certainty >= HEADLINE_CERTAINTY && shape.length === text.length && pattern.test(text)
      );
    });
  const pieceCounts = [
    ...counts.map(({ text }) => text),
    ...lines.flatMap(({ text }) => fold(text).match(PIECE_COUNT)?.[1]?.replace(/\D/, "") ?? []),
  ];
  return {
    numbers: new Map([...numbers, ...alone].map((number) => [number.shape, number])),
    headline: tallestLike(HEADLINE),
    shortHeadline: brandWords.length ? tallestLike(SHORT_HEADLINE) : undefined,
    pieceCounts,
    looksLikeBox: pieceCounts.length > 0 || lines.some(({ text }) => AGE.test(fold(text))),
  };
}
