import { LEG, type LimbBuild } from './body';
import { keptContact, placeContact, restingJoint } from './contact';
import type { FreeLimb, HoldingLimb, Limb } from './pose';
import type { Trunk } from './trunk';
import {
  between,
  clamp,
  cross,
  direction,
  directionIn,
  distance,
  FORWARD,
  type Frame,
  mix,
  mixVectors,
  move,
  pointIn,
  RIGHT,
  rotate,
  scale,
  type Side,
  sweep,
  unit,
  UP,
  type Vector,
  WORLD,
} from './vector';

/** Hip, knee, ankle and toes, or shoulder, elbow, wrist and fingers. */
export interface Bones {
  joints: readonly [root: Vector, middle: Vector, end: Vector, tip: Vector];
  /** The axis of the knee or elbow. */
  hinge: Vector;
}

export interface LimbSetting {
  trunk: Trunk;
  build: LimbBuild;
  side: Side;
  /** The parts of the body that a hand can hold. */
  holds?: Record<HoldingLimb['part'], Frame>;
}

/** How far a limb is on its way between two poses. */
export interface Progress {
  share: number;
  /** From 0 up to 1 and back: how far a stepping hand or foot is off the floor. */
  arc: number;
  /** Centimetres off the floor in a hop. */
  flight: number;
  /** Degrees by which a hop rolls the foot onto its toes. */
  spring: number;
}

/** What inverse kinematics needs to place a limb. */
interface Aim {
  end: Vector;
  hinge: Vector;
  /** Set by a surface; otherwise the hand or foot follows its limb. */
  pointing?: Vector;
  point?: number;
}

const STEP_HEIGHT = { min: 3, max: 9, perCentimetre: 0.2 };

const baseOf = (trunk: Trunk, build: LimbBuild) => (build === LEG ? trunk.hips : trunk.chest);

export const rootOf = (trunk: Trunk, build: LimbBuild, side: Side) =>
  pointIn(baseOf(trunk, build), [0, 0, build.offset], side);

/** Knees point forward and elbows back. */
const foldOf = (build: LimbBuild) => (build === LEG ? 1 : -1);

function aimFree(limb: FreeLimb, { trunk, build, side }: LimbSetting): Aim {
  const place = (v: Vector) => {
    const spread = rotate(rotate(v, UP, -limb.twist), FORWARD, -limb.spread);
    return directionIn(baseOf(trunk, build), rotate(spread, RIGHT, limb.swing), side);
  };
  const upper = place([0, -1, 0]);
  const hinge = cross(upper, place([foldOf(build), 0, 0]));
  const middle = move(rootOf(trunk, build, side), upper, build.upper);
  const end = move(middle, rotate(upper, hinge, -limb.bend), build.lower);
  return { end, hinge, point: limb.point };
}

function aim(limb: Limb, setting: LimbSetting): Aim {
  if (limb.kind === 'free') return aimFree(limb, setting);
  const { trunk, build, side, holds } = setting;
  const root = rootOf(trunk, build, side);
  const hingeFor = (end: Vector, towards?: Vector) =>
    towards
      ? unit(cross(between(root, end), towards))
      : scale(baseOf(trunk, build).right, foldOf(build));

  if (limb.kind === 'holding') {
    const end = pointIn(holds?.[limb.part] ?? trunk.hips, limb.at, side);
    const towards = limb.towards && directionIn(trunk.chest, limb.towards, side);
    return { end, hinge: hingeFor(end, towards) };
  }

  const { end, pointing } = placeContact(limb, build, side);
  const towards =
    limb.support === 'resting'
      ? between(root, restingJoint(limb, build, side))
      : limb.towards && directionIn(WORLD, limb.towards, side);
  return { end, pointing, hinge: hingeFor(end, towards) };
}

/** Two-bone inverse kinematics. A limb that cannot reach stops short; it never stretches. */
function reach(root: Vector, target: Vector, axis: Vector, { upper, lower }: LimbBuild) {
  const line = direction(root, target);
  const span = clamp(distance(root, target), Math.abs(upper - lower) + 1, upper + lower);
  const along = (span ** 2 + upper ** 2 - lower ** 2) / (2 * span);
  const bulge = unit(cross(axis, line));
  const height = Math.sqrt(Math.max(0, upper ** 2 - along ** 2));
  const middle = move(move(root, line, along), bulge, height);
  return { middle, end: move(root, line, span), hinge: cross(line, bulge) };
}

function solve(from: Aim, to: Aim, target: Vector, share: number, setting: LimbSetting): Bones {
  const { trunk, build, side } = setting;
  const root = rootOf(trunk, build, side);
  const { middle, end, hinge } = reach(root, target, sweep(from.hinge, to.hinge, share), build);
  const lower = direction(middle, end);
  const loose = build === LEG ? rotate(lower, hinge, 90 - (from.point ?? to.point ?? 0)) : lower;
  const pointing = pointingOf(loose, from.pointing, to.pointing, share);
  return { joints: [root, middle, end, move(end, pointing, build.tip)], hinge };
}

/** A surface sets the angle of a hand or foot only while it is near. */
function pointingOf(loose: Vector, from: Aim['pointing'], to: Aim['pointing'], share: number) {
  const leaving = from ? sweep(loose, from, (1 - share) ** 3) : loose;
  return to ? sweep(leaving, to, share ** 3) : leaving;
}

/** A swinging hand or foot skims over the floor instead of dragging along it. */
function skim(from: Aim, to: Aim, target: Vector, progress: Progress, setting: LimbSetting) {
  const { radii } = setting.build;
  let bones = solve(from, to, target, progress.share, setting);
  // Lifting the ankle bends the knee, which dips the toes, so one pass is not enough.
  for (let pass = 0; pass < 3; pass++) {
    const [, , end, tip] = bones.joints;
    const dip = STEP_HEIGHT.min * progress.arc - Math.min(end[1] - radii[2], tip[1] - radii[3]);
    if (dip <= 0) break;
    bones = solve(from, to, move(end, UP, dip), progress.share, setting);
  }
  return bones;
}

const mixFree = (from: FreeLimb, to: FreeLimb, share: number): FreeLimb => ({
  kind: 'free',
  // From three quarters of a turn, an arm completes its circle instead of unwinding.
  swing: mix(from.swing, from.swing - to.swing >= 270 ? to.swing + 360 : to.swing, share),
  spread: mix(from.spread, to.spread, share),
  bend: mix(from.bend, to.bend, share),
  twist: mix(from.twist, to.twist, share),
  point: mix(from.point, to.point, share),
});

/** A limb that is free at either end swings about its root; one that is not goes straight. */
function travel(root: Vector, from: Vector, to: Vector, share: number, build: LimbBuild) {
  const span = (end: Vector) => Math.min(distance(root, end), build.upper + build.lower);
  const line = sweep(direction(root, from), direction(root, to), share);
  return move(root, line, mix(span(from), span(to), share));
}

export const sprung = <T extends Limb>(limb: T, spring: number): T =>
  limb.kind === 'planted' ? { ...limb, pitch: Math.max(limb.pitch, spring || -180) } : limb;

/** Places a limb on its way from one pose to the next. */
export function placeLimb(from: Limb, to: Limb, progress: Progress, setting: LimbSetting): Bones {
  const { share, arc, flight, spring } = progress;
  if (from.kind === 'free' && to.kind === 'free') {
    const goal = aim(mixFree(from, to, share), setting);
    return skim(goal, goal, goal.end, progress, setting);
  }
  const kept = keptContact(from, to, share);
  if (kept) {
    const goal = aim(sprung(kept, spring), setting);
    return solve(goal, goal, move(goal.end, UP, flight), 0, setting);
  }

  const { trunk, build, side } = setting;
  const start = aim(sprung(from, spring), setting);
  const finish = aim(sprung(to, spring), setting);
  const path =
    from.kind === 'free' || to.kind === 'free'
      ? travel(rootOf(trunk, build, side), start.end, finish.end, share, build)
      : mixVectors(start.end, finish.end, share);

  const isStep = from.kind === 'planted' && to.kind === 'planted';
  const { min, max, perCentimetre } = STEP_HEIGHT;
  const stride = isStep ? clamp(distance(start.end, finish.end) * perCentimetre, min, max) : 0;
  const target = move(path, UP, isStep && flight > 0 ? flight : stride * arc);
  return skim(start, finish, target, progress, setting);
}
