import { sortBy } from 'es-toolkit/array/sortBy';

import { type BellPeriod, getWeekdayBells, getWeekdayPattern } from '@/lib/calendar/bells';
import { findDayLessons } from '@/lib/schedule/lessons';
import { findDayClashes } from '@/lib/schedule/staffWeek';
import type { DayLessons, Lesson, Schedule } from '@/lib/schedule/types';
import { doTimeSpansOverlap } from '@/lib/time/clockTimes';
import type { IsoDate, Weekday } from '@/types/primitives';
import type { Staff } from '@/types/roster';

import { isClashingLesson } from './weekSummary';

export interface StaffLesson {
  staff: Staff;
  lesson: Lesson;
  hasClash: boolean;
}

export interface PeriodCoverage {
  period: BellPeriod;
  staffLessons: StaffLesson[];
  /** Excludes staff whose lesson of another period overlaps this one, as grades' bells can differ. */
  freeStaff: Staff[];
}

function listStaffLessons(dayLessons: DayLessons, staff: Staff): StaffLesson[] {
  const lessons = dayLessons.getStaffLessons(staff.id);
  const clashes = findDayClashes(staff.id, lessons);
  return lessons.map((lesson) => ({
    staff,
    lesson,
    hasClash: isClashingLesson({ clashes }, lesson),
  }));
}

/** The held periods of a typical `weekday`, ordered by start time. */
export function getDayCoverage(
  schedule: Schedule,
  staffMembers: readonly Staff[],
  semesterId: string,
  weekday: Weekday,
): PeriodCoverage[] {
  const dayLessons = schedule.getDayLessons(getWeekdayPattern(semesterId, weekday));
  const allStaffLessons = staffMembers.flatMap((staff) => listStaffLessons(dayLessons, staff));
  const schoolPeriods = getWeekdayBells(schedule, semesterId, weekday, null).periods;

  const coverage = schedule.getSemesterSettings(semesterId).periods.flatMap(({ number, label }) => {
    const staffLessons = allStaffLessons.filter(({ lesson }) => lesson.period === number);
    // A period that only some grades hold takes its times from one of its lessons.
    const span =
      schoolPeriods.find((period) => period.number === number) ?? staffLessons[0]?.lesson;
    if (!span) return [];
    const overlappingLessons = allStaffLessons.filter(({ lesson }) =>
      doTimeSpansOverlap(lesson, span),
    );
    const busyStaff = new Set([...staffLessons, ...overlappingLessons].map(({ staff }) => staff));
    return {
      period: { number, label, start: span.start, end: span.end },
      staffLessons,
      freeStaff: staffMembers.filter((staff) => !busyStaff.has(staff)),
    };
  });
  return sortBy(coverage, [({ period }) => period.start]);
}

/** The number of staff members who have a lesson on `date`. */
export function countStaffOnDuty(schedule: Schedule, date: IsoDate): number {
  const slots = findDayLessons(schedule, date)?.slots ?? [];
  return new Set(slots.flatMap(({ staffIds }) => staffIds).filter(schedule.getStaff)).size;
}
