import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';

import { useIsSchoolLoaded, useScopes } from '@/hooks/data/useScopes';
import { useCalendar } from '@/hooks/schedule/useCalendar';
import { findSemester } from '@/lib/calendar/dateStatus';
import type { IsoDate } from '@/types/primitives';

import { usePlansLoadStatus } from './usePlansLoadStatus';

/** Requests the slots for `dates`. True until they and the user's plans are downloaded. */
export function useIsPlanningDataLoading(dates: readonly IsoDate[]): boolean {
  const calendar = useCalendar();
  const semesterIds = uniq(compact(dates.map((date) => findSemester(calendar, date)?.id)));
  const slotsStatus = useScopes(
    semesterIds.map((semesterId) => ({ collection: 'slots', semesterId })),
  );
  const plansStatus = usePlansLoadStatus();
  const isSchoolLoaded = useIsSchoolLoaded();
  return !isSchoolLoaded || slotsStatus === 'loading' || plansStatus === 'loading';
}
