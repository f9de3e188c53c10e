import { useMemo } from 'react';

import { findSemester } from '@/lib/calendar/dateStatus';
import { listRangeOptions, type RangeOption } from '@/lib/goals/chart/ranges';
import type { DateRange } from '@/lib/time/dates';
import type { Semester } from '@/types/calendar';

import { useCalendar } from '../schedule/useCalendar';
import { useSchoolDate } from '../schedule/useSchoolClock';

/** The semester that contains today, or else the active one. */
export function useCurrentSemester(): Semester | null {
  const calendar = useCalendar();
  return findSemester(calendar, useSchoolDate()) ?? calendar.activeSemester;
}

/** The last four weeks, the current semester, and `fullRange`. */
export function useRangeOptions(fullRange: DateRange): RangeOption[] {
  const today = useSchoolDate();
  const semester = useCurrentSemester();
  return useMemo(() => listRangeOptions(today, semester, fullRange), [today, semester, fullRange]);
}
