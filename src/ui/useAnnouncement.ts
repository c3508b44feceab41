import { useEffect } from 'react';
import { Platform } from 'react-native';

import { announce } from './announce';

/**
 * Reads out text that has just appeared with the `alert` role. Browsers do that for the role by
 * themselves; phones have to be told.
 */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message && Platform.OS !== 'web') announce(message);
  }, [message]);
}
