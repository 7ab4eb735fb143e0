import { type Mat, matOf } from "../opencv";
import type { Picture } from "../picture";
import { findLines, type LineBox } from "./find-lines";
import { readLine } from "./read-line";
import type { TextLine } from "./reading";

/** Reading costs as much as a line is long for its height. This bounds the sum for one picture. */
const READING_BUDGET = 150;
const CLEARLY_READ = 0.9;
const BARELY_READ = 0.5;
/** Once one way up has won by this many lines, the other is no longer tried. */
const DECISIVE_LEAD = 3;

function cost({ length, height }: LineBox): number {
  return length / height;
}

/** Tall and short lines come first: the number and the name are, and the small print is not. */
function worthReading(boxes: LineBox[]): LineBox[] {
  const promise = (box: LineBox): number => box.height / Math.sqrt(Math.max(cost(box), 4));
  let spent = 0;
  return boxes
    .toSorted((a, b) => promise(b) - promise(a))
    .filter((box) => {
      spent += cost(box);
      return spent <= READING_BUDGET;
    });
}

function legibility({ text, certainty }: TextLine): number {
  return text.length * (certainty - BARELY_READ);
}

async function readEitherWayUp(image: Mat, boxes: LineBox[]): Promise<TextLine[]> {
  const read = (box: LineBox, halfTurns: number): Promise<TextLine> =>
    readLine(image, { ...box, angle: box.angle + halfTurns * Math.PI });
  const lines: TextLine[] = [];
  let leadOfFlipped = 0;
  for (const box of boxes) {
    const way = leadOfFlipped > 0 ? 1 : 0;
    const line = await read(box, way);
    if (Math.abs(leadOfFlipped) >= DECISIVE_LEAD && line.certainty >= CLEARLY_READ) {
      lines.push(line);
      continue;
    }
    const other = await read(box, 1 - way);
    const otherWins = legibility(other) > legibility(line);
    const best = otherWins ? other : line;
    if (best.certainty >= CLEARLY_READ) leadOfFlipped += otherWins === (way === 0) ? 1 : -1;
    lines.push(best);
  }
  return lines;
}

export async function readText(picture: Picture): Promise<TextLine[]> {
  const image = matOf(picture);
  try {
    const lines = await readEitherWayUp(image, worthReading(await findLines(image)));
    return lines.filter(({ certainty }) => certainty >= BARELY_READ);
  } finally {
    image.delete();
  }
}
