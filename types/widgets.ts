import type { ToneName } from '@/constants/theme';

import type { ClockTime, EpochMillis, IsoDate, Weekday } from './primitives';

// targets/widgets/WidgetSnapshot.swift decodes these types. Text is formatted and instants are
// resolved in advance, so native code needs no locale, time zone or school rules.

export interface WidgetSlot {
  weekday: Weekday;
  period: number;
  start: ClockTime;
  end: ClockTime;
  startsAt: EpochMillis;
  endsAt: EpochMillis;
  startLabel: string;
  endLabel: string;
  subject: string;
  room: string;
  tone: ToneName;
}

export interface WidgetDay {
  date: IsoDate;
  /** Midnight in the school's time zone. */
  startsAt: EpochMillis;
  endsAt: EpochMillis;
  title: string;
  shortTitle: string;
  dateLabel: string;
  /** Shown by the Today widget when `slots` is empty. */
  emptyMessage: string;
  /** Replaces the day's column in the Weekly widget. Null on a school day. */
  noSchoolLabel: string | null;
  /** Ordered by start time. */
  slots: WidgetSlot[];
}

export interface WidgetPeriod {
  number: number;
  label: string;
}

export interface WidgetWeek {
  weekStart: IsoDate;
  dateLabel: string;
  /** The periods that have a slot in this week. */
  periods: WidgetPeriod[];
  /** Monday to Sunday. */
  days: WidgetDay[];
}

export interface WidgetSnapshot {
  weeks: WidgetWeek[];
}
