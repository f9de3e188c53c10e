import { uniq } from 'es-toolkit/array/uniq';
import { sumBy } from 'es-toolkit/math/sumBy';

import { WEEKDAYS } from '@/constants/enums';
import { getWeekdayPattern } from '@/lib/calendar/bells';
import { getTimetableId } from '@/lib/documents/ids';
import { doTimeSpansOverlap, getMinutesBetween } from '@/lib/time/clockTimes';
import type { TimetableKey } from '@/types/timetable';

import type { Lesson, Schedule } from './types';

/** One staff member in two different lessons whose clock times overlap. */
export interface StaffClash {
  staffId: string;
  /** Ordered by start time. */
  lessons: [Lesson, Lesson];
}

export interface StaffWeek {
  staffId: string;
  /** Ordered by weekday and then by start time. */
  lessons: Lesson[];
  clashes: StaffClash[];
  /** Minutes in lessons; an overlap counts once. */
  minuteCount: number;
}

export function findDayClashes(staffId: string, sortedLessons: Lesson[]): StaffClash[] {
  return sortedLessons.flatMap((lesson, lessonIndex) =>
    sortedLessons
      .slice(lessonIndex + 1)
      .filter((laterLesson) => doTimeSpansOverlap(lesson, laterLesson))
      .map((laterLesson): StaffClash => ({ staffId, lessons: [lesson, laterLesson] })),
  );
}

function countDayMinutes(sortedLessons: Lesson[]): number {
  let minuteCount = 0;
  let countedUntil = '00:00';
  for (const { start, end } of sortedLessons) {
    if (end <= countedUntil) continue;
    minuteCount += getMinutesBetween(start > countedUntil ? start : countedUntil, end);
    countedUntil = end;
  }
  return minuteCount;
}

/** A staff member's typical week, with the clock times of each lesson's weekday and grade. */
export function getStaffWeek(schedule: Schedule, staffId: string, semesterId: string): StaffWeek {
  const lessonsByDay = WEEKDAYS.map((weekday) =>
    schedule.getDayLessons(getWeekdayPattern(semesterId, weekday)).getStaffLessons(staffId),
  );
  return {
    staffId,
    lessons: lessonsByDay.flat(),
    clashes: lessonsByDay.flatMap((lessons) => findDayClashes(staffId, lessons)),
    minuteCount: sumBy(lessonsByDay, countDayMinutes),
  };
}

/** The clashes of the staff assignments that the timetable's own slots make. */
export function findTimetableStaffClashes(
  schedule: Schedule,
  timetable: TimetableKey,
): StaffClash[] {
  const slots = schedule.getTimetableSlots(getTimetableId(timetable));
  return uniq(slots.flatMap((slot) => slot.staffIds)).flatMap((staffId) => {
    const assignedSlots = slots.filter((slot) => slot.staffIds.includes(staffId));
    return getStaffWeek(schedule, staffId, timetable.semesterId).clashes.filter(({ lessons }) =>
      lessons.flatMap((lesson) => lesson.slots).some((slot) => assignedSlots.includes(slot)),
    );
  });
}
