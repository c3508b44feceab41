import { ARM, LEG } from '../rig/body';
import {
  type Beat,
  type Both,
  type Figure,
  type FreeLimb,
  type HoldingLimb,
  type Limb,
  type PlantedLimb,
  type Pose,
  sidesOf,
  TRUNK_ANGLES,
} from '../rig/pose';
import type { Vector } from '../rig/vector';

/** Shorthand for writing figures. Lengths are centimetres and angles are degrees. */

type Contact = Partial<Pick<PlantedLimb, 'pitch' | 'turnOut' | 'support' | 'towards'>> & {
  /** From the centre line. */
  out?: number;
  /** Above the floor. */
  up?: number;
};

function plant(x: number, radius: number, usualOut: number, contact: Contact): PlantedLimb {
  const { out = usualOut, up = 0, ...rest } = contact;
  return { kind: 'planted', at: [x, radius + up, out], pitch: 0, turnOut: 0, ...rest };
}

export const foot = (x: number, contact: Contact = {}) =>
  plant(x, LEG.radii[2], LEG.offset, contact);
export const hand = (x: number, contact: Contact = {}) =>
  plant(x, ARM.radii[2], ARM.offset, contact);

/** A foot with its heel raised. `x` is still where its ankle would be if it were flat. */
export const toes = (x: number, pitch: number, contact: Contact = {}) =>
  foot(x, { pitch, ...contact });

/** A foot for the front view: `out` from the centre line and turned out, with the knee over it. */
export function footOut(out: number, contact: Contact = {}, x = 0) {
  const { turnOut = 38 } = contact;
  return foot(x, {
    out,
    turnOut,
    towards: [1, 0, Math.tan((turnOut * Math.PI) / 200)],
    ...contact,
  });
}

export const palmOnWall = (wall: number, up: number) =>
  hand(wall - ARM.radii[2], { up, pitch: -90 });

export const straight = (limb: PlantedLimb): PlantedLimb => ({ ...limb, support: 'straight' });
export const resting = (limb: PlantedLimb): PlantedLimb => ({ ...limb, support: 'resting' });

/** A free limb, swung forward. */
export function swing(angle: number, bend = 0, rest: Partial<FreeLimb> = {}): FreeLimb {
  return { kind: 'free', swing: angle, spread: 0, bend, twist: 0, point: 15, ...rest };
}

/** A free limb, raised to the side and bending in that same plane. */
export const spread = (angle: number, bend = 0, rest: Partial<FreeLimb> = {}) =>
  swing(0, bend, { spread: angle, twist: 90, ...rest });

export function holding(part: HoldingLimb['part'], at: Vector, towards?: Vector): HoldingLimb {
  return { kind: 'holding', part, at, towards };
}

function swap<T extends Limb>(limbs: Both<T>) {
  const [right, left] = sidesOf(limbs);
  return [left, right] as const;
}

/** The same pose on the other side of the body. */
export function mirror(pose: Pose): Pose {
  const [x, y, z = 0] = pose.hip;
  const mirrored: Pose = { ...pose, hip: [x, y, -z], legs: swap(pose.legs), arms: swap(pose.arms) };
  for (const [, sideways, around] of TRUNK_ANGLES) {
    mirrored[sideways] = -(pose[sideways] ?? 0);
    mirrored[around] = -(pose[around] ?? 0);
  }
  return mirrored;
}

/** The same pose, further forward and further to the right. */
export function shift(pose: Pose, forward: number, right = 0): Pose {
  const moved = <T extends Limb>(limb: T, out: number): T =>
    limb.kind === 'planted'
      ? { ...limb, at: [limb.at[0] + forward, limb.at[1], limb.at[2] + out] }
      : limb;
  const both = <T extends Limb>(limbs: Both<T>) =>
    [moved(sidesOf(limbs)[0], right), moved(sidesOf(limbs)[1], -right)] as const;
  const [x, y, z = 0] = pose.hip;
  return {
    ...pose,
    hip: [x + forward, y, z + right],
    legs: both(pose.legs),
    arms: both(pose.arms),
  };
}

export function to(pose: Pose, seconds: number, rest: Partial<Beat> = {}): Beat {
  return { pose, seconds, ...rest };
}
export const via = (pose: Pose, seconds: number) => to(pose, seconds, { flows: true });

/** The beats, then the same on the other side. */
export const bothSides = (...beats: Beat[]) => [
  ...beats,
  ...beats.map((beat) => ({ ...beat, pose: mirror(beat.pose) })),
];

type Movement = Pick<Figure, 'beats' | 'keys' | 'still'>;

/** There and back. */
export function repeat(start: Pose, end: Pose, seconds = 1.1, pause = 0.3): Movement {
  return { beats: [to(start, seconds, { pause }), to(end, seconds, { pause })], keys: [0, 1] };
}

/** There and back on one side, then on the other. */
export function alternate(start: Pose, end: Pose, seconds = 0.9, pause = 0.3): Movement {
  const beats = bothSides(to(start, seconds, { pause: pause / 2 }), to(end, seconds, { pause }));
  return { beats, keys: [0, 1] };
}

/** Hops from a pose to its mirror image and back. */
export function bound(pose: Pose, seconds: number, hop: number): Movement {
  return { beats: bothSides(to(pose, seconds, { hop })), keys: [0, 1] };
}

/** Goes through the poses, breathes in the last, and comes out the same way. */
export function hold(start: Pose, ...poses: Pose[]): Movement {
  const wayIn = poses.slice(0, -1).map((pose) => to(pose, 1, { pause: 0.15 }));
  const held = poses.slice(-1).map((pose) => to(pose, 1.3, { pause: 5.5 }));
  return {
    beats: [to(start, 1.1, { pause: 0.6 }), ...wayIn, ...held, ...[...wayIn].reverse()],
    keys: [0, poses.length],
  };
}

/** Through the poses, resting at each end, and back through them in reverse. */
export function thereAndBack(poses: Pose[], seconds: number): Beat[] {
  const out = poses.map((pose, index) =>
    to(pose, seconds, { pause: index === 0 || index === poses.length - 1 ? 0.35 : 0 }),
  );
  return [...out, ...out.slice(1, -1).reverse()];
}

/** Three steps and a closing one, then backwards. A planted hand moves with the opposite foot. */
export function walk(pose: Pose, stride: number, seconds: number): Movement {
  const step = (right: number, left: number): Pose => {
    const [leading, trailing] = [shift(pose, right * stride), shift(pose, left * stride)];
    return {
      ...shift(pose, ((right + left) / 2) * stride),
      legs: [sidesOf(leading.legs)[0], sidesOf(trailing.legs)[1]],
      arms: [sidesOf(trailing.arms)[0], sidesOf(leading.arms)[1]],
    };
  };
  const poses = [step(0, 0), step(1, 0), step(1, 2), step(3, 2), step(3, 3)];
  return { beats: thereAndBack(poses, seconds), keys: [1, 2], still: 1 };
}
