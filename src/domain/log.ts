import type { Category } from './category';
import type { LocalDate } from './dates';
import type { Moment } from './zones';

export const MIN_DURATION_SEC = 1;
export const MAX_DURATION_SEC = 10_800;

export interface WorkoutLog extends Moment {
  id: string;
  /** Null for a log that was added by hand or imported. */
  sessionId: string | null;
  exerciseId: string | null;
  exerciseName: string;
  category: Category;
  durationSec: number;
  localDate: LocalDate;
}
