import { useSyncExternalStore } from 'react';

import { getCurrentMinute, subscribeToClock } from '@/services/device/clock';
import type { EpochMillis } from '@/types/primitives';

/** The start of the current minute. Re-renders every minute. */
export function useCurrentMinute(): EpochMillis {
  return useSyncExternalStore(subscribeToClock, getCurrentMinute);
}
