import moment from 'moment';

import type { ClockTime } from '@/types/primitives';

export const CLOCK_TIME_FORMAT = 'HH:mm';

export const LAST_MINUTE_OF_DAY = 24 * 60 - 1;

/** Includes `start` and excludes `end`. */
export interface TimeSpan {
  start: ClockTime;
  end: ClockTime;
}

export function getMinuteOfDay(time: ClockTime): number {
  return moment.duration(time).asMinutes();
}

/** Wraps around midnight. */
export function addMinutes(time: ClockTime, minuteCount: number): ClockTime {
  return moment.utc(time, CLOCK_TIME_FORMAT).add(minuteCount, 'minutes').format(CLOCK_TIME_FORMAT);
}

export function getClockTime(minuteOfDay: number): ClockTime {
  return addMinutes('00:00', minuteOfDay);
}

/** Negative when `end` precedes `start`. */
export function getMinutesBetween(start: ClockTime, end: ClockTime): number {
  return getMinuteOfDay(end) - getMinuteOfDay(start);
}

export function isTimeInSpan(time: ClockTime, { start, end }: TimeSpan): boolean {
  return start <= time && time < end;
}

/** False for spans that only touch. */
export function doTimeSpansOverlap(first: TimeSpan, second: TimeSpan): boolean {
  return first.start < second.end && second.start < first.end;
}
