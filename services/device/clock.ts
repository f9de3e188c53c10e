import { AppState, type NativeEventSubscription } from 'react-native';

import { MINUTE_MS } from '@/constants/time';
import type { EpochMillis } from '@/types/primitives';

const listeners = new Set<() => void>();
let timeout: ReturnType<typeof setTimeout> | undefined;
let appStateSubscription: NativeEventSubscription | undefined;

function scheduleNextTick(): void {
  clearTimeout(timeout);
  timeout = setTimeout(notifyListeners, MINUTE_MS - (Date.now() % MINUTE_MS));
}

function notifyListeners(): void {
  scheduleNextTick();
  listeners.forEach((listener) => listener());
}

/** Returns the start of the current minute. */
export function getCurrentMinute(): EpochMillis {
  return Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
}

/** Calls `listener` on each minute, and on return to the foreground because timers pause outside it. */
export function subscribeToClock(listener: () => void): () => void {
  if (listeners.size === 0) {
    appStateSubscription = AppState.addEventListener('change', notifyListeners);
    scheduleNextTick();
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    clearTimeout(timeout);
    appStateSubscription?.remove();
  };
}
