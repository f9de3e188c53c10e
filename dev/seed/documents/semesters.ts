import moment from 'moment';

import { getPeriodTimeId } from '@/lib/documents/ids';
import { addMonths, type DateRange, getWeekday, isDateInRange, listDates } from '@/lib/time/dates';
import type { PeriodSpan } from '@/types/calendar';
import type { IsoDate } from '@/types/primitives';

import { getItem } from '../arrays';
import { getRelativeDate, getSeedId, type SeedContext } from '../context';
import type { Draft } from '../types';

export const REGULAR_PERIODS: readonly PeriodSpan[] = [
  { number: 1, start: '09:00', end: '09:40' },
  { number: 2, start: '09:50', end: '10:30' },
  { number: 3, start: '10:40', end: '11:20' },
  { number: 4, start: '11:30', end: '12:10' },
  { number: 5, start: '13:00', end: '13:40' },
  { number: 6, start: '13:50', end: '14:30' },
];

const SEASONS_BY_QUARTER = ['Winter', 'Spring', 'Summer', 'Fall'];

function getSemesterName(date: IsoDate): string {
  // Each season starts one month before its calendar quarter.
  const quarter = moment.utc(addMonths(date, 1)).quarter();
  return `${getItem(SEASONS_BY_QUARTER, quarter - 1)} semester`;
}

/** Sixteen weeks, with `lessonDate` in week 7. */
export function buildActiveSemester(context: SeedContext): Draft<'semesters'> {
  return {
    id: getSeedId(context, 'semester'),
    name: getSemesterName(context.lessonDate),
    startDate: getRelativeDate(context, -6, 1),
    endDate: getRelativeDate(context, 9, 5),
    active: true,
  };
}

export function buildPreviousSemester(context: SeedContext): Draft<'semesters'> {
  return {
    id: getSeedId(context, 'previousSemester'),
    name: getSemesterName(addMonths(context.lessonDate, -3)),
    startDate: getRelativeDate(context, -22, 1),
    endDate: getRelativeDate(context, -8, 5),
    active: false,
  };
}

export function buildPeriodTimes(semester: Draft<'semesters'>): Draft<'periodTimes'>[] {
  return REGULAR_PERIODS.map((period) => ({
    ...period,
    id: getPeriodTimeId(semester.id, period.number),
    semesterId: semester.id,
    label: '',
  }));
}

/** The active semester's school days, through the week of `lessonDate`. */
export function listSchoolDates(
  context: SeedContext,
  daysOff: readonly DateRange[] = [],
): IsoDate[] {
  const { startDate } = buildActiveSemester(context);
  return listDates({ startDate, endDate: getRelativeDate(context, 0, 5) }).filter(
    (date) => getWeekday(date) !== null && !daysOff.some((dayOff) => isDateInRange(date, dayOff)),
  );
}
