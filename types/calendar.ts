import type { ClockTime, IsoDate, SchoolDocument, Versioned, Weekday } from './primitives';

export interface Semester extends SchoolDocument, Versioned {
  name: string;
  startDate: IsoDate;
  endDate: IsoDate;
  /** False on creation; only `activateSemester` changes it. */
  active: boolean;
}

export interface PeriodSpan {
  /** 1 to 10. */
  number: number;
  start: ClockTime;
  end: ClockTime;
}

/** A regular period. `id` is `{semesterId}_{number}`. Written with its semester's version. */
export interface PeriodTime extends SchoolDocument, PeriodSpan {
  semesterId: string;
  /** Empty when the period is known by its number. */
  label: string;
}

/** Written with its semester's version. */
export interface BellSchedule extends SchoolDocument {
  semesterId: string;
  name: string;
  /** Empty means all grades. */
  grades: number[];
  weekdays: Weekday[];
  /** Replaces the regular periods on every school day that has no more specific schedule. */
  everyday: boolean;
  periods: PeriodSpan[];
}

/** An inclusive date range that is either off or on another bell schedule. */
export interface CalendarDay extends SchoolDocument, Versioned {
  semesterId: string;
  startDate: IsoDate;
  endDate: IsoDate;
  /** Null marks a day off. */
  bellScheduleId: string | null;
  /** The name of a day off; may be empty when `bellScheduleId` is set. */
  name: string;
}
