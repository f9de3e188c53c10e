import { formatDate } from '@/lib/format/dates';
import { getShortName } from '@/lib/format/shortNames';
import type { UserDay } from '@/lib/schedule/userDay';
import { translate } from '@/locales/translate';
import type { ClockTime } from '@/types/primitives';

const AFTERNOON_START: ClockTime = '12:00';
const EVENING_START: ClockTime = '17:00';

/** Matches a schedule name that needs no "bells" suffix, such as "Grade 8 bells". */
const SELF_DESCRIBING_NAME_PATTERN = /\b(bells?|schedule)\b/i;

export function formatGreeting(displayName: string, time: ClockTime): string {
  const name = getShortName(displayName);
  if (time < AFTERNOON_START) return translate('today.greeting.morning', { name });
  if (time < EVENING_START) return translate('today.greeting.afternoon', { name });
  return translate('today.greeting.evening', { name });
}

export function formatBellScheduleNames(names: readonly string[]): string {
  if (names.length === 0) return translate('today.regularBells');
  const name = names.join(', ');
  return SELF_DESCRIBING_NAME_PATTERN.test(name) ? name : translate('today.namedBells', { name });
}

/** Example: "Tuesday · Regular bells". A date without lessons is written out instead. */
export function formatDayHeading({ date, status, bellScheduleNames }: UserDay): string {
  if (status.kind !== 'schoolDay') return formatDate(date, 'long');
  const weekday = formatDate(date, 'weekdayLong');
  const scheduleLabel = formatBellScheduleNames(bellScheduleNames);
  return scheduleLabel.startsWith(weekday) ? scheduleLabel : `${weekday} · ${scheduleLabel}`;
}
