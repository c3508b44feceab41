import { getLocales } from 'expo-localization';

import type { Weekday } from '@/domain/dates';

import { readCalendarHabits } from './calendarHabits';

export interface DeviceLocale {
  languageTag: string;
  regionCode: string | null;
  firstWeekday: Weekday;
  uses24HourClock: boolean;
}

export function readLocale(): DeviceLocale {
  const { languageTag, regionCode } = getLocales()[0];
  return {
    languageTag,
    regionCode,
    ...readCalendarHabits(languageTag),
  };
}
