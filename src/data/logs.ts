import { eq } from 'drizzle-orm';

import type { LocalDate } from '@/domain/dates';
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

export function readLogsOn(db: Sql, date: LocalDate): Promise<WorkoutLog[]> {
  return db
    .select()
    .from(workoutLogs)
    .where(eq(workoutLogs.localDate, date))
    .orderBy(workoutLogs.startedAt);
}

export async function deleteLog(db: Sql, id: string): Promise<void> {
  await db.delete(workoutLogs).where(eq(workoutLogs.id, id));
}

export async function setLogDuration(db: Sql, id: string, durationSec: number): Promise<void> {
  await db.update(workoutLogs).set({ durationSec }).where(eq(workoutLogs.id, id));
}
