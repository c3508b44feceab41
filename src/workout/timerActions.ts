import type { Sql } from '@/data/database';
import { readExercise, setExerciseHidden } from '@/data/exercises';
import { insertLog } from '@/data/logs';
import { deleteTimer, insertTimer } from '@/data/timer';
import { markSlot, readWheel } from '@/data/wheel';
import type { Environment } from '@/domain/environment';
import { elapsedMs, loggedSeconds, startedAt } from '@/domain/stopwatch';
import type { Timer } from '@/domain/timer';
import { openSlots, type Slot } from '@/domain/wheel';
import { dateOf, momentAt } from '@/domain/zones';

import { refreshWheel, settleSlots, type Settled } from './wheelActions';

/** Null if the user, while away from the wheel, hid the result, redrew the wheel or reset. */
export async function startTimer(db: Sql, env: Environment, result: Slot): Promise<Timer | null> {
  const { slots, session } = await readWheel(db);
  const slot = openSlots(slots).find(
    ({ position, exerciseId }) => position === result.position && exerciseId === result.exerciseId,
  );
  const exercise = slot?.exerciseId ? await readExercise(db, slot.exerciseId) : null;
  if (!session || !exercise) return null;
  const timer: Timer = {
    logId: env.newId(),
    sessionId: session.id,
    slotPosition: result.position,
    exerciseId: exercise.id,
    exerciseName: exercise.name,
    category: exercise.category,
    description: exercise.description,
    suggestedMinutes: exercise.suggestedMinutes,
    isOneSided: exercise.isOneSided,
    ...startedAt(env.now()),
  };
  await insertTimer(db, timer);
  return timer;
}

/** Logs, marks, closes the timer and starts the next round if this one is over. */
export async function finishTimer(db: Sql, env: Environment, timer: Timer): Promise<Settled> {
  const moment = momentAt(timer.startedAt, env.timeZone());
  await insertLog(db, {
    id: timer.logId,
    sessionId: timer.sessionId,
    exerciseId: timer.exerciseId,
    exerciseName: timer.exerciseName,
    category: timer.category,
    ...moment,
    durationSec: loggedSeconds(elapsedMs(timer, env.now())),
    localDate: dateOf(moment),
  });
  if (timer.exerciseId) await markSlot(db, timer.exerciseId, timer.logId);
  await deleteTimer(db);
  return settleSlots(db, env, await readWheel(db));
}

export async function skipTimer(
  db: Sql,
  env: Environment,
  timer: Timer,
  hide: boolean,
): Promise<Settled> {
  await deleteTimer(db);
  if (hide && timer.exerciseId) await setExerciseHidden(db, timer.exerciseId, true, env.now());
  return refreshWheel(db, env);
}
