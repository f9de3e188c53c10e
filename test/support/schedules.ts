import { createSchedule, type ScheduleData } from '@/lib/schedule/schedule';
import type { TimeSpan } from '@/lib/time/clockTimes';
import type { Slot } from '@/types/timetable';

import { buildCalendarDay, buildPeriodTime, buildSemester, buildSlot } from './builders';

/** Parses `'09:00-09:40 09:50-10:30'` into periods numbered from 1. */
export function parsePeriodSpans(text: string) {
  return text.split(' ').map((span, index) => {
    const [start = '', end = ''] = span.split('-');
    return { number: index + 1, start, end };
  });
}

/** The inverse of `parsePeriodSpans`. */
export function formatPeriodSpans(periods: readonly TimeSpan[]) {
  return periods.map(({ start, end }) => `${start}-${end}`).join(' ');
}

export function buildPeriodTimes(text: string, semesterId = 'semester1') {
  return parsePeriodSpans(text).map((span) => buildPeriodTime({ ...span, semesterId }));
}

export function buildDayOff(date: string, name = 'Day off') {
  return buildCalendarDay({ startDate: date, endDate: date, name });
}

export function buildDateAssignment(date: string, bellScheduleId: string) {
  return buildCalendarDay({
    id: `${bellScheduleId}-${date}`,
    startDate: date,
    endDate: date,
    bellScheduleId,
    name: '',
  });
}

export function buildClassSlot(classId: string, overrides: Partial<Slot> = {}) {
  return buildSlot({ ownerType: 'class', ownerId: classId, ...overrides });
}

export function buildStudentSlot(studentId: string, overrides: Partial<Slot> = {}) {
  return buildSlot({ ownerType: 'student', ownerId: studentId, ...overrides });
}

export function buildInheritedSlot(studentId: string, overrides: Partial<Slot> = {}) {
  return buildStudentSlot(studentId, { inherited: true, subject: '', ...overrides });
}

/** Defaults to one active semester with three periods and nothing else. */
export function buildScheduleData(overrides: Partial<ScheduleData> = {}): ScheduleData {
  return {
    semesters: [buildSemester()],
    periodTimes: buildPeriodTimes('09:00-09:40 09:50-10:30 10:40-11:20'),
    bellSchedules: [],
    calendarDays: [],
    schoolClasses: [],
    students: [],
    staff: [],
    slots: [],
    ...overrides,
  };
}

export function buildSchedule(overrides: Partial<ScheduleData> = {}) {
  return createSchedule(buildScheduleData(overrides));
}
