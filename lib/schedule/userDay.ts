import { compact } from 'es-toolkit/array/compact';
import { sortBy } from 'es-toolkit/array/sortBy';
import { uniq } from 'es-toolkit/array/uniq';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import { WEEKDAYS } from '@/constants/enums';
import {
  getDayPattern,
  getPatternBells,
  getWeekdayPattern,
  type BellPeriod,
  type DayPattern,
} from '@/lib/calendar/bells';
import { findSemester, getDateStatus, type DateStatus } from '@/lib/calendar/dateStatus';
import type { Semester } from '@/types/calendar';
import type { IsoDate } from '@/types/primitives';

import { listDayEntries, type DayEntry, type ScheduleUser } from './dayEntries';
import type { Lesson, Schedule } from './types';

/** `start` and `end` are the first entry's. An entry of another grade may have other times. */
export interface DayPeriod extends BellPeriod {
  /** Cards, then lines. Never empty. */
  entries: DayEntry[];
}

export type UserDayStatus = DateStatus | { kind: 'inactiveSemester'; semester: Semester };

export interface UserDay {
  date: IsoDate;
  status: UserDayStatus;
  /** The periods in which the user has an entry, ordered by start time. */
  periods: DayPeriod[];
  /** The lessons of all cards, ordered by start time. */
  ownLessons: Lesson[];
  /** The distinct bell schedules that apply to the user. Empty for the regular periods. */
  bellScheduleNames: string[];
}

function createEmptyDay(date: IsoDate, status: UserDayStatus): UserDay {
  return { date, status, periods: [], ownLessons: [], bellScheduleNames: [] };
}

export function groupEntriesByPeriod(entries: DayEntry[]): DayPeriod[] {
  const firstEntries = uniqBy(entries, ({ lesson }) => lesson.period);
  const periods = firstEntries.map(({ lesson }) => ({
    number: lesson.period,
    label: lesson.periodLabel,
    start: lesson.start,
    end: lesson.end,
    entries: entries.filter((entry) => entry.lesson.period === lesson.period),
  }));
  return sortBy(periods, ['start', 'number']);
}

function listBellScheduleNames(
  schedule: Schedule,
  pattern: DayPattern,
  entries: DayEntry[],
): string[] {
  if (entries.length > 0)
    return uniq(compact(entries.map(({ lesson }) => lesson.bellScheduleName)));
  const { bellSchedule } = getPatternBells(schedule, pattern, null);
  return bellSchedule ? [bellSchedule.name] : [];
}

/** The user's day in whichever semester contains `date`. */
export function getUserDay(schedule: Schedule, user: ScheduleUser, date: IsoDate): UserDay {
  const status = getDateStatus(schedule, date);
  if (status.kind !== 'schoolDay') return createEmptyDay(date, status);

  const pattern = getDayPattern(status);
  const entries = listDayEntries(schedule, schedule.getDayLessons(pattern), user);
  return {
    date,
    status,
    periods: groupEntriesByPeriod(entries),
    ownLessons: entries.filter(({ kind }) => kind === 'card').map(({ lesson }) => lesson),
    bellScheduleNames: listBellScheduleNames(schedule, pattern, entries),
  };
}

/** The user's day for Today, reminders and widgets, which show only the active semester. */
export function getActiveUserDay(schedule: Schedule, user: ScheduleUser, date: IsoDate): UserDay {
  const semester = findSemester(schedule, date);
  if (semester && !semester.active)
    return createEmptyDay(date, { kind: 'inactiveSemester', semester });
  return getUserDay(schedule, user, date);
}

/** True when the user has an entry on any day of the semester's typical week. */
export function hasTimetable(schedule: Schedule, user: ScheduleUser, semesterId: string): boolean {
  return WEEKDAYS.some((weekday) => {
    const dayLessons = schedule.getDayLessons(getWeekdayPattern(semesterId, weekday));
    return listDayEntries(schedule, dayLessons, user).length > 0;
  });
}
