import { sortBy } from 'es-toolkit/array/sortBy';

import type { BellSchedule, PeriodSpan } from '@/types/calendar';
import type { IsoDate, Weekday } from '@/types/primitives';

import type { Calendar } from './calendar';
import { getDateStatus, type NoLessonsStatus, type SchoolDayStatus } from './dateStatus';

/** Everything besides the grade that selects a school day's bells. */
export interface DayPattern {
  semesterId: string;
  weekday: Weekday;
  /** Empty for a weekday of the typical week. */
  assignedScheduleIds: readonly string[];
}

export interface BellPeriod extends PeriodSpan {
  label: string;
}

export interface Bells {
  /** Null for the regular periods. */
  bellSchedule: BellSchedule | null;
  /** The periods that are held, ordered by start time. */
  periods: BellPeriod[];
}

export type DateBells = (SchoolDayStatus & Bells) | NoLessonsStatus;

export function getDayPattern({
  semester,
  weekday,
  assignedScheduleIds,
}: SchoolDayStatus): DayPattern {
  return { semesterId: semester.id, weekday, assignedScheduleIds };
}

/** A weekday of the typical week, which has no date assignments. */
export function getWeekdayPattern(semesterId: string, weekday: Weekday): DayPattern {
  return { semesterId, weekday, assignedScheduleIds: [] };
}

function findScheduleForGrade(
  candidates: BellSchedule[],
  grade: number | null,
): BellSchedule | undefined {
  return (
    candidates.find(({ grades }) => grade !== null && grades.includes(grade)) ??
    candidates.find(({ grades }) => grades.length === 0)
  );
}

function selectBellSchedule(
  bellSchedules: BellSchedule[],
  pattern: DayPattern,
  grade: number | null,
): BellSchedule | null {
  const dateSchedules = bellSchedules.filter(({ id }) => pattern.assignedScheduleIds.includes(id));
  const weekdaySchedules = bellSchedules.filter(({ weekdays }) =>
    weekdays.includes(pattern.weekday),
  );
  const everydaySchedules = bellSchedules.filter(({ everyday }) => everyday);
  return (
    findScheduleForGrade(dateSchedules, grade) ??
    findScheduleForGrade(weekdaySchedules, grade) ??
    findScheduleForGrade(everydaySchedules, grade) ??
    null
  );
}

/** A period is held only when both `regularPeriods` and a schedule's `spans` contain it. */
export function listHeldPeriods(
  regularPeriods: readonly BellPeriod[],
  spans: readonly PeriodSpan[],
): BellPeriod[] {
  return regularPeriods.flatMap(({ number, label }) => {
    const span = spans.find((candidate) => candidate.number === number);
    return span ? [{ number, label, start: span.start, end: span.end }] : [];
  });
}

/** A null `grade` matches only the schedules for all grades. */
export function getPatternBells(
  calendar: Calendar,
  pattern: DayPattern,
  grade: number | null,
): Bells {
  const settings = calendar.getSemesterSettings(pattern.semesterId);
  const bellSchedule = selectBellSchedule(settings.bellSchedules, pattern, grade);
  const periods = listHeldPeriods(settings.periods, bellSchedule?.periods ?? settings.periods);
  return { bellSchedule, periods: sortBy(periods, ['start']) };
}

/** The bells of a weekday in the semester's typical week. */
export function getWeekdayBells(
  calendar: Calendar,
  semesterId: string,
  weekday: Weekday,
  grade: number | null,
): Bells {
  return getPatternBells(calendar, getWeekdayPattern(semesterId, weekday), grade);
}

/** The bells of `date` for `grade`, or the reason why the date has no lessons. */
export function getBells(calendar: Calendar, date: IsoDate, grade: number | null): DateBells {
  const status = getDateStatus(calendar, date);
  if (status.kind !== 'schoolDay') return status;
  return { ...status, ...getPatternBells(calendar, getDayPattern(status), grade) };
}
