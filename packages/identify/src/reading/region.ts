export interface Point {
  x: number;
  y: number;
}

/** A rectangle around `x` and `y`, whose `length` runs in the direction of `angle`, in radians. */
export interface Region extends Point {
  length: number;
  height: number;
  angle: number;
}

/** The point that lies `along` and `across` from the region's middle. */
export function pointIn({ x, y, angle }: Region, along: number, across: number): Point {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return { x: x + along * cos - across * sin, y: y + along * sin + across * cos };
}

export function isWithin(region: Region, { x, y }: Point, margin: number): boolean {
  const [cos, sin] = [Math.cos(region.angle), Math.sin(region.angle)];
  const [right, down] = [x - region.x, y - region.y];
  return (
    Math.abs(right * cos + down * sin) <= region.length / 2 + margin &&
    Math.abs(down * cos - right * sin) <= region.height / 2 + margin
  );
}

export function isLevel({ angle }: Region): boolean {
  return Math.abs(Math.cos(angle)) > Math.SQRT1_2;
}
