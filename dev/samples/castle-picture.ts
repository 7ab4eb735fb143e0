import { type Brick, drawBricks } from "@studshelf/design";
import sharp from "sharp";

const WALLS = ["#C9CCD3", "#E4D3AE", "#F1EDE2", "#A9B0BC", "#D8B99A"];
const ROOFS = ["#D8453E", "#3A6FC4", "#2F8F6B", "#7A4FB5", "#E58A2B", "#44506A", "#B23A6B"];
const GRASS = "#6DBE5B";

function castle(variety: number): Brick[] {
  const choose = <T>(options: readonly T[]): T => options[variety % options.length] as T;
  const [wall, roof, side] = [choose(WALLS), choose(ROOFS), choose([8, 10])];
  const bricks = new Map<string, Brick>();
  const fill = (
    left: number,
    back: number,
    size: number,
    from: number,
    to: number,
    color: string,
  ): void => {
    for (let at = 0; at < size * size * (to - from); at++) {
      const [x, y, z] = [
        left + (at % size),
        back + (Math.floor(at / size) % size),
        from + Math.floor(at / size ** 2),
      ];
      bricks.set(`${x},${y},${z}`, { x, y, z, width: 1, depth: 1, color });
    }
  };

  fill(-1, -1, side + 2, -1, 0, GRASS);
  for (let along = 0; along < side; along++) {
    const height = 3 + (along % 2);
    const isGate = Math.abs(along - (side - 1) / 2) < 1;
    fill(along, 0, 1, 0, height, wall);
    fill(0, along, 1, 0, height, wall);
    fill(side - 1, along, 1, 0, height, wall);
    fill(along, side - 1, 1, isGate ? 2 : 0, height, wall);
  }
  const far = side - 2;
  const towers = [
    [0, 0, 7],
    [far, 0, 5],
    [0, far, 6],
    [far, far, 4],
    [far / 2, far / 2, 8],
  ] as const;
  towers.forEach(([x, y, base], at) => {
    const height = base + ((variety + at) % 3 === 0 ? 1 : 0);
    fill(x, y, 2, 0, height, wall);
    fill(x, y, 2, height, height + 1, roof);
  });
  // Painted from the back to the front.
  return [...bricks.values()].sort((a, b) => a.x + a.y + a.z - (b.x + b.y + b.z));
}

/** A drawn castle, which stands in for a catalog photo. Each `variety` looks different. */
export function drawCastle(variety: number): Promise<Buffer> {
  const { viewBox, shapes } = drawBricks(castle(variety));
  const paths = shapes.map(({ path, fill }) => `<path d="${path}" fill="${fill}"/>`).join("");
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1000" height="1000" viewBox="${viewBox}">${paths}</svg>`;
  return sharp(Buffer.from(svg))
    .extract({ left: 110, top: 110, width: 780, height: 780 })
    .png()
    .toBuffer();
}
