import { WEEKDAYS } from '@/constants/enums';
import type { Calendar } from '@/lib/calendar/calendar';
import { findSemester } from '@/lib/calendar/dateStatus';
import { getSemesterWeekNumber } from '@/lib/calendar/schoolDays';
import { formatDateRange } from '@/lib/format/dates';
import type { UserDayStatus } from '@/lib/schedule/userDay';
import { addDays, getWeekStart } from '@/lib/time/dates';
import { translate } from '@/locales/translate';
import type { IsoDate } from '@/types/primitives';

import type { PlannerEntry } from './planner';

/** Monday to Friday of the week of `date`. */
export function formatWeekRange(date: IsoDate): string {
  const startDate = getWeekStart(date);
  return formatDateRange({ startDate, endDate: addDays(startDate, WEEKDAYS.length - 1) });
}

/** "This week", or the semester's week number. Null for another week outside all semesters. */
export function formatWeekName(calendar: Calendar, date: IsoDate, today: IsoDate): string | null {
  if (getWeekStart(date) === getWeekStart(today)) return translate('plans.week.current');
  const semester = findSemester(calendar, date);
  const number = semester && getSemesterWeekNumber(semester, date);
  return number ? translate('plans.week.number', { number }) : null;
}

/** Example: "14 of 24 planned". */
export function formatPlannedCount(entries: readonly PlannerEntry[]): string {
  if (entries.length === 0) return translate('plans.planner.noLessons');
  return translate('plans.week.plannedCount', {
    plannedCount: entries.filter(({ plan }) => plan !== null).length,
    lessonCount: entries.length,
  });
}

/** Null for a school day. */
export function formatNoSchoolReason(status: UserDayStatus): string | null {
  if (status.kind === 'schoolDay') return null;
  if (status.kind === 'dayOff') return translate('plans.planner.dayOff', { name: status.name });
  return translate('plans.planner.noSchool');
}
