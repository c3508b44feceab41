import { AccessibilityInfo } from 'react-native';

/** Says `message` through the screen reader, after whatever it is saying. */
export function announce(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}
