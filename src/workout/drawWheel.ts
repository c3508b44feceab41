import type { Sql } from '@/data/database';
import { readActiveExercises } from '@/data/exercises';
import { readExerciseIdsDoneIn } from '@/data/logs';
import { readActiveSession } from '@/data/sessions';
import { readSettings } from '@/data/settings';
import { readSlotRows, replaceSlots } from '@/data/wheel';
import { fillWheel } from '@/domain/fill';
import { matchesFilters } from '@/domain/filters';
import type { Random } from '@/domain/random';
import { MIN_EXERCISES_TO_SPIN } from '@/domain/wheel';

/**
 * - `shuffle`: new slots; a mark follows its exercise.
 * - `topUp`: the same slots, and more where there is room.
 * - `nextRound`: new slots, no marks, the next cycle.
 * - `fresh`: new slots, no marks, the first cycle.
 */
export type Draw = 'shuffle' | 'topUp' | 'nextRound' | 'fresh';

export async function drawWheel(db: Sql, draw: Draw, random: Random): Promise<void> {
  const settings = await readSettings(db);
  const active = await readActiveExercises(db);
  const matching = active.filter((exercise) => matchesFilters(settings, exercise));
  // There is no wheel to show, so the old one and its marks wait for the filters to be cleared.
  if (draw === 'shuffle' && matching.length < MIN_EXERCISES_TO_SPIN) return;

  const session = await readActiveSession(db);
  const previous = await readSlotRows(db);
  const onWheel = new Set(previous.flatMap((slot) => slot.exerciseId ?? []));
  const kept = draw === 'topUp' ? previous : [];
  const drawn = fillWheel(
    {
      candidates: draw === 'topUp' ? matching.filter(({ id }) => !onWheel.has(id)) : matching,
      size: Math.min(settings.wheelSize, matching.length) - kept.length,
      doneThisSession: session ? await readExerciseIdsDoneIn(db, session.id) : new Set(),
      onWheel,
    },
    random,
  );

  const lastCycle = previous[0]?.cycle ?? 1;
  const cycle = { shuffle: lastCycle, topUp: lastCycle, nextRound: lastCycle + 1, fresh: 1 }[draw];
  const marks = draw === 'shuffle' ? previous : [];
  const added = drawn.map((exercise, index) => {
    const mark = marks.find((slot) => slot.exerciseId === exercise.id);
    return {
      position: kept.length + index,
      sessionId: session?.id ?? null,
      exerciseId: exercise.id,
      exerciseName: exercise.name,
      category: exercise.category,
      completed: mark?.completed ?? false,
      logId: mark?.logId ?? null,
      cycle,
    };
  });
  await replaceSlots(db, [...kept, ...added]);
}
