import type { NavigatorScreenParams } from '@react-navigation/native';

import type { LocalDate } from '@/domain/dates';

export type TabRoutes = {
  Wheel: undefined;
  Exercises: undefined;
  Statistics: undefined;
  Settings: undefined;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Timer: undefined;
  /** Without an id, the form for a new exercise. */
  Exercise: { id?: string } | undefined;
  Day: { date: LocalDate };
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation is typed
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges declarations
    interface RootParamList extends RootRoutes {}
  }
}
