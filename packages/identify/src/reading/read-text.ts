import { type Mat, matOf } from "../opencv";
import type { Picture } from "../picture";
import { findLines } from "./find-lines";
import { readLine } from "./read-line";
import type { TextLine } from "./reading";
import type { Region } from "./region";

const FIRST_LOOK_PIXELS = 1024 * 768;
const CLOSER_LOOK_PIXELS = 700 * 700;
/** A closer look is worth its time only where it enlarges the text by this much. */
const MIN_CLOSER_ZOOM = 1.3;
/** How far around the text of the first look the closer one reaches, in line heights. */
const CLOSER_LOOK_MARGIN = 4;
/** Reading costs as much as a line is long for its height. This bounds the sum for one picture. */
const READING_BUDGET = 130;
/** Lines up to this cost are ranked by their height alone. */
const SHORT_LINE = 6;
const CLEARLY_READ = 0.9;
const FAIRLY_READ = 0.75;
const BARELY_READ = 0.5;
/** Once one way up has won by this many lines, the other is tried only on illegible ones. */
const DECISIVE_LEAD = 2;

/** Narrow digits run together, 11 into 1, so a number in any doubt is read again, drawn wider. */
const BEYOND_DOUBT = 0.97;
const STRETCH = 1.5;

/** What has been spent on a picture, and learned of which way up it is. */
interface Progress {
  budget: number;
  leadOfFlipped: number;
}

function cost({ length, height }: Region): number {
  return length / height;
}

/** Tall and short lines come first: the number and the name are, and the small print is not. */
function prominence(line: Region): number {
  return line.height / Math.max(cost(line), SHORT_LINE);
}

function legibility({ text, certainty }: TextLine): number {
  return text.length * (certainty - BARELY_READ);
}

function isWord({ text, certainty }: TextLine): boolean {
  return certainty >= CLEARLY_READ && text.length > 2;
}

async function readEitherWayUp(image: Mat, region: Region, progress: Progress): Promise<TextLine> {
  const read = (flipped: boolean): Promise<TextLine> => {
    progress.budget -= cost(region);
    return readLine(image, { ...region, angle: region.angle + (flipped ? Math.PI : 0) });
  };
  const flipped = progress.leadOfFlipped > 0;
  const decided = Math.abs(progress.leadOfFlipped) >= DECISIVE_LEAD;
  const line = await read(flipped);
  if (decided && line.certainty >= FAIRLY_READ) return line;
  const other = await read(!flipped);
  const otherWins = decided ? isWord(other) : legibility(other) > legibility(line);
  const [winner, loser] = otherWins ? [other, line] : [line, other];
  if (isWord(winner) && !isWord(loser)) progress.leadOfFlipped += otherWins === flipped ? -1 : 1;
  return winner;
}

async function checkNumber(image: Mat, line: TextLine, progress: Progress): Promise<TextLine> {
  if (line.certainty >= BEYOND_DOUBT || !/\d{3}/.test(line.text)) return line;
  progress.budget -= STRETCH * cost(line);
  const again = await readLine(image, line, STRETCH);
  return legibility(again) > legibility(line) ? again : line;
}

async function readView(
  image: Mat,
  view: Region,
  pixels: number,
  progress: Progress,
): Promise<TextLine[]> {
  const regions = await findLines(image, view, pixels);
  const lines: TextLine[] = [];
  for (const region of regions.sort((a, b) => prominence(b) - prominence(a))) {
    if (cost(region) > progress.budget) continue;
    lines.push(await checkNumber(image, await readEitherWayUp(image, region, progress), progress));
  }
  return lines.filter(({ certainty }) => certainty >= BARELY_READ);
}

function viewBetween(left: number, top: number, right: number, bottom: number): Region {
  const [length, height] = [right - left, bottom - top];
  return { x: left + length / 2, y: top + height / 2, length, height, angle: 0 };
}

/** Where a box is far away, its logo is read and its number is not: that part is enlarged. */
function closerView(lines: TextLine[], { width, height }: Picture): Region | undefined {
  const words = lines.filter(isWord);
  if (!words.length || words.some(({ text }) => /\d{4}/.test(text))) return undefined;
  const reach = (word: TextLine): number => word.length / 2 + CLOSER_LOOK_MARGIN * word.height;
  const view = viewBetween(
    Math.max(0, Math.min(...words.map((word) => word.x - reach(word)))),
    Math.max(0, Math.min(...words.map((word) => word.y - reach(word)))),
    Math.min(width, Math.max(...words.map((word) => word.x + reach(word)))),
    Math.min(height, Math.max(...words.map((word) => word.y + reach(word)))),
  );
  const share = (view.length * view.height) / (width * height);
  const zoom = Math.sqrt(CLOSER_LOOK_PIXELS / (share * FIRST_LOOK_PIXELS));
  return zoom >= MIN_CLOSER_ZOOM ? view : undefined;
}

export async function readText(picture: Picture): Promise<TextLine[]> {
  const image = matOf(picture);
  try {
    const progress = { budget: READING_BUDGET, leadOfFlipped: 0 };
    const whole = viewBetween(0, 0, picture.width, picture.height);
    const lines = await readView(image, whole, FIRST_LOOK_PIXELS, progress);
    const closer = closerView(lines, picture);
    if (closer) lines.push(...(await readView(image, closer, CLOSER_LOOK_PIXELS, progress)));
    return lines;
  } finally {
    image.delete();
  }
}
