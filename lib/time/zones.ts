// This documented build is 12 KB gzipped, against 40 KB for all years. It covers five years on
// either side of the package's release; a unit test fails two years before that range ends.
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

import type { ClockTime, EpochMillis, IsoDate } from '@/types/primitives';

import { CLOCK_TIME_FORMAT } from './clockTimes';
import { ISO_DATE_FORMAT } from './dates';

export interface ZonedDateTime {
  date: IsoDate;
  time: ClockTime;
}

/** The date and clock time of `instant` in the IANA zone `timeZone`. */
export function getZonedDateTime(instant: EpochMillis, timeZone: string): ZonedDateTime {
  const zonedMoment = moment.tz(instant, timeZone);
  return { date: zonedMoment.format(ISO_DATE_FORMAT), time: zonedMoment.format(CLOCK_TIME_FORMAT) };
}

/** A time that daylight saving skips moves forward; a repeated time takes its first occurrence. */
export function getInstant(date: IsoDate, time: ClockTime, timeZone: string): EpochMillis {
  return moment.tz(`${date}T${time}`, timeZone).valueOf();
}

export function isTimeZone(name: string): boolean {
  return moment.tz.zone(name) !== null;
}

export function listTimeZones(): string[] {
  return moment.tz.names();
}
