import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery, type QueryKey } from '@tanstack/react-query';

import type { Work } from '@/data/database';
import { readSettings } from '@/data/settings';
import type { Settings } from '@/domain/settings';

import { useServices } from './services';

/**
 * Reads from the database, and again after every write. A screen that is out of sight waits until
 * it is shown. `key` must hold all that `work` depends on. Undefined until the first result; a
 * changed key keeps the last result until the next, so nothing jumps. Errors go to the boundary.
 */
export function useRead<T>(key: QueryKey, work: Work<T>): T | undefined {
  const { database } = useServices();
  return useQuery<unknown>({
    queryKey: key,
    queryFn: () => database.read(work),
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  }).data as T | undefined;
}

export const useSettings = (): Settings | undefined => useRead(['settings'], readSettings);
