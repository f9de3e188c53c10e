import { useMemo, useSyncExternalStore } from 'react';

import { useSchool } from '@/hooks/session/useSession';
import { useCurrentMinute } from '@/hooks/useCurrentMinute';
import { getZonedDateTime, type ZonedDateTime } from '@/lib/time/zones';
import { getCurrentMinute, subscribeToClock } from '@/services/device/clock';
import type { EpochMillis, IsoDate } from '@/types/primitives';

let cachedDate: { minute: EpochMillis; timeZone: string; date: IsoDate } | undefined;

/** React reads a snapshot several times a render, so the conversion runs only once a minute. */
function getCurrentDate(timeZone: string): IsoDate {
  const minute = getCurrentMinute();
  if (cachedDate?.minute !== minute || cachedDate.timeZone !== timeZone)
    cachedDate = { minute, timeZone, date: getZonedDateTime(minute, timeZone).date };
  return cachedDate.date;
}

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
  return useSyncExternalStore(subscribeToClock, () => getCurrentDate(timeZone));
}
