export interface TextLine {
  text: string;
  /** How sure the reader is of the line's letters, from 0 to 1. */
  certainty: number;
  /** The middle of the line and the height of its letters, in pixels. */
  x: number;
  y: number;
  height: number;
}

/** All that is printed in a picture. */
export interface Reading {
  lines: TextLine[];
  barcodes: string[];
}
