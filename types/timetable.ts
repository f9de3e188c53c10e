import type { LocationType, SchoolDocument, Versioned, Weekday } from './primitives';

export interface TimetableKey {
  semesterId: string;
  ownerType: 'class' | 'student';
  /** The id of the class or student. */
  ownerId: string;
}

/** `id` is `{semesterId}_{ownerType}_{ownerId}`. */
export interface Timetable extends SchoolDocument, Versioned, TimetableKey {
  /** The user who made the last save; the schedule-change push excludes them. */
  updatedBy: string;
}

/**
 * Written with its timetable's version. `id` is `{timetableId}_{weekday}_{period}`, followed by
 * `_{location}` in a student's timetable, which may hold one slot per location.
 */
export interface Slot extends SchoolDocument, TimetableKey {
  timetableId: string;
  weekday: Weekday;
  period: number;
  location: LocationType;
  /**
   * True on a student's slot that only selects a location. Its `subject`, `room` and `teacherId`
   * are empty and are read from the class slot with that location.
   */
  inherited: boolean;
  subject: string;
  room: string;
  teacherId: string | null;
  staffIds: string[];
  note: string;
}
