import { useCallback } from 'react';

import { setExerciseHidden } from '@/data/exercises';
import { useWrite } from '@/hooks/useWrite';
import { device } from '@/platform/device';

export function useSetHidden() {
  const write = useWrite();
  return useCallback(
    (id: string, isHidden: boolean) =>
      void write((db) => setExerciseHidden(db, id, isHidden, device.now())),
    [write],
  );
}
