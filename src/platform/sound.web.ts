import { Asset } from 'expo-asset';

import { SOUND_FILES, type Sound } from './soundFiles';

// Web Audio rather than an audio element: it mixes with music on phones' browsers, and sends the
// main thread no events while it plays.

const buffers = new Map<Sound, Promise<AudioBuffer>>();
let output: AudioContext | undefined;
let playing = 0;

async function decode(sound: Sound): Promise<AudioBuffer> {
  const response = await fetch(Asset.fromModule(SOUND_FILES[sound]).uri);
  // An offline context may be made before the user's first gesture.
  return new OfflineAudioContext(1, 1, 44_100).decodeAudioData(await response.arrayBuffer());
}

function bufferFor(sound: Sound): Promise<AudioBuffer> {
  const buffer = buffers.get(sound) ?? decode(sound);
  buffers.set(sound, buffer);
  return buffer;
}

export function prepareSound(sound: Sound): void {
  bufferFor(sound).catch(() => buffers.delete(sound));
}

async function play(sound: Sound): Promise<void> {
  const context = (output ??= new AudioContext());
  const source = new AudioBufferSourceNode(context, { buffer: await bufferFor(sound) });
  source.connect(context.destination);
  source.onended = () => {
    if (--playing === 0) void context.suspend();
  };
  playing++;
  source.start();
  await context.resume();
}

export function playSound(sound: Sound): void {
  // Before any gesture, the browser would hold the sound back and play it late.
  if (navigator.userActivation.hasBeenActive) play(sound).catch(() => buffers.delete(sound));
}
