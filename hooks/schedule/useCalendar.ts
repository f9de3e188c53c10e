import { useStore } from 'zustand';

import type { Calendar } from '@/lib/calendar/calendar';
import { selectCalendar } from '@/services/scheduleSelectors';
import { syncStore } from '@/services/sync/syncStore';

/** Unlike `useSchedule`, it does not re-render when slots or rosters change. */
export function useCalendar(): Calendar {
  return useStore(syncStore, selectCalendar);
}
