import { msg } from '@lingui/core/macro';
import { useEffect } from 'react';

import { useServices } from '@/hooks/services';
import { useSettings } from '@/hooks/useRead';
import { playHaptic } from '@/platform/haptics';
import { playSound, prepareSound } from '@/platform/sound';

export const CUES = {
  switchSides: { message: msg`Switch sides`, haptic: 'thud', pulsesMs: [0, 220] },
  timeReached: { message: msg`Suggested time reached`, haptic: 'success', pulsesMs: [0, 180, 360] },
} as const;

/** Sounds each cue as the clock passes it, so that nobody has to watch the screen. */
export function useCues(): void {
  const { workout } = useServices();
  const { cuesOn = false, hapticsOn = false } = useSettings() ?? {};
  useEffect(() => {
    if (!cuesOn) return;
    prepareSound('switchSides');
    prepareSound('timeReached');
    const cues = workout.on('cue', ({ cue }) => {
      playSound(cue);
      if (hapticsOn) playHaptic(CUES[cue].haptic, CUES[cue].pulsesMs);
    });
    return () => cues.unsubscribe();
  }, [workout, cuesOn, hapticsOn]);
}
