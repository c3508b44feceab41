import * as fc from 'fast-check';

import {
  CAP_MS,
  elapsedMs,
  loggedSeconds,
  notBefore,
  paused,
  resumed,
  startedAt,
} from './stopwatch';

const START = Date.UTC(2026, 2, 10);
const stretches = fc.array(fc.record({ run: fc.nat(2_000_000), pause: fc.nat(9_000_000) }));

test('elapsed time is the time run, to the millisecond, up to the cap', () => {
  fc.assert(
    fc.property(stretches, (all) => {
      let [watch, now, run] = [startedAt(START), START, 0];
      for (const stretch of all) {
        run += stretch.run;
        watch = paused(watch, (now += stretch.run));
        expect(elapsedMs(watch, (now += stretch.pause))).toBe(Math.min(run, CAP_MS));
        watch = resumed(watch, now);
      }
      expect(elapsedMs(watch, now)).toBe(Math.min(run, CAP_MS));
    }),
  );
});

test('however the clock jumps, the reading never goes back and pauses never go negative', () => {
  const change = fc.constantFrom((watch) => watch, paused, resumed);
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.integer({ min: -1e6, max: 1e6 }), change)), (steps) => {
      let [watch, now, shown] = [startedAt(START), START, 0];
      for (const [jump, apply] of steps) {
        const expected = watch.pausedAt === null ? shown + Math.max(0, jump) : shown;
        now += jump;
        watch = apply(notBefore(watch, shown, now), now);
        shown = elapsedMs(watch, now);
        expect(shown).toBe(Math.min(expected, CAP_MS));
        expect(watch.pausedAccumMs).toBeGreaterThanOrEqual(0);
      }
    }),
  );
});

test('a start in the future reads as no time', () => {
  expect(elapsedMs(startedAt(START), START - 5000)).toBe(0);
});

test.each([
  [0, 1],
  [1999, 1],
  [40_999, 40],
  [CAP_MS, 10_800],
])('%i ms is logged as %i s', (elapsed, seconds) => expect(loggedSeconds(elapsed)).toBe(seconds));
