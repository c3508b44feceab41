import type { LimbBuild } from './body';
import { placeContact, restingJoint } from './contact';
import { rootOf } from './limb';
import type { PlantedLimb, TrunkPose } from './pose';
import { buildTrunk } from './trunk';
import {
  between,
  cross,
  degrees,
  length,
  move,
  RIGHT,
  rotate,
  type Side,
  type Vector,
} from './vector';

export interface Contact {
  limb: PlantedLimb;
  build: LimbBuild;
  side: Side;
}

const MAX_PASSES = 60;
const CLOSE_ENOUGH = 0.005;
/** In square centimetres: the larger, the more the trunk shifts rather than tips. */
const TIPPING_INERTIA = 600;

/**
 * Shifts and tips the trunk until every planted limb reaches its spot, so that a pose need only
 * be roughly right, and a straight limb swings the body in an arc between poses.
 */
export function settle<T extends TrunkPose>(pose: T, contacts: Contact[], breath = 0): T {
  if (contacts.length === 0) return pose;
  const trunk = buildTrunk(pose, breath);
  let hip = trunk.hips.origin;
  let tipped = 0;

  const tethers = contacts.map(({ limb, build, side }) => {
    const isResting = limb.support === 'resting';
    return {
      offset: between(hip, rootOf(trunk, build, side)),
      anchor: isResting ? restingJoint(limb, build, side) : placeContact(limb, build, side).end,
      reach: isResting ? build.upper : build.upper + build.lower,
      isRigid: limb.support !== undefined,
    };
  });

  for (let pass = 0; pass < MAX_PASSES; pass++) {
    let shift: Vector = [0, 0, 0];
    let tip = 0;
    let pulling = 0;
    for (const { offset, anchor, reach, isRigid } of tethers) {
      const lever = rotate(offset, RIGHT, -tipped);
      const line = between(move(hip, lever), anchor);
      const span = length(line);
      const excess = isRigid ? span - reach : Math.max(0, span - reach);
      if (Math.abs(excess) < CLOSE_ENOUGH) continue;
      const leverage = -cross(lever, line)[2] / span;
      const pull = excess / (1 + leverage ** 2 / TIPPING_INERTIA);
      shift = move(shift, line, pull / span);
      tip += (pull * leverage) / TIPPING_INERTIA;
      pulling++;
    }
    if (pulling === 0) break;
    hip = move(hip, shift, 1 / pulling);
    tipped += degrees(tip / pulling);
  }
  return { ...pose, hip, lean: (pose.lean ?? 0) + tipped };
}
