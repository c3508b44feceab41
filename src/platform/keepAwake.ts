import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

import { useIsInForeground } from './foreground';

const TAG = 'timer';

/** Keeps the screen lit while mounted, where the device allows it. */
export function useScreenAwake(): void {
  // A browser drops the lock when the page is hidden, so it is taken again on each return.
  const isInForeground = useIsInForeground();
  useEffect(() => {
    if (!isInForeground) return;
    const taken = activateKeepAwakeAsync(TAG);
    taken.catch(() => undefined);
    return () => void taken.then(() => deactivateKeepAwake(TAG)).catch(() => undefined);
  }, [isInForeground]);
}
