import { bound, hold, repeat, straight, toes } from '../figures/notation';
import { HIGH_PLANK, PLANK_HANDS, SQUAT, STAND } from '../figures/poses';
import { LEG } from './body';
import { createMotion } from './motion';
import { distance } from './vector';

const motionOf = (movement) => createMotion({ view: 'side', ...movement });

test('a straight leg stays straight between poses', () => {
  const lowered = { ...HIGH_PLANK, hip: [97, 20], lean: 89, arms: PLANK_HANDS };
  const motion = motionOf(repeat(HIGH_PLANK, lowered));
  const [hip, , ankle] = motion.at(motion.timeOf(0.5)).legs[0].joints;
  expect(distance(hip, ankle)).toBeCloseTo(LEG.upper + LEG.lower, 1);
});

test('straight legs carry the body up when the heels rise', () => {
  const motion = motionOf(repeat(STAND, { ...STAND, legs: straight(toes(0, 50)) }));
  expect(motion.at(motion.timeOf(1)).hips.origin[1]).toBeGreaterThan(STAND.hip[1] + 8);
});

test('a hop lifts the toes off the floor by its height', () => {
  const motion = motionOf(bound({ ...STAND, hip: [0, 80], legs: toes(0, 0) }, 0.5, 10));
  const toeHeight = (beat) => motion.at(motion.timeOf(beat)).legs[0].joints[3][1] - LEG.radii[3];
  expect(toeHeight(0)).toBeCloseTo(0);
  expect(toeHeight(0.5)).toBeCloseTo(10);
});

test('a hold breathes while its feet stay put', () => {
  const motion = motionOf(hold(STAND, SQUAT));
  const out = motion.at(motion.timeOf(1));
  const full = motion.at(motion.timeOf(1) - 1.4);
  expect(full.head.origin[1] - out.head.origin[1]).toBeGreaterThan(1.5);
  expect(distance(full.legs[0].joints[2], out.legs[0].joints[2])).toBeCloseTo(0);
});
