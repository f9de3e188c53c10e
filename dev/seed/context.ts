import moment from 'moment';

import { addDays, addWeeks, getWeekday, getWeekStart } from '@/lib/time/dates';
import { getInstant } from '@/lib/time/zones';
import type { EpochMillis, IsoDate, Weekday } from '@/types/primitives';

import type { SeedOptions } from './types';

export interface SeedContext extends Required<SeedOptions> {
  schoolId: string;
  /** The date that the Today screen shows: `today`, or the next Monday on a weekend. */
  lessonDate: IsoDate;
}

export function createContext(options: SeedOptions, defaultPrefix: string): SeedContext {
  const { today, timeZone, prefix = defaultPrefix, serverTime = Date.now() } = options;
  if (!/^[a-z0-9-]+$/.test(prefix)) {
    throw new Error(`prefix must match [a-z0-9-]+, received "${prefix}"`);
  }
  const lessonDate = getWeekday(today) ? today : addWeeks(getWeekStart(today), 1);
  return { today, timeZone, prefix, serverTime, lessonDate, schoolId: `${prefix}-school` };
}

export function getSeedId({ prefix }: SeedContext, key: string): string {
  return `${prefix}-${key}`;
}

export function getSeedIds(context: SeedContext, keys: readonly string[] = []): string[] {
  return keys.map((key) => getSeedId(context, key));
}

export function getIdsByKey<Key extends string>(
  context: SeedContext,
  definitions: readonly { key: Key }[],
): Record<Key, string> {
  const entries = definitions.map(({ key }) => [key, getSeedId(context, key)]);
  return Object.fromEntries(entries);
}

/** `weekOffset` 0 is the week of `lessonDate`. */
export function getRelativeDate(
  { lessonDate }: SeedContext,
  weekOffset: number,
  weekday: Weekday,
): IsoDate {
  return addDays(addWeeks(getWeekStart(lessonDate), weekOffset), weekday - 1);
}

/** An instant at least `dayCount` days before both `serverTime` and `today`. */
export function getPastInstant(context: SeedContext, dayCount: number): EpochMillis {
  const dayStart = getInstant(context.today, '00:00', context.timeZone);
  return moment.utc(Math.min(context.serverTime, dayStart)).subtract(dayCount, 'days').valueOf();
}

/** An instant at least `dayCount` days after both `serverTime` and `today`. */
export function getFutureInstant(context: SeedContext, dayCount: number): EpochMillis {
  const dayEnd = getInstant(context.today, '23:59', context.timeZone);
  return moment.utc(Math.max(context.serverTime, dayEnd)).add(dayCount, 'days').valueOf();
}
