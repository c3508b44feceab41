import { LEG, type LimbBuild } from './body';
import type { Limb, PlantedLimb } from './pose';
import {
  degrees,
  directionIn,
  distance,
  FORWARD,
  mix,
  mixVectors,
  move,
  pointIn,
  RIGHT,
  rotate,
  type Side,
  UP,
  type Vector,
  WORLD,
} from './vector';

/** The toes are thinner than the heel, so a flat foot slopes down a little. */
const FOOT_SLOPE = degrees(Math.asin((LEG.radii[2] - LEG.radii[3]) / LEG.tip));

function heading(pitch: number, turnOut: number, side: Side) {
  return directionIn(WORLD, rotate(rotate(FORWARD, RIGHT, -pitch), UP, -turnOut), side);
}

/** Where a planted wrist or ankle is, and which way its fingers or toes point. */
export function placeContact(limb: PlantedLimb, build: LimbBuild, side: Side) {
  const spot = pointIn(WORLD, limb.at, side);
  if (build !== LEG) return { end: spot, pointing: heading(limb.pitch, limb.turnOut, side) };

  const pointing = heading(limb.pitch + FOOT_SLOPE, limb.turnOut, side);
  if (limb.pitch <= 0) return { end: spot, pointing };
  const toes = move(spot, heading(FOOT_SLOPE, limb.turnOut, side), LEG.tip);
  return { end: move(toes, pointing, -LEG.tip), pointing };
}

/** Where a knee or elbow meets the floor: ahead of its foot, or behind its hand. */
export function restingJoint(limb: PlantedLimb, build: LimbBuild, side: Side): Vector {
  const { end } = placeContact(limb, build, side);
  const drop = end[1] - build.radii[1];
  const run = Math.sqrt(build.lower ** 2 - drop ** 2) * (build === LEG ? 1 : -1);
  return move(move(end, UP, -drop), heading(0, limb.turnOut, side), run);
}

/** The contact part-way between two poses, if the limb keeps its spot in both. */
export function keptContact(from: Limb, to: Limb, share: number): PlantedLimb | undefined {
  if (from.kind !== 'planted' || to.kind !== 'planted' || distance(from.at, to.at) > 0.01) return;
  return {
    ...from,
    pitch: mix(from.pitch, to.pitch, share),
    turnOut: mix(from.turnOut, to.turnOut, share),
    support: from.support === to.support ? from.support : undefined,
    towards:
      from.towards && to.towards
        ? mixVectors(from.towards, to.towards, share)
        : (from.towards ?? to.towards),
  };
}
