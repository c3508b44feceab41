import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';

import { SOUND_FILES, type Sound } from './soundFiles';

const players = new Map<Sound, AudioPlayer>();
let mixing: Promise<void> | undefined;

async function playerFor(sound: Sound): Promise<AudioPlayer> {
  // Without this mode, the first sound stops the user's music.
  await (mixing ??= setAudioModeAsync({ interruptionMode: 'mixWithOthers' }));
  const player = players.get(sound) ?? createAudioPlayer(SOUND_FILES[sound]);
  players.set(sound, player);
  return player;
}

/** Loads a sound ahead of time, so that it starts with what it accompanies. */
export function prepareSound(sound: Sound): void {
  playerFor(sound).catch(() => undefined);
}

export function playSound(sound: Sound): void {
  playerFor(sound)
    .then(async (player) => {
      await player.seekTo(0);
      player.play();
    })
    .catch(() => undefined);
}
