import { eq } from 'drizzle-orm';

import type { WorkoutLog } from '@/domain/log';

import type { Sql } from './database';
import { workoutLogs } from './schema';

/** Does nothing if a log with this id is there already. */
export async function insertLog(db: Sql, log: WorkoutLog): Promise<void> {
  await db.insert(workoutLogs).values(log).onConflictDoNothing({ target: workoutLogs.id });
}

export async function readExerciseIdsDoneIn(db: Sql, sessionId: string): Promise<Set<string>> {
  const rows = await db
    .select({ id: workoutLogs.exerciseId })
    .from(workoutLogs)
    .where(eq(workoutLogs.sessionId, sessionId));
  return new Set(rows.flatMap(({ id }) => id ?? []));
}
