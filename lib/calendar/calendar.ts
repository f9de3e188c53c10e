import { sortBy } from 'es-toolkit/array/sortBy';
import { memoize } from 'es-toolkit/function/memoize';

import type { BellSchedule, CalendarDay, PeriodTime, Semester } from '@/types/calendar';
import type { SchoolData } from '@/types/collections';

export const CALENDAR_COLLECTIONS = [
  'semesters',
  'periodTimes',
  'bellSchedules',
  'calendarDays',
] as const;

export type CalendarData = SchoolData<(typeof CALENDAR_COLLECTIONS)[number]>;

export interface SemesterSettings {
  /** The regular periods, ordered by number: the rows of the semester's grids. */
  periods: PeriodTime[];
  bellSchedules: BellSchedule[];
  /** Excludes the dates of deleted bell schedules. */
  calendarDays: CalendarDay[];
}

export interface Calendar {
  /** Ordered by start date. */
  semesters: Semester[];
  activeSemester: Semester | null;
  getSemesterSettings: (semesterId: string) => SemesterSettings;
}

function selectSemesterSettings(data: CalendarData, semesterId: string): SemesterSettings {
  function isInSemester(document: { semesterId: string }): boolean {
    return document.semesterId === semesterId;
  }

  const bellSchedules = data.bellSchedules.filter(isInSemester);
  // A schedule's dates have their own versions, so they cannot be deleted atomically with it.
  const calendarDays = data.calendarDays
    .filter(isInSemester)
    .filter(
      ({ bellScheduleId }) =>
        bellScheduleId === null || bellSchedules.some(({ id }) => id === bellScheduleId),
    );
  return {
    periods: sortBy(data.periodTimes.filter(isInSemester), ['number']),
    bellSchedules: sortBy(bellSchedules, ['name', 'id']),
    // Two administrators can save overlapping ranges offline. A fixed order makes devices agree.
    calendarDays: sortBy(calendarDays, ['startDate', 'id']),
  };
}

export function createCalendar(data: CalendarData): Calendar {
  return {
    semesters: sortBy(data.semesters, ['startDate', 'id']),
    activeSemester: data.semesters.find((semester) => semester.active) ?? null,
    getSemesterSettings: memoize((semesterId: string) => selectSemesterSettings(data, semesterId)),
  };
}
