export const DESCRIPTOR_BYTES = 64;
/** The length of every descriptor, taken as a vector. */
export const DESCRIPTOR_NORM = 200;
export const PALETTE_BYTES = 216;
export const MINIATURE_BYTES = 300;

export interface Place {
  x: number;
  y: number;
  size: number;
}

/** The spots of a picture, the strongest first: where each lies, and what it looks like. */
export interface Spots {
  places: Place[];
  descriptors: Int8Array;
}

export interface PhotoFeatures extends Spots {
  palette: Uint8Array;
  miniature: Uint8Array;
}

/** A user's picture, whose places are in its own pixels. */
export interface Sight {
  /** Its spots as they look when it is turned back by none, one, two and three quarters. */
  turns: Spots[];
  palette: Uint8Array;
  miniature: Uint8Array;
}
