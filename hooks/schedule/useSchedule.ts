import { useStore } from 'zustand';

import type { Schedule } from '@/lib/schedule/types';
import { selectSchedule } from '@/services/scheduleSelectors';
import { syncStore } from '@/services/sync/syncStore';

/** All components share one index, and with it the cached look-ups. */
export function useSchedule(): Schedule {
  return useStore(syncStore, selectSchedule);
}
