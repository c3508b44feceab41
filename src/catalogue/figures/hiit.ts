import type { Beat, Figure, Pose } from '../rig/pose';
import {
  alternate,
  bothSides,
  bound,
  foot,
  footOut,
  mirror,
  palmOnWall,
  shift,
  spread,
  straight,
  swing,
  to,
  toes,
  via,
} from './notation';
import {
  ARMS_DOWN,
  CROUCH,
  HANDS_AT_CHEST,
  HIGH_PLANK,
  LUNGE,
  PLANK_HANDS,
  RUNNING_ARMS,
  SQUAT,
  STAND,
  straddle,
  TAKE_OFF,
} from './poses';

const IN_THE_AIR: Pose = { hip: [6, 126], legs: swing(2, 6, { point: 55 }), arms: swing(140, 8) };
const TOUCH_DOWN: Pose = { hip: [2, 96], lean: 8, legs: toes(0, 36), arms: swing(70, 25) };
const leap = (top: Pose) => [via(TAKE_OFF, 0.32), to(top, 0.3), via(TOUCH_DOWN, 0.3)];

/** How far ahead of its toes in the plank the burpee stands. */
const BURPEE_FEET = 92;
const atBurpeeFeet = (beat: Beat): Beat => ({ ...beat, pose: shift(beat.pose, BURPEE_FEET) });
const HANDS_DOWN: Pose = {
  hip: [78, 47],
  lean: 58,
  curl: 38,
  nod: -25,
  legs: toes(BURPEE_FEET, 22),
  arms: PLANK_HANDS,
};
const KICKING_BACK: Pose = {
  ...HIGH_PLANK,
  hip: [88, 72],
  lean: 108,
  nod: -20,
  legs: swing(85, 85),
};

const SPLIT_ON_TOES: Pose = {
  hip: [-38, 80],
  lean: 5,
  legs: [toes(0, 20), toes(-98, 62)],
  arms: [swing(-15, 85), swing(20, 90)],
};
const SPLIT_IN_THE_AIR: Pose = {
  hip: [-38, 102],
  lean: 5,
  legs: [swing(72, 76), swing(-16, 68, { point: 35 })],
  arms: [swing(-25, 85), swing(28, 90)],
};
const SKATER: Pose = {
  hip: [-16, 70, 44],
  lean: 36,
  tilt: -14,
  bend: 16,
  twist: 24,
  nod: -26,
  look: -20,
  legs: [footOut(48, { turnOut: 25 }), foot(-48, { out: -88, up: 8, pitch: 55 })],
  arms: [spread(72, 10), swing(52, 25, { spread: -36 })],
};
const PUSHING_SIDEWAYS: Pose = {
  hip: [-8, 86, 16],
  lean: 24,
  tilt: -8,
  nod: -18,
  legs: [footOut(48, { turnOut: 25, pitch: 30 }), spread(18, 72, { swing: 42, twist: 10 })],
  arms: [spread(48, 12), swing(25, 20)],
};
const READY: Pose = {
  hip: [-12, 78],
  lean: 26,
  nod: -22,
  legs: footOut(31, { pitch: 22 }),
  arms: swing(14, 112, { spread: 24, twist: -14 }),
};
const shuffling = (right: number, left: number, height: number) =>
  straddle(right, left, height, {
    hip: [-14, height, (right + left) / 2],
    lean: 25,
    nod: -20,
    arms: HANDS_AT_CHEST,
  });
const JUMP_LENGTH = 96;
const walkingBack = (right: number, left: number) =>
  to({ hip: [(right + left) / 2, 87], legs: [foot(right), foot(left)], arms: ARMS_DOWN }, 0.45);

export const HIIT: Record<string, Figure> = {
  // Burpees
  'b-hiit-01': {
    view: 'side',
    beats: [
      to(HANDS_DOWN, 0.55, { pause: 0.1 }),
      via(KICKING_BACK, 0.26),
      to(HIGH_PLANK, 0.26, { pause: 0.4 }),
      via(KICKING_BACK, 0.26),
      to(HANDS_DOWN, 0.26, { pause: 0.1 }),
      ...[via(TAKE_OFF, 0.45), to(IN_THE_AIR, 0.3), via(TOUCH_DOWN, 0.3)].map(atBurpeeFeet),
    ],
    keys: [0, 2, 6],
    still: 1,
  },
  // Mountain climbers
  'b-hiit-02': {
    view: 'side',
    ...bound(
      {
        ...HIGH_PLANK,
        hip: [90, 54],
        lean: 86,
        nod: -12,
        legs: [swing(134, 130, { point: 35 }), straight(toes(0, 72))],
      },
      0.42,
      7,
    ),
    still: 0,
  },
  // Squat jumps
  'b-hiit-03': {
    view: 'side',
    beats: [to({ ...SQUAT, arms: CROUCH.arms }, 0.5, { pause: 0.2 }), ...leap(IN_THE_AIR)],
    keys: [0, 2],
    still: 0,
  },
  // Skater jumps
  'b-hiit-04': {
    view: 'front',
    beats: bothSides(
      to(SKATER, 0.26, { pause: 0.15 }),
      via(PUSHING_SIDEWAYS, 0.3),
      via(
        {
          hip: [-8, 100],
          lean: 18,
          nod: -14,
          legs: spread(27, 14, { swing: 22, twist: 25 }),
          arms: spread(30, 15),
        },
        0.16,
      ),
      via(mirror(PUSHING_SIDEWAYS), 0.16),
    ),
    keys: [0, 2, 4],
    still: 0,
  },
  // Jumping lunges
  'b-hiit-05': {
    view: 'side',
    beats: bothSides(
      to({ ...LUNGE, hip: [-40, 54], lean: 8, arms: RUNNING_ARMS }, 0.3, { pause: 0.12 }),
      via(SPLIT_ON_TOES, 0.26),
      via(SPLIT_IN_THE_AIR, 0.15),
      via(
        { hip: [-38, 117], lean: 4, legs: swing(16, 46, { point: 35 }), arms: swing(2, 88) },
        0.15,
      ),
      via(mirror(SPLIT_IN_THE_AIR), 0.15),
      via(mirror(SPLIT_ON_TOES), 0.15),
    ),
    keys: [0, 2, 6],
    still: 2,
  },
  // Tuck jumps
  'b-hiit-06': {
    view: 'side',
    beats: [
      to(STAND, 0.5, { pause: 0.25 }),
      to(CROUCH, 0.45),
      ...leap({
        hip: [-4, 122],
        lean: 8,
        curl: 12,
        legs: swing(118, 128, { point: 35 }),
        arms: swing(58, 45),
      }),
      to({ ...CROUCH, hip: [-16, 68], lean: 32, arms: swing(60, 30) }, 0.28),
    ],
    keys: [1, 3],
  },
  // Plank jacks
  'b-hiit-07': {
    view: 'behind',
    beats: [
      to(HIGH_PLANK, 0.45, { hop: 7 }),
      to({ ...HIGH_PLANK, legs: straight(toes(9, 76, { out: 44 })) }, 0.45, { hop: 7 }),
    ],
    keys: [0, 1],
  },
  // Fast feet
  'b-hiit-08': {
    view: 'front',
    ...alternate(
      READY,
      {
        ...READY,
        hip: [-12, 79, -2],
        legs: [footOut(31, { pitch: 22, up: 11 }), footOut(31, { pitch: 22 })],
      },
      0.11,
      0,
    ),
    keys: [1, 3],
  },
  // Broad jumps
  'b-hiit-09': {
    view: 'side',
    beats: [
      to(STAND, 0.45, { pause: 0.2 }),
      to(CROUCH, 0.55, { pause: 0.1 }),
      via({ hip: [38, 90], lean: 30, legs: toes(0, 58), arms: swing(125, 10) }, 0.34),
      via(
        { hip: [66, 104], lean: 20, legs: swing(62, 85, { point: 30 }), arms: swing(135, 15) },
        0.2,
      ),
      via(
        { hip: [JUMP_LENGTH - 20, 80], lean: 24, legs: foot(JUMP_LENGTH), arms: swing(105, 10) },
        0.2,
      ),
      to(shift(SQUAT, JUMP_LENGTH), 0.3, { pause: 0.25 }),
      to(shift(STAND, JUMP_LENGTH), 0.6),
      walkingBack(64, JUMP_LENGTH),
      walkingBack(64, 32),
      walkingBack(0, 32),
    ],
    keys: [1, 3, 5],
    still: 2.3,
  },
  // Side shuffle
  'b-hiit-10': {
    view: 'front',
    beats: bothSides(
      to(
        {
          ...shuffling(74, 10, 56),
          hip: [-20, 56, 50],
          lean: 42,
          tilt: 16,
          bend: 18,
          arms: [swing(42, 0, { spread: 42 }), HANDS_AT_CHEST],
        },
        0.4,
        { pause: 0.12 },
      ),
      via(shuffling(32, 10, 77), 0.36),
      via(shuffling(32, -32, 72), 0.22),
      via(shuffling(-10, -32, 77), 0.22),
    ),
    keys: [0, 2, 4],
    still: 0,
  },
  // Ski hops
  'b-hiit-11': {
    view: 'front',
    ...bound(
      {
        hip: [-14, 73, 24],
        lean: 26,
        tilt: -4,
        bend: 8,
        nod: -20,
        legs: [
          footOut(37, { turnOut: -10, towards: [1, 0, -0.45] }),
          footOut(-22, { turnOut: 10, towards: [1, 0, 0.45] }),
        ],
        arms: swing(8, 95, { spread: 20, twist: 20 }),
      },
      0.5,
      10,
    ),
    keys: [0, 0.5, 1],
    still: 0,
  },
  // Wall sprints
  'b-hiit-12': {
    view: 'side',
    wall: 130,
    ...bound(
      {
        hip: [50, 86],
        lean: 33,
        nod: -12,
        legs: [swing(112, 108), toes(0, 38)],
        arms: palmOnWall(130, 122),
      },
      0.34,
      3,
    ),
    still: 0,
  },
};
