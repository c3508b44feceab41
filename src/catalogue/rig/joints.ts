import type { Bones } from './limb';
import type { Skeleton } from './skeleton';
import {
  angleBetween,
  clamp,
  cross,
  degrees,
  direction,
  dot,
  type Frame,
  length,
  rotate,
  scale,
  type Side,
  unit,
  type Vector,
} from './vector';

/** Degrees from standing, for a supple adult. The hips' figures include the pelvis's share. */
const RANGES = {
  'hip flexion': [-45, 150],
  'hip abduction': [-35, 80],
  'hip rotation': [0, 90],
  knee: [-1, 155],
  ankle: [-42, 85],
  'shoulder extension': [-90, 80],
  'raised shoulder extension': [-90, 55],
  'shoulder adduction': [-90, 55],
  elbow: [-1, 155],
  wrist: [0, 105],
  'spine bend': [0, 70],
  'spine twist': [0, 70],
  'neck bend': [0, 50],
  'neck twist': [0, 85],
} as const;

type Angle = [joint: keyof typeof RANGES, angle: number];

const towards = (bone: Vector, axis: Vector) => degrees(Math.asin(clamp(dot(bone, axis), -1, 1)));

/** How far `after` is twisted from `before`, once the swing of the bone itself is taken out. */
function twistOf(boneBefore: Vector, boneAfter: Vector, before: Vector, after: Vector) {
  const axis = cross(boneBefore, boneAfter);
  const swing = angleBetween(boneBefore, boneAfter);
  return angleBetween(length(axis) < 1e-6 ? before : rotate(before, unit(axis), swing), after);
}

function measure({ joints: [root, middle, end, tip], hinge }: Bones) {
  const upper = direction(root, middle);
  const lower = direction(middle, end);
  const bend = degrees(Math.atan2(dot(cross(lower, upper), hinge), dot(upper, lower)));
  return { upper, bend, tipBend: angleBetween(lower, direction(end, tip)) };
}

function legAngles(leg: Bones, hips: Frame, side: Side): Angle[] {
  const { upper, bend, tipBend } = measure(leg);
  const abduction = towards(upper, scale(hips.right, side));
  const flexion = degrees(Math.atan2(dot(upper, hips.forward), -dot(upper, hips.up)));
  const rotationFrom = (thigh: Vector) => twistOf(thigh, upper, hips.right, leg.hinge);
  return [
    // A thigh that points out to the side has no forward angle to speak of.
    ['hip flexion', abduction > 60 ? 0 : flexion],
    ['hip abduction', abduction],
    // From standing or from sitting, whichever is nearer.
    ['hip rotation', Math.min(rotationFrom(scale(hips.up, -1)), rotationFrom(hips.forward))],
    ['knee', bend],
    ['ankle', 84 - tipBend],
  ];
}

function armAngles(arm: Bones, chest: Frame, side: Side): Angle[] {
  const { upper, bend, tipBend } = measure(arm);
  const isRaised = dot(upper, chest.up) > 0;
  return [
    [isRaised ? 'raised shoulder extension' : 'shoulder extension', -towards(upper, chest.forward)],
    ['shoulder adduction', -towards(upper, scale(chest.right, side))],
    ['elbow', bend],
    ['wrist', tipBend],
  ];
}

/** For every joint, the degrees by which it is past a human range. Zero or less is within it. */
export function strainsOf({ hips, chest, head, legs, arms }: Skeleton): [string, number][] {
  const angles: Angle[] = [
    ...legAngles(legs[0], hips, 1),
    ...legAngles(legs[1], hips, -1),
    ...armAngles(arms[0], chest, 1),
    ...armAngles(arms[1], chest, -1),
    ['spine bend', angleBetween(hips.up, chest.up)],
    ['spine twist', twistOf(hips.up, chest.up, hips.right, chest.right)],
    ['neck bend', angleBetween(chest.up, head.up)],
    ['neck twist', twistOf(chest.up, head.up, chest.right, head.right)],
  ];
  return angles.map(([joint, angle]) => {
    const [min, max] = RANGES[joint];
    return [`${joint} is out of range`, Math.max(min - angle, angle - max)];
  });
}
