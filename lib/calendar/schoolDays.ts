import { countBy } from 'es-toolkit/array/countBy';
import { uniq } from 'es-toolkit/array/uniq';

import {
  addDays,
  getDaysBetween,
  getMonth,
  getWeekStart,
  isDateInRange,
  listDates,
  type DateRange,
  type IsoMonth,
} from '@/lib/time/dates';
import type { IsoDate } from '@/types/primitives';

import type { Calendar } from './calendar';
import { getDateStatus } from './dateStatus';

const DAYS_PER_WEEK = 7;

export interface SchoolDayCounts {
  total: number;
  /** Every month that the range touches, in order, including months without a school day. */
  months: { month: IsoMonth; count: number }[];
}

export interface SemesterProgress {
  /** The number of school days up to and including the date; 0 before the semester. */
  dayNumber: number;
  dayCount: number;
}

export function isSchoolDay(calendar: Calendar, date: IsoDate): boolean {
  return getDateStatus(calendar, date).kind === 'schoolDay';
}

export function listSchoolDays(calendar: Calendar, range: DateRange): IsoDate[] {
  return listDates(range).filter((date) => isSchoolDay(calendar, date));
}

export function countSchoolDays(calendar: Calendar, range: DateRange): SchoolDayCounts {
  const dates = listDates(range);
  const schoolDays = dates.filter((date) => isSchoolDay(calendar, date));
  const countsByMonth = countBy(schoolDays, getMonth);
  return {
    total: schoolDays.length,
    months: uniq(dates.map(getMonth)).map((month) => ({ month, count: countsByMonth[month] ?? 0 })),
  };
}

/** The first school day after `date`, in any semester. */
export function findNextSchoolDay(calendar: Calendar, date: IsoDate): IsoDate | null {
  for (const { startDate, endDate } of calendar.semesters) {
    let candidate = startDate > date ? startDate : addDays(date, 1);
    while (candidate <= endDate) {
      if (isSchoolDay(calendar, candidate)) return candidate;
      candidate = addDays(candidate, 1);
    }
  }
  return null;
}

/** Week 1 is the calendar week of the semester's start date. Null outside the semester. */
export function getSemesterWeekNumber(semester: DateRange, date: IsoDate): number | null {
  if (!isDateInRange(date, semester)) return null;
  return getDaysBetween(getWeekStart(semester.startDate), getWeekStart(date)) / DAYS_PER_WEEK + 1;
}

export function getSemesterProgress(
  calendar: Calendar,
  semester: DateRange,
  date: IsoDate,
): SemesterProgress {
  const schoolDays = listSchoolDays(calendar, semester);
  return {
    dayNumber: schoolDays.filter((schoolDay) => schoolDay <= date).length,
    dayCount: schoolDays.length,
  };
}
