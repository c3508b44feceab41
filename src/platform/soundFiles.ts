import fanfare from '../../assets/sounds/fanfare.wav';
import spin from '../../assets/sounds/spin.wav';
import switchSides from '../../assets/sounds/switch-sides.wav';
import timeReached from '../../assets/sounds/time-reached.wav';

/** Made by scripts/sounds.ts. */
export const SOUND_FILES = { spin, fanfare, switchSides, timeReached };

export type Sound = keyof typeof SOUND_FILES;
