import type { Haptic } from './haptics';

const PULSE_MS: Record<Haptic, number> = { tick: 6, thud: 40, success: 80 };

/** One pattern for the whole run, so that no script runs between the pulses. */
export function playHaptic(haptic: Haptic, timesMs: readonly number[] = [0]): () => void {
  if (!('vibrate' in navigator) || !navigator.userActivation.hasBeenActive) return () => undefined;
  const pulse = PULSE_MS[haptic];
  const gapsAndPulses = timesMs.flatMap((time, index) => [
    Math.max(0, time - (timesMs[index - 1] ?? -pulse) - pulse),
    pulse,
  ]);
  navigator.vibrate([0, ...gapsAndPulses]);
  return () => navigator.vibrate(0);
}
