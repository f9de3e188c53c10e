import type { PeriodSpan } from '@/types/calendar';
import type { IsoDate } from '@/types/primitives';

import { getRelativeDate, getSeedId, type SeedContext } from '../context';
import type { Draft, Drafts } from '../types';

const WEDNESDAY_PERIODS: PeriodSpan[] = [
  { number: 1, start: '09:00', end: '09:35' },
  { number: 2, start: '09:40', end: '10:15' },
  { number: 3, start: '10:25', end: '11:00' },
  { number: 4, start: '11:05', end: '11:40' },
  { number: 5, start: '12:30', end: '13:05' },
  { number: 6, start: '13:10', end: '13:45' },
];

const SHORT_DAY_PERIODS: PeriodSpan[] = [
  { number: 1, start: '09:00', end: '09:30' },
  { number: 2, start: '09:40', end: '10:10' },
  { number: 3, start: '10:20', end: '10:50' },
  { number: 4, start: '11:00', end: '11:30' },
];

const DAYS_OFF = [
  { name: 'Staff training day', weekOffset: -3, firstWeekday: 1, lastWeekday: 1 },
  { name: 'Family conferences', weekOffset: 2, firstWeekday: 1, lastWeekday: 1 },
  { name: 'Semester break', weekOffset: 5, firstWeekday: 3, lastWeekday: 5 },
] as const;

export function getShortDayDate(context: SeedContext): IsoDate {
  return getRelativeDate(context, 1, 5);
}

export function buildDaysOff(context: SeedContext, semesterId: string): Draft<'calendarDays'>[] {
  return DAYS_OFF.map(({ name, weekOffset, firstWeekday, lastWeekday }, index) => ({
    id: getSeedId(context, `dayOff${index}`),
    semesterId,
    startDate: getRelativeDate(context, weekOffset, firstWeekday),
    endDate: getRelativeDate(context, weekOffset, lastWeekday),
    bellScheduleId: null,
    name,
  }));
}

export function buildCalendar(
  context: SeedContext,
  semesterId: string,
): Drafts<'bellSchedules' | 'calendarDays'> {
  const commonFields = { semesterId, grades: [], everyday: false };
  const shortDayScheduleId = getSeedId(context, 'shortDaySchedule');
  const shortDayDate = getShortDayDate(context);
  return {
    bellSchedules: [
      {
        ...commonFields,
        id: getSeedId(context, 'wednesdaySchedule'),
        name: 'Wednesday',
        weekdays: [3],
        periods: WEDNESDAY_PERIODS,
      },
      {
        ...commonFields,
        id: shortDayScheduleId,
        name: 'Short day',
        weekdays: [],
        periods: SHORT_DAY_PERIODS,
      },
    ],
    calendarDays: [
      ...buildDaysOff(context, semesterId),
      {
        id: getSeedId(context, 'shortDay'),
        semesterId,
        startDate: shortDayDate,
        endDate: shortDayDate,
        bellScheduleId: shortDayScheduleId,
        name: '',
      },
    ],
  };
}
