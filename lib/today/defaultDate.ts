import type { Calendar } from '@/lib/calendar/calendar';
import { findSemester } from '@/lib/calendar/dateStatus';
import { findNextSchoolDay } from '@/lib/calendar/schoolDays';
import { addWeeks, getWeekday, getWeekStart } from '@/lib/time/dates';
import type { IsoDate } from '@/types/primitives';

/** Null when the next school day is outside the active semester, the only one that Today shows. */
export function findNextActiveSchoolDay(calendar: Calendar, date: IsoDate): IsoDate | null {
  const nextSchoolDay = findNextSchoolDay(calendar, date);
  return nextSchoolDay && findSemester(calendar, nextSchoolDay)?.active ? nextSchoolDay : null;
}

/** Returns `today`, or the next school day on a weekend before a week of the active semester. */
export function getDefaultDate(calendar: Calendar, today: IsoDate): IsoDate {
  if (getWeekday(today) !== null) return today;
  const nextMonday = addWeeks(getWeekStart(today), 1);
  if (!findSemester(calendar, nextMonday)?.active) return today;
  return findNextActiveSchoolDay(calendar, today) ?? today;
}
