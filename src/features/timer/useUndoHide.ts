import { useLingui } from '@lingui/react/macro';
import { useEffect } from 'react';

import { setExerciseHidden } from '@/data/exercises';
import { useServices } from '@/hooks/services';
import { useWrite } from '@/hooks/useWrite';
import { device } from '@/platform/device';
import { showToast } from '@/ui/toast';

/** Offers Undo after "Skip and hide". The toast outlives the timer's screen. */
export function useUndoHide(): void {
  const { t } = useLingui();
  const { workout } = useServices();
  const write = useWrite();
  useEffect(() => {
    const hidings = workout.on('hidden', ({ timer: { exerciseId, exerciseName } }) => {
      if (!exerciseId) return;
      const undo = () => void write((db) => setExerciseHidden(db, exerciseId, false, device.now()));
      showToast({
        message: t`${exerciseName} is hidden`,
        action: { label: t`Undo`, onPress: undo },
      });
    });
    return () => hidings.unsubscribe();
  }, [workout, write, t]);
}
