import type { Sql } from './database';
import { dayTotals, exerciseTotals, sessions, timerState, wheelSlots, workoutLogs } from './schema';

/** Removes every log and session, with the timer and the slots that point to them. */
export async function deleteHistory(db: Sql): Promise<void> {
  // Totals go first, which leaves each log's trigger nothing to rewrite.
  for (const table of [dayTotals, exerciseTotals, workoutLogs, timerState, wheelSlots, sessions]) {
    await db.delete(table);
  }
}
