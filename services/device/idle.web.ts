import { delay } from 'es-toolkit/promise/delay';

/** A timer of 0 ms can fire before the pending frame is painted. */
const YIELD_DURATION_MS = 32;

/** Safari lacks `requestIdleCallback`, so this yields to pending input and rendering instead. */
export function waitUntilIdle(): Promise<void> {
  return delay(YIELD_DURATION_MS);
}
