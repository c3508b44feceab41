import { sql, type SQL } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  uniqueIndex,
  type SQLiteColumn,
} from 'drizzle-orm/sqlite-core';

import { CATEGORIES, type Category } from '@/domain/category';
import {
  MAX_DESCRIPTION_LENGTH,
  MAX_NAME_LENGTH,
  MAX_SUGGESTED_MINUTES,
  MIN_SUGGESTED_MINUTES,
} from '@/domain/exercise';
import { MAX_DURATION_SEC, MIN_DURATION_SEC } from '@/domain/log';
import {
  WEEK_STARTS,
  WEEKLY_GOALS,
  WHEEL_SIZES,
  type WeeklyGoal,
  type WheelSize,
} from '@/domain/settings';

const flag = (name: string) => integer(name, { mode: 'boolean' }).notNull();
const category = () => text('category', { enum: CATEGORIES }).notNull();
/** Milliseconds since the epoch. */
const instant = (name: string) => integer(name);
const onlyRow = () => integer('id').primaryKey().default(1);

const oneOf = (column: SQLiteColumn, values: readonly (string | number)[]): SQL =>
  sql`${column} in ${values}`.inlineParams();
const wholeBetween = (value: SQLiteColumn, min: number, max: number): SQL =>
  sql`${value} between ${min} and ${max} and ${value} = round(${value})`.inlineParams();
const lengthBetween = (column: SQLiteColumn, min: number, max: number): SQL =>
  sql`length(${column}) between ${min} and ${max}`.inlineParams();

export const exercises = sqliteTable(
  'exercises',
  {
    id: text('id').primaryKey(),
    name: text('name').notNull(),
    nameKey: text('name_key').notNull(),
    category: category(),
    description: text('description').notNull(),
    suggestedMinutes: integer('suggested_minutes').notNull(),
    isQuiet: flag('is_quiet'),
    isStanding: flag('is_standing'),
    isEasyOnKnees: flag('is_easy_on_knees'),
    isOneSided: flag('is_one_sided'),
    isBuiltIn: flag('is_built_in'),
    isHidden: flag('is_hidden'),
    createdAt: text('created_at').notNull(),
    updatedAt: text('updated_at').notNull(),
  },
  (table) => [
    // Custom only: a later catalogue may bring a built-in with a name that the user already has.
    uniqueIndex('exercises_custom_name')
      .on(table.category, table.nameKey)
      .where(sql`is_built_in = 0`),
    check('exercise_name', lengthBetween(table.name, 1, MAX_NAME_LENGTH)),
    check('exercise_category', oneOf(table.category, CATEGORIES)),
    check('exercise_description', lengthBetween(table.description, 0, MAX_DESCRIPTION_LENGTH)),
    check(
      'exercise_minutes',
      wholeBetween(table.suggestedMinutes, MIN_SUGGESTED_MINUTES, MAX_SUGGESTED_MINUTES),
    ),
  ],
);

const exerciseId = () =>
  text('exercise_id').references(() => exercises.id, { onDelete: 'set null' });

export const sessions = sqliteTable(
  'sessions',
  {
    id: text('id').primaryKey(),
    startedAt: instant('started_at').notNull(),
    utcOffsetMin: integer('utc_offset_min').notNull(),
    endedAt: instant('ended_at'),
    status: text('status', { enum: ['active', 'ended'] }).notNull(),
  },
  (table) => [
    uniqueIndex('sessions_one_active')
      .on(table.status)
      .where(sql`status = 'active'`),
    check(
      'session_status',
      sql`${table.status} = case when ${table.endedAt} is null then 'active' else 'ended' end`,
    ),
    check('session_order', sql`${table.endedAt} >= ${table.startedAt}`),
  ],
);

export const workoutLogs = sqliteTable(
  'workout_logs',
  {
    id: text('id').primaryKey(),
    sessionId: text('session_id').references(() => sessions.id),
    exerciseId: exerciseId(),
    exerciseName: text('exercise_name').notNull(),
    category: category(),
    startedAt: instant('started_at').notNull(),
    utcOffsetMin: integer('utc_offset_min').notNull(),
    durationSec: integer('duration_sec').notNull(),
    localDate: text('local_date').notNull(),
  },
  (table) => [
    index('logs_by_day').on(table.localDate, table.startedAt),
    index('logs_by_session').on(table.sessionId),
    index('logs_by_exercise').on(table.exerciseId),
    check('log_name', lengthBetween(table.exerciseName, 1, MAX_NAME_LENGTH)),
    check('log_category', oneOf(table.category, CATEGORIES)),
    check('log_duration', wholeBetween(table.durationSec, MIN_DURATION_SEC, MAX_DURATION_SEC)),
    check(
      'log_date',
      sql`${table.localDate} is date(${table.startedAt} / 1000 + ${table.utcOffsetMin} * 60, 'unixepoch')`,
    ),
  ],
);

/** The current wheel alone. Its session is null until the first spin adopts it. */
export const wheelSlots = sqliteTable(
  'wheel_slots',
  {
    position: integer('position').primaryKey(),
    sessionId: text('session_id').references(() => sessions.id),
    exerciseId: exerciseId().unique(),
    // A deleted exercise keeps its slot until the next fill.
    exerciseName: text('exercise_name').notNull(),
    category: category(),
    completed: flag('completed'),
    /** The log that made the mark. Not a foreign key: it outlives a deleted log, for Undo. */
    logId: text('log_id'),
    cycle: integer('cycle').notNull(),
  },
  (table) => [
    check('slot_position', wholeBetween(table.position, 0, Math.max(...WHEEL_SIZES) - 1)),
    check('slot_cycle', sql`${table.cycle} >= 1`),
    check('slot_mark', sql`not ${table.completed} or ${table.logId} is not null`),
  ],
);

export const timerState = sqliteTable(
  'timer_state',
  {
    id: onlyRow(),
    logId: text('log_id').notNull(),
    sessionId: text('session_id')
      .notNull()
      .references(() => sessions.id),
    slotPosition: integer('slot_position').notNull(),
    exerciseId: exerciseId(),
    exerciseName: text('exercise_name').notNull(),
    category: category(),
    description: text('description').notNull(),
    suggestedMinutes: integer('suggested_minutes').notNull(),
    isOneSided: flag('is_one_sided'),
    startedAt: instant('started_at').notNull(),
    pausedAccumMs: integer('paused_accum_ms').notNull(),
    pausedAt: instant('paused_at'),
  },
  (table) => [
    check('timer_only_row', sql`${table.id} = 1`),
    check('timer_pauses', sql`${table.pausedAccumMs} >= 0`),
  ],
);

export const settings = sqliteTable(
  'settings',
  {
    id: onlyRow(),
    wheelSize: integer('wheel_size').$type<WheelSize>().notNull(),
    weekStart: text('week_start', { enum: WEEK_STARTS }).notNull(),
    soundOn: flag('sound_on'),
    hapticsOn: flag('haptics_on'),
    cuesOn: flag('cues_on'),
    weeklyGoal: integer('weekly_goal').$type<WeeklyGoal>().notNull(),
    onlyQuiet: flag('only_quiet'),
    onlyStanding: flag('only_standing'),
    onlyEasyOnKnees: flag('only_easy_on_knees'),
    maxMinutes: integer('max_minutes'),
    onlyCategories: text('only_categories', { mode: 'json' }).$type<Category[]>().notNull(),
    catalogVersion: integer('catalog_version').notNull(),
    lastBackupAt: instant('last_backup_at'),
  },
  (table) => [
    check('settings_only_row', sql`${table.id} = 1`),
    check('settings_wheel_size', oneOf(table.wheelSize, WHEEL_SIZES)),
    check('settings_week_start', oneOf(table.weekStart, WEEK_STARTS)),
    check('settings_weekly_goal', oneOf(table.weeklyGoal, WEEKLY_GOALS)),
    check(
      'settings_max_minutes',
      wholeBetween(table.maxMinutes, MIN_SUGGESTED_MINUTES, MAX_SUGGESTED_MINUTES),
    ),
  ],
);

// Triggers on workout_logs keep the two tables below, so statistics never scan the history.

export const dayTotals = sqliteTable('day_totals', {
  localDate: text('local_date').primaryKey(),
  logCount: integer('log_count').notNull(),
  durationSec: integer('duration_sec').notNull(),
});

export const exerciseTotals = sqliteTable(
  'exercise_totals',
  {
    exerciseName: text('exercise_name').notNull(),
    category: category(),
    logCount: integer('log_count').notNull(),
    durationSec: integer('duration_sec').notNull(),
  },
  (table) => [primaryKey({ columns: [table.exerciseName, table.category] })],
);
