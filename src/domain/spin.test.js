import * as fc from 'fast-check';

import { seededRandom } from '@test/support/world';

import { randomBelow } from './random';
import { planSpin, SPIN_MS, SPIN_TICKS_MS } from './spin';

const slotsFrom = (states) =>
  states.map((state, position) => ({
    position,
    completed: state === 'done',
    isAvailable: state !== 'unavailable',
  }));

/** How far the pointer is from the middle of a segment, in segments. */
function offCentre(rotation, position, slotCount) {
  const turns = -rotation / 360 - position / slotCount;
  return Math.abs(turns - Math.round(turns)) * slotCount;
}

test('the pointer rests in the middle third: every wheel, slot and direction, spin after spin', () => {
  const random = seededRandom(3);
  let rotation = 0;
  for (let count = 2; count <= 12; count++) {
    for (let position = 0; position < count; position++) {
      const slots = slotsFrom(
        Array.from({ length: count }, (_, at) => (at === position ? 'open' : 'done')),
      );
      for (const direction of [1, 1, -1, 1, -1, -1]) {
        const spin = planSpin(slots, rotation, direction, random);
        expect(spin.slot.position).toBe(position);
        expect(offCentre(spin.rotation, position, count)).toBeLessThan(1 / 6);
        rotation = spin.rotation;
      }
    }
  }
});

test('lands on an open slot, several turns away in the direction of the fling', () => {
  const states = fc.array(fc.constantFrom('open', 'done', 'unavailable'), {
    minLength: 2,
    maxLength: 12,
  });
  const from = fc.double({ min: -1e7, max: 1e7, noNaN: true });
  fc.assert(
    fc.property(
      states,
      from,
      fc.constantFrom(1, -1),
      fc.integer(),
      (states, from, direction, seed) => {
        const spin = planSpin(slotsFrom(states), from, direction, seededRandom(seed));
        if (!states.includes('open')) return expect(spin).toBeNull();
        expect(states[spin.slot.position]).toBe('open');
        expect(offCentre(spin.rotation, spin.slot.position, states.length)).toBeLessThan(1 / 6);
        expect((spin.rotation - from) * direction).toBeGreaterThan(3 * 360);
      },
    ),
    { numRuns: 500 },
  );
});

test('the pick is uniform over the open slots in either direction', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 2, max: 11 }),
      fc.constantFrom(1, -1),
      fc.integer(),
      (open, direction, seed) => {
        const slots = slotsFrom([...Array(open).fill('open'), 'done']);
        const random = seededRandom(seed);
        const hits = Array(open).fill(0);
        for (let spin = 0; spin < open * 400; spin++)
          hits[planSpin(slots, 0, direction, random).slot.position]++;
        // Chi-squared with 10 degrees of freedom passes 36 about once in 10,000.
        expect(hits.reduce((sum, count) => sum + (count - 400) ** 2 / 400, 0)).toBeLessThan(36);
      },
    ),
    { numRuns: 20 },
  );
});

test('draws again rather than fold the top of the range onto low results', () => {
  const draws = [2 ** 32 - 1, 2 ** 32 - 4, 2 ** 32 - 5];
  expect(randomBelow(6, () => draws.shift())).toBe(5);
  expect(draws).toEqual([]);
});

test('the clicks slow down and end before the wheel does', () => {
  const gaps = SPIN_TICKS_MS.slice(1).map((time, index) => time - SPIN_TICKS_MS[index]);
  // Rounding to milliseconds can shorten a gap by one.
  gaps.slice(1).forEach((gap, index) => expect(gap).toBeGreaterThanOrEqual(gaps[index] - 1));
  expect(gaps.at(-1)).toBeGreaterThan(10 * gaps[0]);
  expect(SPIN_TICKS_MS.at(-1)).toBeLessThan(SPIN_MS);
});
