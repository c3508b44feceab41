/** Returns 32 uniformly random bits as an unsigned integer. */
export type Random = () => number;

const RANGE = 2 ** 32;

/** Uniform in 0 to `bound` − 1. Draws past the last whole multiple would favour low results. */
export function randomBelow(bound: number, random: Random): number {
  const limit = RANGE - (RANGE % bound);
  let draw = random();
  while (draw >= limit) draw = random();
  return draw % bound;
}

export const randomFraction = (random: Random): number => random() / RANGE;

/** Removes one item, chosen uniformly, and returns it. */
export function takeRandom<T>(items: T[], random: Random): T | undefined {
  return items.length === 0 ? undefined : items.splice(randomBelow(items.length, random), 1)[0];
}

export function shuffled<T>(items: readonly T[], random: Random): T[] {
  const result: T[] = [];
  for (const item of items) result.splice(randomBelow(result.length + 1, random), 0, item);
  return result;
}
