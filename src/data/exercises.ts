import { and, count, eq } from 'drizzle-orm';

import type { Exercise, ExerciseDetails } from '@/domain/exercise';
import type { Filterable } from '@/domain/filters';
import { nameKey } from '@/domain/text';

import type { Sql } from './database';
import { exercises } from './schema';

export const filterableColumns = {
  category: exercises.category,
  suggestedMinutes: exercises.suggestedMinutes,
  isQuiet: exercises.isQuiet,
  isStanding: exercises.isStanding,
  isEasyOnKnees: exercises.isEasyOnKnees,
};

export const detailColumns = {
  ...filterableColumns,
  name: exercises.name,
  description: exercises.description,
  isOneSided: exercises.isOneSided,
};

const isActive = eq(exercises.isHidden, false);

export function newExerciseRow(id: string, details: ExerciseDetails, now: number) {
  const createdAt = new Date(now).toISOString();
  return {
    ...details,
    id,
    nameKey: nameKey(details.name),
    isBuiltIn: false,
    isHidden: false,
    createdAt,
    updatedAt: createdAt,
  };
}

export async function readExercise(db: Sql, id: string): Promise<Exercise | null> {
  const [exercise] = await db.select().from(exercises).where(eq(exercises.id, id));
  return exercise ?? null;
}

export function readActiveExercises(db: Sql) {
  return db
    .select({
      id: exercises.id,
      name: exercises.name,
      isBuiltIn: exercises.isBuiltIn,
      ...filterableColumns,
    })
    .from(exercises)
    .where(isActive);
}

/** Active exercises, counted by everything that a filter can ask about. */
export function countActiveByKind(db: Sql): Promise<(Filterable & { count: number })[]> {
  return db
    .select({ ...filterableColumns, count: count() })
    .from(exercises)
    .where(isActive)
    .groupBy(...Object.values(filterableColumns));
}

export async function setExerciseHidden(
  db: Sql,
  id: string,
  isHidden: boolean,
  now: number,
): Promise<void> {
  await db
    .update(exercises)
    .set({ isHidden, updatedAt: new Date(now).toISOString() })
    .where(eq(exercises.id, id));
}

/** Returns how many had been hidden. */
export async function restoreBuiltIns(db: Sql, now: number): Promise<number> {
  const restored = await db
    .update(exercises)
    .set({ isHidden: false, updatedAt: new Date(now).toISOString() })
    .where(and(eq(exercises.isBuiltIn, true), eq(exercises.isHidden, true)))
    .returning({ id: exercises.id });
  return restored.length;
}
