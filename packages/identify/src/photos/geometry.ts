import { sumOf } from "../sum";
import type { Place } from "./features";

/** A spot of the user's picture, and the one in a catalog photo that looks like it. */
export interface Pair {
  spot: number;
  seen: Place;
  known: Place;
}

// Distances are in pixels of the catalog photo.
const SLACK = 4;
const SLACK_PER_SIZE = 0.3;
/** How much a change of view may shift two spots against each other, for their distance. */
const SKEW = 0.2;
/** The distance within which a model can pass for flat. */
const REACH = 130;
const MAX_ZOOM_RATIO = 1.4;
/** Holds the fit near a plain zoom where its pairs are few or in a row. */
const STIFFNESS = 300;
const SLACK_FACTOR_BY_ROUND = [2, 1.4, 1];
const ANCHORS = 40;
const MAX_FACES = 4;
const MIN_PAIRS_OF_FACE = 4;

function zoomOf({ seen, known }: Pair): number {
  return seen.size / known.size;
}

function hasZoom(pair: Pair, zoom: number): boolean {
  const ratio = zoomOf(pair) / zoom;
  return ratio < MAX_ZOOM_RATIO && ratio > 1 / MAX_ZOOM_RATIO;
}

/** Several times as fast as `Math.hypot`. */
function length(x: number, y: number): number {
  return Math.sqrt(x * x + y * y);
}

/** Whether `pair` lies from `anchor` about the same way in both pictures. */
export function movesWith(anchor: Pair, pair: Pair, slack: number): boolean {
  const zoom = zoomOf(anchor);
  if (!hasZoom(pair, zoom)) return false;
  const right = pair.known.x - anchor.known.x;
  const down = pair.known.y - anchor.known.y;
  const missX = (pair.seen.x - anchor.seen.x) / zoom - right;
  const missY = (pair.seen.y - anchor.seen.y) / zoom - down;
  return length(missX, missY) < slack + SKEW * Math.min(REACH, length(right, down));
}

/** Fits an affine map to `pairs` by least squares, and tells whether a pair obeys it. */
function fitAffine(pairs: Pair[], roughZoom: number, slackFactor: number): (pair: Pair) => boolean {
  type Offset = (pair: Pair) => number;
  const fromMean = (value: Offset): Offset => {
    const mean = sumOf(pairs, value) / pairs.length;
    return (pair) => value(pair) - mean;
  };
  const moment = (a: Offset, b: Offset): number => sumOf(pairs, (pair) => a(pair) * b(pair));
  const [x, y] = [fromMean(({ known }) => known.x), fromMean(({ known }) => known.y)];
  const [u, v] = [fromMean(({ seen }) => seen.x), fromMean(({ seen }) => seen.y)];
  const [xx, xy, yy] = [moment(x, x) + STIFFNESS, moment(x, y), moment(y, y) + STIFFNESS];
  const solve = (byX: number, byY: number): [number, number] => [
    (byX * yy - byY * xy) / (xx * yy - xy * xy),
    (byY * xx - byX * xy) / (xx * yy - xy * xy),
  ];
  const [uByX, uByY] = solve(moment(x, u) + STIFFNESS * roughZoom, moment(y, u));
  const [vByX, vByY] = solve(moment(x, v), moment(y, v) + STIFFNESS * roughZoom);
  const zoom = Math.sqrt(uByX * vByY - uByY * vByX);
  return (pair) =>
    hasZoom(pair, zoom) &&
    length(uByX * x(pair) + uByY * y(pair) - u(pair), vByX * x(pair) + vByY * y(pair) - v(pair)) <
      slackFactor * (SLACK + SLACK_PER_SIZE * pair.known.size) * zoom;
}

function growFace(anchor: Pair, pairs: Pair[]): Pair[] {
  const isNear = ({ known }: Pair): boolean =>
    length(known.x - anchor.known.x, known.y - anchor.known.y) < REACH;
  let face = pairs.filter((pair) => movesWith(anchor, pair, SLACK) && isNear(pair));
  for (const slackFactor of SLACK_FACTOR_BY_ROUND) {
    if (face.length < MIN_PAIRS_OF_FACE - 1) return [];
    face = pairs.filter(fitAffine(face, zoomOf(anchor), slackFactor));
  }
  return face;
}

/**
 * Groups of pairs that one affine map explains, the largest first. A box's front is one such face;
 * a model seen from another side shows several, which a single homography would miss.
 * The likeliest pairs come first in `pairs`.
 */
export function findFaces(pairs: Pair[], atMost = MAX_FACES): Pair[][] {
  if (!atMost) return [];
  let largest = new Set<Pair>();
  for (const anchor of pairs.slice(0, ANCHORS)) {
    const face = growFace(anchor, pairs);
    if (face.length > largest.size) largest = new Set(face);
  }
  if (largest.size < MIN_PAIRS_OF_FACE) return [];
  const rest = pairs.filter((pair) => !largest.has(pair));
  return [[...largest], ...findFaces(rest, atMost - 1)];
}
