import { compact } from 'es-toolkit/array/compact';

import type { SemesterSettings } from '@/lib/calendar/calendar';
import { formatDate } from '@/lib/format/dates';
import {
  type DateRange,
  getMonthRange,
  getWeekday,
  isDateInRange,
  type IsoMonth,
  listDates,
} from '@/lib/time/dates';
import { translate } from '@/locales/translate';
import type { IsoDate } from '@/types/primitives';

import { formatEntryName } from './calendarEntries';

/** The property names are those of react-native-calendars' `markedDates`. */
export interface DayMarking {
  /** A weekend, or a date outside the semester. */
  disabled: boolean;
  /** A day off. */
  inactive: boolean;
  /** A school day with an assigned bell schedule. */
  marked: boolean;
  today: boolean;
  accessibilityLabel: string;
}

interface MarkingContext {
  semester: DateRange;
  settings: SemesterSettings;
  today: IsoDate;
}

function getDayMarking(date: IsoDate, { semester, settings, today }: MarkingContext): DayMarking {
  const disabled = !isDateInRange(date, semester) || getWeekday(date) === null;
  const entries = disabled ? [] : settings.calendarDays.filter((day) => isDateInRange(date, day));
  const dayOff = entries.find(({ bellScheduleId }) => bellScheduleId === null);
  const effectiveEntries = dayOff ? [dayOff] : entries;
  return {
    disabled,
    inactive: dayOff !== undefined,
    marked: !dayOff && entries.length > 0,
    today: date === today,
    accessibilityLabel: compact([
      formatDate(date, 'long'),
      date === today && translate('common.today'),
      dayOff && translate('semesters.entry.dayOff'),
      ...effectiveEntries.map((entry) => formatEntryName(entry, settings.bellSchedules)),
    ]).join(', '),
  };
}

export function getMonthMarkings(
  month: IsoMonth,
  context: MarkingContext,
): Record<IsoDate, DayMarking> {
  const dates = listDates(getMonthRange(month));
  return Object.fromEntries(dates.map((date) => [date, getDayMarking(date, context)]));
}
