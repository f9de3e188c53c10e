import { memoize } from 'es-toolkit/function/memoize';
import { range } from 'es-toolkit/math/range';
import moment, { type Moment } from 'moment';

import { WEEKDAYS } from '@/constants/enums';
import type { IsoDate, Weekday } from '@/types/primitives';

export const ISO_DATE_FORMAT = 'YYYY-MM-DD';

/** Both ends are inclusive. */
export interface DateRange {
  startDate: IsoDate;
  endDate: IsoDate;
}

/** `YYYY-MM`. */
export type IsoMonth = string;

/** NaN for an invalid `date`. Memoized, because strict parsing is slow. */
const getUtcMillis = memoize((date: IsoDate) => moment.utc(date, ISO_DATE_FORMAT, true).valueOf());

// UTC keeps date arithmetic independent of the device's zone and of daylight saving.
function parseDate(date: IsoDate): Moment {
  return moment.utc(getUtcMillis(date));
}

export function isIsoDate(text: string): boolean {
  return parseDate(text).isValid();
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return parseDate(date).add(dayCount, 'days').format(ISO_DATE_FORMAT);
}

export function addWeeks(date: IsoDate, weekCount: number): IsoDate {
  return parseDate(date).add(weekCount, 'weeks').format(ISO_DATE_FORMAT);
}

/** Clamps to the last day of a shorter month. */
export function addMonths(date: IsoDate, monthCount: number): IsoDate {
  return parseDate(date).add(monthCount, 'months').format(ISO_DATE_FORMAT);
}

/** Negative when `endDate` precedes `startDate`. */
export function getDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  // `Date.parse` reads an ISO date as UTC, and is fast enough to call for each chart point.
  return moment.duration(Date.parse(endDate) - Date.parse(startDate)).asDays();
}

/** Null on Saturday and Sunday. */
export const getWeekday = memoize(
  (date: IsoDate): Weekday | null => WEEKDAYS[parseDate(date).isoWeekday() - 1] ?? null,
);

/** The Monday of the Monday-to-Sunday week that contains `date`. */
export function getWeekStart(date: IsoDate): IsoDate {
  return parseDate(date).startOf('isoWeek').format(ISO_DATE_FORMAT);
}

/** Monday to Friday of the week that contains `date`. */
export function getWeekDates(date: IsoDate): IsoDate[] {
  const weekStart = getWeekStart(date);
  return WEEKDAYS.map((weekday) => addDays(weekStart, weekday - 1));
}

export function getMonth(date: IsoDate): IsoMonth {
  return date.slice(0, 'YYYY-MM'.length);
}

/** Empty when the range is reversed. */
export function listDates({ startDate, endDate }: DateRange): IsoDate[] {
  return range(getDaysBetween(startDate, endDate) + 1).map((offset) => addDays(startDate, offset));
}

export function isDateInRange(date: IsoDate, { startDate, endDate }: DateRange): boolean {
  return startDate <= date && date <= endDate;
}

export function doDateRangesOverlap(first: DateRange, second: DateRange): boolean {
  return first.startDate <= second.endDate && second.startDate <= first.endDate;
}

export function getMonthRange(month: IsoMonth): DateRange {
  const startDate = `${month}-01`;
  return { startDate, endDate: parseDate(startDate).endOf('month').format(ISO_DATE_FORMAT) };
}

export function clampDate(date: IsoDate, { startDate, endDate }: DateRange): IsoDate {
  if (date < startDate) return startDate;
  return date > endDate ? endDate : date;
}
