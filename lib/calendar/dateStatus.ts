import { getWeekday, isDateInRange } from '@/lib/time/dates';
import type { Semester } from '@/types/calendar';
import type { IsoDate, Weekday } from '@/types/primitives';

import type { Calendar } from './calendar';

export interface SchoolDayStatus {
  kind: 'schoolDay';
  semester: Semester;
  weekday: Weekday;
  /** The ids of the bell schedules that are assigned to the date. */
  assignedScheduleIds: string[];
}

/** The reason why a date has no lessons. */
export type NoLessonsStatus =
  | { kind: 'weekend'; semester: Semester }
  | { kind: 'dayOff'; semester: Semester; name: string }
  | { kind: 'noSemesters' }
  | { kind: 'beforeSemesters'; nextSemester: Semester }
  | { kind: 'betweenSemesters'; previousSemester: Semester; nextSemester: Semester }
  | { kind: 'afterSemesters'; previousSemester: Semester };

export type DateStatus = SchoolDayStatus | NoLessonsStatus;

/** The semester that contains `date`. If offline edits made two overlap, the active one wins. */
export function findSemester(calendar: Calendar, date: IsoDate): Semester | null {
  const matches = calendar.semesters.filter((semester) => isDateInRange(date, semester));
  return matches.find((semester) => semester.active) ?? matches[0] ?? null;
}

function getOutOfSemesterStatus({ semesters }: Calendar, date: IsoDate): NoLessonsStatus {
  const previousSemester = semesters.filter((semester) => semester.endDate < date).at(-1);
  const nextSemester = semesters.find((semester) => semester.startDate > date);
  if (previousSemester && nextSemester) {
    return { kind: 'betweenSemesters', previousSemester, nextSemester };
  }
  if (previousSemester) return { kind: 'afterSemesters', previousSemester };
  if (nextSemester) return { kind: 'beforeSemesters', nextSemester };
  return { kind: 'noSemesters' };
}

export function getDateStatus(calendar: Calendar, date: IsoDate): DateStatus {
  const semester = findSemester(calendar, date);
  if (!semester) return getOutOfSemesterStatus(calendar, date);

  const weekday = getWeekday(date);
  if (weekday === null) return { kind: 'weekend', semester };

  const { calendarDays } = calendar.getSemesterSettings(semester.id);
  const matchingDays = calendarDays.filter((day) => isDateInRange(date, day));
  const dayOff = matchingDays.find((day) => day.bellScheduleId === null);
  if (dayOff) return { kind: 'dayOff', semester, name: dayOff.name };

  const assignedScheduleIds = matchingDays.flatMap((day) => day.bellScheduleId ?? []);
  return { kind: 'schoolDay', semester, weekday, assignedScheduleIds };
}
