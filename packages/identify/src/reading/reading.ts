import { sumOf } from "../sum";
import type { Region } from "./region";

export interface TextLine extends Region {
  text: string;
  /** How sure the reader is of the line's letters, from 0 to 1. */
  certainty: number;
}

/** All that is printed in a picture. */
export interface Reading {
  lines: TextLine[];
  barcodes: string[];
}

/** By how many quarters the picture is turned clockwise, going by most of its letters. */
export function quarterTurnsOf({ lines }: Reading): number {
  const right = sumOf(lines, ({ text, angle }) => text.length * Math.cos(angle));
  const down = sumOf(lines, ({ text, angle }) => text.length * Math.sin(angle));
  return (Math.round(Math.atan2(down, right) / (Math.PI / 2)) + 4) % 4;
}
