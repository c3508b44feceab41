import type { Figure, Pose } from '../rig/pose';
import {
  foot,
  footOut,
  hand,
  hold,
  holding,
  repeat,
  resting,
  spread,
  straight,
  swing,
  toes,
} from './notation';
import {
  ALL_FOURS,
  ARMS_DOWN,
  ARMS_OVERHEAD,
  DOWNWARD_DOG,
  FACE_DOWN,
  KNEELING_LEG,
  LEGS_FLAT,
  ON_BACK,
  PLANK_HANDS,
  STAND,
  standWide,
} from './poses';

const FAR_HANDS = hand(56);
const T_ARMS = spread(90);
/** Feet wide, with the right one turned out. */
const turnedOut = (out: number) =>
  [
    footOut(out, { turnOut: 88, towards: [0.1, 0.4, 1] }),
    straight(footOut(out, { turnOut: 20 })),
  ] as const;
const WARRIOR_STANCE: Pose = { ...standWide(56), legs: turnedOut(56) };
const TRIANGLE_STANCE: Pose = {
  ...standWide(44),
  legs: [straight(turnedOut(44)[0]), turnedOut(44)[1]],
  arms: T_ARMS,
};
const STRIDE = [foot(0), straight(foot(-104, { turnOut: 60, out: 12 }))] as const;
const KNEELING: Pose = { hip: [0, 50], legs: KNEELING_LEG, arms: ARMS_DOWN };
const HANDS_ON_LOWER_BACK = holding('hips', [-13, 12, 8], [-1, 0, 0.3]);
const SITTING: Pose = { hip: [0, 11], legs: LEGS_FLAT, arms: swing(14, 42) };

export const YOGA: Record<string, Figure> = {
  // Downward dog
  'b-yoga-01': {
    view: 'side',
    ...hold(
      { hip: [66, 48], lean: 86, legs: resting(toes(0, 80)), arms: straight(PLANK_HANDS) },
      DOWNWARD_DOG,
    ),
  },
  // Child's pose
  'b-yoga-02': {
    view: 'side',
    ...hold(
      { ...ALL_FOURS, arms: straight(FAR_HANDS) },
      { hip: [-38, 27], lean: 70, curl: 52, nod: 4, legs: KNEELING_LEG, arms: FAR_HANDS },
    ),
  },
  // Cat-cow
  'b-yoga-03': {
    view: 'side',
    ...repeat(
      { ...ALL_FOURS, lean: 110, curl: -56, nod: -16 },
      { ...ALL_FOURS, lean: 48, curl: 68, nod: 28 },
      2.4,
      0.8,
    ),
  },
  // Cobra pose
  'b-yoga-04': {
    view: 'side',
    ...hold(FACE_DOWN, { ...FACE_DOWN, lean: 74, curl: -54, nod: -10 }),
  },
  // Warrior II
  'b-yoga-05': {
    view: 'front',
    ...hold(
      WARRIOR_STANCE,
      { ...WARRIOR_STANCE, arms: T_ARMS },
      { ...WARRIOR_STANCE, hip: [0, 59, 11], look: 82, arms: T_ARMS },
    ),
  },
  // Chair pose
  'b-yoga-06': {
    view: 'side',
    ...hold(STAND, {
      hip: [-22, 63],
      lean: 34,
      curl: -14,
      nod: -8,
      legs: foot(0),
      arms: swing(154),
    }),
  },
  // Triangle pose
  'b-yoga-07': {
    view: 'front',
    ...hold(TRIANGLE_STANCE, {
      ...TRIANGLE_STANCE,
      hip: [0, 80, -8],
      tilt: 38,
      bend: 38,
      arms: [spread(80), spread(104)],
    }),
  },
  // Warrior I
  'b-yoga-08': {
    view: 'side',
    ...hold(
      STAND,
      { hip: [-48, 70], lean: 6, legs: STRIDE, arms: swing(20, 10) },
      { hip: [-40, 61], lean: 10, curl: -14, nod: -6, legs: STRIDE, arms: swing(156) },
    ),
  },
  // Boat pose
  'b-yoga-09': {
    view: 'side',
    ...hold(
      { hip: [0, 11], lean: -8, legs: foot(58), arms: swing(42, 22) },
      { hip: [0, 11], lean: -36, nod: 22, legs: swing(100, 46, { point: 50 }), arms: swing(52) },
    ),
  },
  // Camel pose
  'b-yoga-10': {
    view: 'side',
    ...hold(
      KNEELING,
      { ...KNEELING, arms: HANDS_ON_LOWER_BACK },
      { ...KNEELING, hip: [6, 50], lean: -6, curl: -48, nod: 8, arms: HANDS_ON_LOWER_BACK },
    ),
  },
  // Seated forward bend
  'b-yoga-11': {
    view: 'side',
    ...hold(
      SITTING,
      { ...SITTING, arms: ARMS_OVERHEAD },
      { ...SITTING, lean: 26, curl: 34, nod: 0, arms: swing(116, 6) },
    ),
  },
  // Legs up the wall
  'b-yoga-12': {
    view: 'side',
    wall: 24,
    ...hold(
      { ...ON_BACK, legs: foot(19, { up: 52, pitch: -96 }) },
      { ...ON_BACK, legs: foot(19, { up: 88.8, pitch: -160 }) },
    ),
  },
};
