import { MINUTE_MS } from '@/constants/time';
import type { TimeSpan } from '@/lib/time/clockTimes';
import { translate } from '@/locales/translate';
import type { ClockTime, EpochMillis } from '@/types/primitives';

import { formatTimestamp } from './formatters';

const HOUR_AND_MINUTE_PATTERN = /\d{1,2}[:.]\d{2}/;

export function formatTime(time: ClockTime): string {
  // Engines differ in the space before AM/PM: U+0020 or U+202F.
  return formatTimestamp([`2000-01-01T${time}`, 'time']).replace(/\s/g, ' ');
}

/** Like `formatTime`, without AM or PM. */
export function formatShortTime(time: ClockTime): string {
  const formattedTime = formatTime(time);
  return HOUR_AND_MINUTE_PATTERN.exec(formattedTime)?.[0] ?? formattedTime;
}

export function formatTimeRange({ start, end }: TimeSpan): string {
  return translate('common.range', { start: formatTime(start), end: formatTime(end) });
}

export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return translate('common.duration.minutes', { minutes });
  if (minutes === 0) return translate('common.duration.hours', { hours });
  return translate('common.duration.hoursAndMinutes', { hours, minutes });
}

export function formatRelativeTime(instant: EpochMillis, now: EpochMillis): string {
  const minutes = Math.floor((now - instant) / MINUTE_MS);
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  if (days > 0) return translate('common.elapsed.days', { count: days });
  if (hours > 0) return translate('common.elapsed.hours', { count: hours });
  if (minutes > 0) return translate('common.elapsed.minutes', { count: minutes });
  return translate('common.elapsed.justNow');
}
