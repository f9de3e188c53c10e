import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';

import { buildDelete, buildUpdate, type DocumentChange } from '@/lib/documents/changes';
import {
  clampDate,
  type DateRange,
  doDateRangesOverlap,
  getWeekday,
  listDates,
} from '@/lib/time/dates';
import type { BellSchedule, CalendarDay } from '@/types/calendar';
import type { IsoDate } from '@/types/primitives';

export function listWeekdayDates(range: DateRange): IsoDate[] {
  return listDates(range).filter((date) => getWeekday(date) !== null);
}

/** Counts the weekdays assigned to `bellScheduleId`, or the weekdays off when it is null. */
export function countMarkedDates(
  calendarDays: readonly CalendarDay[],
  bellScheduleId: string | null,
): number {
  const entries = calendarDays.filter((entry) => entry.bellScheduleId === bellScheduleId);
  return uniq(entries.flatMap(listWeekdayDates)).length;
}

export function formatEntryName(
  entry: Pick<CalendarDay, 'name' | 'bellScheduleId'>,
  bellSchedules: readonly BellSchedule[],
): string {
  const bellSchedule = bellSchedules.find(({ id }) => id === entry.bellScheduleId);
  return uniq(compact([bellSchedule?.name, entry.name])).join(' · ');
}

/** The entries that have at least one date outside `range`. */
export function listEntriesOutsideRange(
  calendarDays: readonly CalendarDay[],
  range: DateRange,
): CalendarDay[] {
  return calendarDays.filter(
    ({ startDate, endDate }) => startDate < range.startDate || endDate > range.endDate,
  );
}

/** Clamps `entry` to `range`, or deletes it when they share no date. */
export function buildEntryTrim(entry: CalendarDay, range: DateRange): DocumentChange {
  if (!doDateRangesOverlap(entry, range)) return buildDelete('calendarDays', entry);
  return buildUpdate('calendarDays', entry, {
    startDate: clampDate(entry.startDate, range),
    endDate: clampDate(entry.endDate, range),
  });
}
