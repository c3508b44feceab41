import type { Sql } from '@/data/database';
import { readExercise } from '@/data/exercises';
import { deleteLog, insertLog } from '@/data/logs';
import { setMarkOfLog } from '@/data/wheel';
import type { WorkoutLog } from '@/domain/log';

export async function removeLog(db: Sql, log: WorkoutLog): Promise<void> {
  await deleteLog(db, log.id);
  await setMarkOfLog(db, log.id, false);
}

/** Undoes `removeLog`, even if the exercise has been deleted since. */
export async function restoreLog(db: Sql, log: WorkoutLog): Promise<void> {
  const exercise = log.exerciseId === null ? null : await readExercise(db, log.exerciseId);
  await insertLog(db, { ...log, exerciseId: exercise?.id ?? null });
  await setMarkOfLog(db, log.id, true);
}
