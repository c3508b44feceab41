import { useSyncExternalStore } from 'react';

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

const SHOWN_MS = 5000;
/** Long enough to reach the button by keyboard or screen reader. */
const SHOWN_WITH_ACTION_MS = 12_000;

const listeners = new Set<() => void>();
let current: Toast | null = null;
let expiry: ReturnType<typeof setTimeout> | undefined;

function setToast(toast: Toast | null): void {
  clearTimeout(expiry);
  current = toast;
  listeners.forEach((listener) => listener());
}

export const dismissToast = (): void => setToast(null);

export function showToast(toast: Toast): void {
  setToast(toast);
  expiry = setTimeout(dismissToast, toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const useToast = (): Toast | null => useSyncExternalStore(subscribe, () => current);
