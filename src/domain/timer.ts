import type { Category } from './category';
import { MINUTE_MS } from './dates';
import type { Stopwatch } from './stopwatch';

/** The open timer. It keeps its own copy of the exercise, so no edit can change what it logs. */
export interface Timer extends Stopwatch {
  /** The id that its log will have, so that saving twice cannot log twice. */
  logId: string;
  sessionId: string;
  slotPosition: number;
  exerciseId: string | null;
  exerciseName: string;
  category: Category;
  description: string;
  suggestedMinutes: number;
  isOneSided: boolean;
}

export type Cue = 'switchSides' | 'timeReached';

/** The latest cue that is due by `elapsedMs`. A cue sounds when this changes. */
export function cueAt(
  timer: Pick<Timer, 'suggestedMinutes' | 'isOneSided'>,
  elapsedMs: number,
): Cue | null {
  const suggestedMs = timer.suggestedMinutes * MINUTE_MS;
  if (elapsedMs >= suggestedMs) return 'timeReached';
  return timer.isOneSided && elapsedMs >= suggestedMs / 2 ? 'switchSides' : null;
}
