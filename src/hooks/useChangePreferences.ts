import type { Preferences } from '@/domain/settings';
import { device } from '@/platform/device';
import { changePreferences } from '@/workout/wheelActions';

import { useWrite } from './useWrite';

export function useChangePreferences() {
  const write = useWrite();
  return (changes: Partial<Preferences>) => write((db) => changePreferences(db, device, changes));
}
