import { MAX_DURATION_SEC, MIN_DURATION_SEC } from './log';

/** Timestamps rather than a counter, so that time passes while the app is asleep or dead. */
export interface Stopwatch {
  startedAt: number;
  pausedAccumMs: number;
  pausedAt: number | null;
}

export const CAP_MS = MAX_DURATION_SEC * 1000;
export const SHORT_ENTRY_MS = 5000;

export const startedAt = (now: number): Stopwatch => ({
  startedAt: now,
  pausedAccumMs: 0,
  pausedAt: null,
});

const unclampedMs = (watch: Stopwatch, now: number): number =>
  (watch.pausedAt ?? now) - watch.startedAt - watch.pausedAccumMs;

export const elapsedMs = (watch: Stopwatch, now: number): number =>
  Math.min(CAP_MS, Math.max(0, unclampedMs(watch, now)));

export const loggedSeconds = (elapsed: number): number =>
  Math.max(MIN_DURATION_SEC, Math.floor(elapsed / 1000));

export const paused = <T extends Stopwatch>(watch: T, now: number): T =>
  watch.pausedAt === null ? { ...watch, pausedAt: now } : watch;

export function resumed<T extends Stopwatch>(watch: T, now: number): T {
  if (watch.pausedAt === null) return watch;
  const pause = now - watch.pausedAt;
  // A negative pause means that the clock was set back, so the start moves with it.
  return pause >= 0
    ? { ...watch, pausedAt: null, pausedAccumMs: watch.pausedAccumMs + pause }
    : { ...watch, pausedAt: null, startedAt: watch.startedAt + pause };
}

/** When the clock has been set back, moves the start so that counting goes on from `shownMs`. */
export function notBefore<T extends Stopwatch>(watch: T, shownMs: number, now: number): T {
  const lost = shownMs - unclampedMs(watch, now);
  return lost > 0 ? { ...watch, startedAt: watch.startedAt - lost } : watch;
}
