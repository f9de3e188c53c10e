import { getDayPattern } from '@/lib/calendar/bells';
import { getDateStatus } from '@/lib/calendar/dateStatus';
import type { IsoDate } from '@/types/primitives';
import type { Student } from '@/types/roster';

import { listAttendedSlots } from './placement';
import type { DayLessons, Lesson, Schedule } from './types';

/** Null when `date` is not a school day. */
export function findDayLessons(schedule: Schedule, date: IsoDate): DayLessons | null {
  const status = getDateStatus(schedule, date);
  return status.kind === 'schoolDay' ? schedule.getDayLessons(getDayPattern(status)) : null;
}

/** The lesson that contains `slotId`. Null when the slot is missing or not held on `date`. */
export function findLesson(schedule: Schedule, date: IsoDate, slotId: string): Lesson | null {
  return findDayLessons(schedule, date)?.getLessons([slotId])[0] ?? null;
}

export function selectStudentLessons(
  schedule: Schedule,
  dayLessons: DayLessons,
  student: Student,
): Lesson[] {
  const { semesterId, weekday } = dayLessons.pattern;
  const { periods } = schedule.getSemesterSettings(semesterId);
  const slots = periods.flatMap(({ number }) =>
    listAttendedSlots(schedule, student, { semesterId, weekday, period: number }),
  );
  return dayLessons.getLessons(slots.map((slot) => slot.id));
}

/** The student's lessons on `date`, ordered by start time. A clash yields both of its lessons. */
export function getStudentLessons(schedule: Schedule, student: Student, date: IsoDate): Lesson[] {
  const dayLessons = findDayLessons(schedule, date);
  return dayLessons ? selectStudentLessons(schedule, dayLessons, student) : [];
}
