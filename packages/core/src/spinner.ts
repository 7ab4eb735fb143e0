/** More slices than this cannot be read on a phone. */
export const WHEEL_SLICES = 8;

const TURNS_PER_SPIN = 5;

export interface Spin<T> {
  pick: T;
  /** What the wheel shows: a sample that holds the pick. */
  slices: T[];
}

/** Picks uniformly among `options`, but never the one picked last. Needs two options. */
export function spin<T extends { id: string }>(
  options: readonly T[],
  lastId: string | undefined,
  random: () => number,
): Spin<T> | undefined {
  const below = (bound: number): number => Math.floor(random() * bound);
  const fresh = options.filter((option) => option.id !== lastId);
  const pick = fresh[below(fresh.length)];
  if (!pick || options.length < 2) return undefined;
  if (options.length <= WHEEL_SLICES) return { pick, slices: [...options] };

  const rest = options.filter((option) => option !== pick);
  const slices = Array.from({ length: WHEEL_SLICES - 1 }).flatMap(() =>
    rest.splice(below(rest.length), 1),
  );
  slices.splice(below(WHEEL_SLICES), 0, pick);
  return { pick, slices };
}

/**
 * The clockwise rotation, some turns past `from`, that puts slice `index` under the pointer.
 * At rest, slice 0 is centred under the pointer and the others follow clockwise.
 */
export function landingAngle(from: number, index: number, count: number): number {
  return (Math.ceil(from / 360) + TURNS_PER_SPIN) * 360 - (index * 360) / count;
}
