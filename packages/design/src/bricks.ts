import { blend, palette } from "./tokens";

/** A brick on a grid of studs: `x` runs right and down, `y` left and down, `z` up. */
export interface Brick {
  x: number;
  y: number;
  z: number;
  width: number;
  depth: number;
  color: string;
}

export interface Drawing {
  viewBox: string;
  shapes: { path: string; fill: string }[];
}

export interface Cover extends Drawing {
  ground: readonly [string, string];
}

type Point = readonly [number, number];
type Footprint = readonly [x: number, y: number, width: number, depth: number];

const BRICK_HEIGHT = 1.2;
const IVORY = "#E9E6DD";

const BRAND_COLORS = [
  "#46D39A",
  "#FF7A45",
  "#5AA9FF",
  "#F2666B",
  "#FFB224",
  "#3CC5D0",
  "#D9C7A0",
  "#A98BF5",
  "#A8CF45",
  "#F08AC0",
] as const;

/** The brands that most collections mix get colours that tell them apart. */
const BRANDS_IN_COLOR_ORDER = [
  "mould-king",
  "cada",
  "bluebrixx",
  "cobi",
  "lumibricks",
  "pantasy",
  "lego",
  "reobrix",
  "sluban",
  "nanoblock",
];

// biome-ignore format: one stack a line, from the bottom brick up
const STACKS: readonly (readonly Footprint[])[] = [
  [[0, 0, 3, 3], [0, 0, 2, 2]],
  [[0, 0, 3, 2], [0, 0, 1, 2]],
  [[0, 0, 2, 3], [0, 0, 2, 1]],
  [[0, 0, 4, 2], [0, 0, 2, 2]],
  [[0, 0, 2, 4], [0, 1, 2, 2]],
  [[0, 0, 3, 3], [0, 0, 3, 1]],
  [[0, 0, 3, 3], [0, 0, 2, 2], [0, 0, 1, 1]],
  [[0, 0, 3, 2], [0, 0, 2, 2], [0, 0, 1, 2]],
];

function hash(text: string): number {
  return [...text].reduce((sum, letter) => (sum * 37 + letter.charCodeAt(0)) % 1_000_003, 7);
}

function project(x: number, y: number, z: number): Point {
  return [Math.round((x - y) * 86.6), Math.round((x + y) * 50 - z * BRICK_HEIGHT * 100)];
}

function polygon(...points: Point[]): string {
  return `M${points.join("L")}Z`;
}

function brickShapes({ x, y, z, width, depth, color }: Brick): Drawing["shapes"] {
  const [right, front, top] = [x + width, y + depth, z + 1];
  const wall = (fromX: number, fromY: number): string =>
    polygon(
      project(fromX, fromY, z),
      project(right, front, z),
      project(right, front, top),
      project(fromX, fromY, top),
    );
  const roof = polygon(
    project(x, y, top),
    project(right, y, top),
    project(right, front, top),
    project(x, front, top),
  );
  const studs = Array.from({ length: width * depth }, (_, at) =>
    project(x + (at % width) + 0.5, y + Math.floor(at / width) + 0.5, top),
  );
  const studWalls = studs.map(([left, up]) => `M${left - 38},${up - 20}v20a38,22 0 0 0 76,0v-20Z`);
  const studTops = studs.map(
    ([left, up]) => `M${left - 38},${up - 20}a38,22 0 0 0 76,0a38,22 0 0 0 -76,0Z`,
  );
  return [
    { path: wall(right, y), fill: blend(color, "#000000", 0.62) },
    { path: roof, fill: color },
    { path: wall(x, front) + studWalls.join(""), fill: blend(color, "#000000", 0.8) },
    { path: studTops.join(""), fill: blend(color, "#FFFFFF", 0.72) },
  ];
}

/** An isometric picture in a square frame. Bricks are painted in the order given. */
export function drawBricks(bricks: readonly Brick[]): Drawing {
  const corners = bricks.flatMap(({ x, y, z, width, depth }) => [
    project(x, y, z + 1),
    project(x + width, y, z),
    project(x, y + depth, z),
    project(x + width, y + depth, z),
  ]);
  const extent = (axis: 0 | 1): Point => {
    const values = corners.map((point) => point[axis]);
    return [Math.min(...values), Math.max(...values)];
  };
  const [[left, right], [top, bottom]] = [extent(0), extent(1)];
  const side = Math.round(Math.max(right - left, bottom - top) * 1.4);
  return {
    viewBox: `${(left + right - side) / 2} ${(top + bottom - side) / 2} ${side} ${side}`,
    shapes: bricks.flatMap(brickShapes),
  };
}

function brandColor(brandId: string): string {
  const fixed = BRANDS_IN_COLOR_ORDER.indexOf(brandId);
  return BRAND_COLORS[fixed < 0 ? hash(brandId) % BRAND_COLORS.length : fixed] ?? IVORY;
}

function drawStack(color: string, shape: number, ivoryOnTop: boolean): Cover {
  const stack = STACKS[shape] ?? [];
  const ivoryLevel = ivoryOnTop ? stack.length - 1 : -1;
  const bricks = stack.map(([x, y, width, depth], z) => ({
    x,
    y,
    z,
    width,
    depth,
    color: z === ivoryLevel ? IVORY : color,
  }));
  return {
    ...drawBricks(bricks),
    ground: [blend(color, palette.canvas, 0.24), blend(color, palette.canvas, 0.09)],
  };
}

/** There are only 160 different covers, and a list asks for one with every row. */
const covers = new Map<string, Cover>();

/** The picture of a set that has no photo: coloured by its brand, shaped by its number. */
export function drawCover(brandId: string, setNumber: string): Cover {
  const shape = hash(setNumber.toUpperCase());
  const traits = [brandColor(brandId), shape % STACKS.length, shape % 3 > 0] as const;
  const cover = covers.get(traits.join()) ?? drawStack(...traits);
  covers.set(traits.join(), cover);
  return cover;
}

/** The app's own mark: an ivory brick on one in the accent colour. */
export function drawMark(): Cover {
  return drawStack(palette.accent, 1, true);
}
