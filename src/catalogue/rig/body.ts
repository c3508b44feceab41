/** The figure's build, in centimetres. Standing straight, its hips are 90 above the floor. */

export interface LimbBuild {
  /** From the spine to the hip or shoulder joint. */
  offset: number;
  upper: number;
  lower: number;
  /** The foot or the hand. */
  tip: number;
  radii: readonly [root: number, middle: number, end: number, tip: number];
}

export const LEG: LimbBuild = {
  offset: 7.5,
  upper: 43,
  lower: 42,
  tip: 15,
  radii: [9.4, 6.9, 5, 3.4],
};
export const ARM: LimbBuild = {
  offset: 16.5,
  upper: 28,
  lower: 25,
  tip: 7.5,
  radii: [6, 4.9, 4, 3.7],
};

export const SPINE_LENGTH = 48;

/** Slices of the trunk from hips to shoulders: two balls of `radius`, `offset` either side. */
export const TRUNK = [
  { radius: 10.8, offset: 5.4, swell: 0 },
  { radius: 10.1, offset: 4.4, swell: 0.2 },
  { radius: 9.7, offset: 3.9, swell: 0.6 },
  { radius: 10.2, offset: 4.2, swell: 1 },
  { radius: 10.9, offset: 5.2, swell: 1.2 },
  { radius: 10.6, offset: 7.2, swell: 1 },
  { radius: 7.4, offset: 11.5, swell: 0.3 },
] as const;

export const HEAD = { radius: 11, neck: 6, rise: 14.5 };

export const CHAIR = { seatHeight: 44, depth: 40, backHeight: 90, radius: 2.5 };
