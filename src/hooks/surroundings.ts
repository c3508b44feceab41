import { useSyncExternalStore } from 'react';

import { MINUTE_MS, type LocalDate } from '@/domain/dates';
import { dateAt } from '@/domain/zones';
import { device } from '@/platform/device';
import { onAppStateChange } from '@/platform/foreground';
import { readLocale, type DeviceLocale } from '@/platform/locale';

/** The date, zone and locale: what can change under a screen without any write. */
interface Surroundings extends DeviceLocale {
  today: LocalDate;
  timeZone: string;
}

const listeners = new Set<() => void>();
let current: Surroundings | undefined;

function read(): Surroundings {
  const timeZone = device.timeZone();
  return { today: dateAt(device.now(), timeZone), timeZone, ...readLocale() };
}

export const getSurroundings = (): Surroundings => (current ??= read());

export function checkSurroundings(): void {
  const latest = read();
  if (JSON.stringify(latest) === JSON.stringify(current)) return;
  current = latest;
  listeners.forEach((listener) => listener());
}

/** Checks on each return to the app, and on the minute: no event tells of midnight. */
export function watchSurroundings(): () => void {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  const check = () => {
    checkSurroundings();
    clearTimeout(timeout);
    timeout = setTimeout(check, MINUTE_MS - (device.now() % MINUTE_MS));
  };
  check();
  const stopListening = onAppStateChange(check);
  return () => {
    stopListening();
    clearTimeout(timeout);
    current = undefined;
  };
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const useSurroundings = (): Surroundings => useSyncExternalStore(subscribe, getSurroundings);
