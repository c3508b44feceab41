import { randomFraction, takeRandom, type Random } from './random';
import { openSlots, type Slot } from './wheel';

/** 1 is clockwise. */
export type Direction = 1 | -1;

export const SPIN_MS = 4000;
/** Control points of the Bézier curve that equals 1 − (1 − t)³. */
export const SPIN_EASING = [1 / 3, 1, 2 / 3, 1] as const;

const WHOLE_TURNS = 4;
const TICKS = 40;
/** The share of a segment to land in: inside its middle third, with room for rounding. */
const LANDING_SPREAD = 0.28;

/** When each click of a spin falls, in milliseconds: even in angle, so they slow with the wheel. */
export const SPIN_TICKS_MS: readonly number[] = Array.from({ length: TICKS }, (_, tick) =>
  Math.round(SPIN_MS * (1 - Math.cbrt(1 - (tick + 0.9) / TICKS))),
);

export const normalisedAngle = (degrees: number): number => ((degrees % 360) + 360) % 360;

/** Where the middle of a segment lies on an unturned wheel, in degrees clockwise from the pointer. */
export const segmentAngle = (position: number, slotCount: number): number =>
  (position * 360) / slotCount;

export interface Spin {
  slot: Slot;
  /** The wheel's rotation when it has stopped, in degrees clockwise. */
  rotation: number;
}

/** Picks the result, then works out the rotation that shows it. Null if no slot is open. */
export function planSpin(
  slots: readonly Slot[],
  from: number,
  direction: Direction,
  random: Random,
): Spin | null {
  const slot = takeRandom(openSlots(slots), random);
  if (!slot) return null;
  const offCentre = (randomFraction(random) - 0.5) * LANDING_SPREAD;
  const rest = -segmentAngle(slot.position + offCentre, slots.length);
  const travel = WHOLE_TURNS * 360 + normalisedAngle(direction * (rest - from));
  return { slot, rotation: from + direction * travel };
}
