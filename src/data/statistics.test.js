import * as fc from 'fast-check';

import { dateOf, momentAt } from '@/domain/zones';
import { storage } from '@test/support/storage';
import { logOn, openTestDatabase } from '@test/support/world';

import { deleteLog, insertLog, setLogDuration } from './logs';
import { readDays, readStatistics, readToday } from './statistics';

const DAY = 86_400_000;
const FIRST = Date.UTC(2026, 1, 1) / DAY;
const dayOf = (log) => Date.parse(log.localDate) / DAY;
const dateFor = (day) => new Date(day * DAY).toISOString().slice(0, 10);
const totals = (logs) => ({
  logCount: logs.length,
  durationSec: logs.reduce((sum, log) => sum + log.durationSec, 0),
});

/** Every figure, worked out the slow and obvious way. */
function reference(logs, today, firstWeekday, goal) {
  const days = [...new Set(logs.map(dayOf))];
  const runBack = (from, step, holds) => (holds(from) ? 1 + runBack(from - step, step, holds) : 0);
  const runUpTo = (now, step, holds) => runBack(holds(now) ? now : now - step, step, holds);
  const isActive = (day) => days.includes(day);
  let week = today;
  while (new Date(week * DAY).getUTCDay() !== firstWeekday % 7) week--;
  const activeIn = (start) =>
    days.filter((day) => day >= start && day < start + 7 && day <= today).length;
  const kinds = new Map(
    logs.map(({ exerciseName, category }) => [exerciseName + category, { exerciseName, category }]),
  );
  return {
    ...totals(logs),
    currentStreak: runUpTo(today, 1, isActive),
    longestStreak: Math.max(0, ...days.map((day) => runBack(day, 1, isActive))),
    daysThisWeek: activeIn(week),
    weeksInARow: runUpTo(week, 7, (start) => activeIn(start) >= goal),
    weeks: [7, 6, 5, 4, 3, 2, 1, 0].map((back) => ({
      start: dateFor(week - 7 * back),
      durationSec: totals(logs.filter((log) => Math.floor((dayOf(log) - week) / 7) + back === 0))
        .durationSec,
    })),
    topExercises: [...kinds]
      .map(([key, kind]) => ({
        ...kind,
        ...totals(logs.filter((log) => log.exerciseName + log.category === key)),
      }))
      .sort(
        (a, b) =>
          b.logCount - a.logCount ||
          b.durationSec - a.durationSec ||
          a.exerciseName.localeCompare(b.exerciseName) ||
          a.category.localeCompare(b.category),
      )
      .slice(0, 10),
  };
}

const entries = fc.array(
  fc.record({
    hour: fc.nat(75 * 24),
    timeZone: fc.constantFrom('Europe/Berlin', 'America/Los_Angeles', 'Pacific/Kiritimati'),
    exerciseName: fc.constantFrom('apple', 'Bridge', 'Élan', 'curl', 'Fly', 'Zed'),
    category: fc.constantFrom('core', 'yoga'),
    durationSec: fc.constantFrom(1, 60, 10_800),
    fate: fc.constantFrom('kept', 'kept', 'deleted', 'corrected'),
  }),
  { maxLength: 120, size: 'max' },
);

test('every figure equals the reference, over random histories, zones and week starts', async () => {
  const oneToSeven = fc.integer({ min: 1, max: 7 });
  const holds = async (all, offset, firstWeekday, goal) => {
    storage.reset();
    const database = await openTestDatabase();
    const logs = [];
    await database.write(async (db) => {
      for (const { hour, timeZone, fate, ...fields } of all) {
        const moment = momentAt(FIRST * DAY + hour * 3_600_000, timeZone);
        const log = logOn(dateOf(moment), { ...moment, ...fields });
        await insertLog(db, log);
        if (fate === 'corrected') await setLogDuration(db, log.id, (log.durationSec = 60));
        if (fate === 'deleted') await deleteLog(db, log.id);
        else logs.push(log);
      }
    });
    const today = dateFor(FIRST + offset);
    const expected = reference(logs, FIRST + offset, firstWeekday, goal);
    const on = (date) => totals(logs.filter((log) => log.localDate === date));
    await database.read(async (db) => {
      expect(await readStatistics(db, today, firstWeekday, goal)).toEqual(expected);
      expect(await readToday(db, today)).toEqual({ ...on(today), streak: expected.currentStreak });
      const dates = [...new Set(logs.map((log) => log.localDate))].sort();
      expect(await readDays(db, '2026-01-01', '2026-12-31')).toEqual(
        dates.map((localDate) => ({ localDate, ...on(localDate) })),
      );
    });
  };
  await fc.assert(fc.asyncProperty(entries, fc.nat(85), oneToSeven, oneToSeven, holds), {
    numRuns: 60,
  });
});
