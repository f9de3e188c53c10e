import { memoize } from 'es-toolkit/function/memoize';

const FORMAT_OPTIONS = {
  short: { month: 'short', day: 'numeric' },
  withWeekday: { weekday: 'short', month: 'short', day: 'numeric' },
  withYear: { month: 'short', day: 'numeric', year: 'numeric' },
  long: { weekday: 'long', month: 'long', day: 'numeric' },
  month: { month: 'long', year: 'numeric' },
  day: { day: 'numeric' },
  weekdayShort: { weekday: 'short' },
  weekdayLong: { weekday: 'long' },
  time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type FormatName = keyof typeof FORMAT_OPTIONS;

const getFormatter = memoize(
  (name: FormatName) =>
    new Intl.DateTimeFormat(undefined, { ...FORMAT_OPTIONS[name], timeZone: 'UTC' }),
);

/**
 * Formats `timestamp` (`YYYY-MM-DDTHH:mm`) for the device's locale. Stored dates and times are
 * already in the school's zone, so they are parsed and formatted as UTC to prevent a conversion.
 */
export const formatTimestamp = memoize(
  ([timestamp, name]: [string, FormatName]): string =>
    getFormatter(name).format(new Date(`${timestamp}:00Z`)),
  { getCacheKey: String },
);
