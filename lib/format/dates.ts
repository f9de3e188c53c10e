import { type DateRange, getDaysBetween } from '@/lib/time/dates';
import { translate } from '@/locales/translate';
import type { IsoDate, Weekday } from '@/types/primitives';

import { type FormatName, formatTimestamp } from './formatters';

export type DateFormat = Exclude<FormatName, 'time'>;

export function formatDate(date: IsoDate, format: DateFormat = 'short'): string {
  return formatTimestamp([`${date}T00:00`, format]);
}

/** By default, years appear only when the two dates differ in year. */
export function formatDateRange({ startDate, endDate }: DateRange, format?: DateFormat): string {
  if (startDate === endDate) return formatDate(startDate, format);
  const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  const rangeFormat = format ?? (isSameYear ? 'short' : 'withYear');
  return translate('common.range', {
    start: formatDate(startDate, rangeFormat),
    end: formatDate(endDate, rangeFormat),
  });
}

/** Returns "Today", "Tomorrow" or "Yesterday", and otherwise the date in `format`. */
export function formatRelativeDate(date: IsoDate, today: IsoDate, format?: DateFormat): string {
  const dayOffset = getDaysBetween(today, date);
  if (dayOffset === 0) return translate('common.today');
  if (dayOffset === 1) return translate('common.tomorrow');
  if (dayOffset === -1) return translate('common.yesterday');
  return formatDate(date, format);
}

export function formatWeekday(weekday: Weekday, length: 'short' | 'long' = 'long'): string {
  // January 2024 starts on a Monday, so its day numbers equal the weekday numbers.
  return formatDate(`2024-01-0${weekday}`, length === 'short' ? 'weekdayShort' : 'weekdayLong');
}
