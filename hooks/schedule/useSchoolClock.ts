import { useMemo, useSyncExternalStore } from 'react';

import { useSchool } from '@/hooks/session/useSession';
import { useCurrentMinute } from '@/hooks/useCurrentMinute';
import { getZonedDateTime, type ZonedDateTime } from '@/lib/time/zones';
import { getCurrentMinute, subscribeToClock } from '@/services/device/clock';
import type { IsoDate } from '@/types/primitives';

/** The current date and time in `timeZone`. Re-renders every minute. */
export function useZonedClock(timeZone: string): ZonedDateTime {
  const currentMinute = useCurrentMinute();
  return useMemo(() => getZonedDateTime(currentMinute, timeZone), [currentMinute, timeZone]);
}

/** The current date and time in the school's zone. Re-renders every minute. */
export function useSchoolClock(): ZonedDateTime {
  return useZonedClock(useSchool().timeZone);
}

/** The current date in the school's zone. The clock re-renders it only when the date changes. */
export function useSchoolDate(): IsoDate {
  const { timeZone } = useSchool();
  return useSyncExternalStore(
    subscribeToClock,
    () => getZonedDateTime(getCurrentMinute(), timeZone).date,
  );
}
