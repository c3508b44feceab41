import type { Weekday } from './dates';
import { NO_FILTERS, type Filters } from './filters';

export const WHEEL_SIZES = [6, 8, 10, 12] as const;
export const WEEK_STARTS = ['locale', 'mon', 'sun'] as const;
export const WEEKLY_GOALS = [1, 2, 3, 4, 5, 6, 7] as const;

export type WheelSize = (typeof WHEEL_SIZES)[number];
export type WeekStart = (typeof WEEK_STARTS)[number];
export type WeeklyGoal = (typeof WEEKLY_GOALS)[number];

/** What the user chooses. */
export interface Preferences extends Filters {
  wheelSize: WheelSize;
  weekStart: WeekStart;
  soundOn: boolean;
  hapticsOn: boolean;
  cuesOn: boolean;
  /** Active days a week. */
  weeklyGoal: WeeklyGoal;
}

export interface Settings extends Preferences {
  catalogVersion: number;
  lastBackupAt: number | null;
}

export const DEFAULT_PREFERENCES: Preferences = {
  wheelSize: 8,
  weekStart: 'locale',
  soundOn: true,
  hapticsOn: true,
  cuesOn: true,
  weeklyGoal: 3,
  ...NO_FILTERS,
};

export const firstWeekdayFor = (weekStart: WeekStart, localeFirstWeekday: Weekday): Weekday =>
  ({ locale: localeFirstWeekday, mon: 1, sun: 7 })[weekStart] as Weekday;
