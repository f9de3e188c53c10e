import type { BellPeriod, DayPattern } from '@/lib/calendar/bells';
import type { Calendar } from '@/lib/calendar/calendar';
import type { TimeSpan } from '@/lib/time/clockTimes';
import type { BellSchedule } from '@/types/calendar';
import type { LocationType, Weekday } from '@/types/primitives';
import type { SchoolClass, Staff, Student } from '@/types/roster';
import type { Slot } from '@/types/timetable';

export interface Cell {
  semesterId: string;
  weekday: Weekday;
  period: number;
}

export interface DocumentIndex {
  getClass: (classId: string | null) => SchoolClass | undefined;
  getStudent: (studentId: string) => Student | undefined;
  getStaff: (staffId: string) => Staff | undefined;
  /** Excludes archived students. */
  getClassStudents: (classId: string) => readonly Student[];
  /** The students whom the user owns or co-teaches, excluding archived students. */
  getTeacherStudents: (userId: string) => readonly Student[];
  /** Includes orphaned slots. */
  getTimetableSlots: (timetableId: string) => readonly Slot[];
  getCellSlots: (ownerType: Slot['ownerType'], ownerId: string, cell: Cell) => Slot[];
  getWeekdaySlots: (semesterId: string, weekday: Weekday) => readonly Slot[];
}

/** A slot whose inherited `subject`, `room`, `teacherId` and `staffIds` are filled in. */
export interface ResolvedSlot extends Slot {
  /** The class that holds the lesson; null when the student has no class for the location. */
  classId: string | null;
}

export type PlacementStatus = 'free' | 'inclusive' | 'pulledOut' | 'clash';

/** Where a student is in one cell of the week. */
export interface Placement extends Cell {
  status: PlacementStatus;
  /** One slot per location, inclusive first: none when free, two in a clash, otherwise one. */
  slots: ResolvedSlot[];
  /** The student's stored slots that count. Empty when the class slots determine `status`. */
  ownSlots: Slot[];
}

/** One slot, or all the slots of a group lesson, with the day's clock times. */
export interface Lesson extends Cell, TimeSpan {
  /** The first of `slotIds`. It identifies the lesson within its day. */
  slotId: string;
  slotIds: string[];
  /** The stored slots: class slots, then students' own slots, then inherited slots. */
  slots: Slot[];
  periodLabel: string;
  /** Null for the regular periods. */
  bellScheduleName: string | null;
  subject: string;
  location: LocationType;
  room: string;
  teacherId: string | null;
  schoolClass: SchoolClass | null;
  /** Ordered by name. */
  staff: Staff[];
  /** Ordered by name, excluding archived students. */
  students: Student[];
  /** The ids of the `students` who have an unresolved clash in this period. */
  clashingStudentIds: string[];
}

/** A slot that is held on a given day. */
export interface HeldSlot {
  slot: Slot;
  /** The slot that defines the lesson: the class slot of an inherited `slot`, otherwise `slot`. */
  sourceSlot: Slot;
  period: BellPeriod;
  bellSchedule: BellSchedule | null;
}

/** The lessons of the whole school on one day. */
export interface DayLessons {
  pattern: DayPattern;
  /** The stored slots that are held. */
  slots: readonly Slot[];
  /** The distinct lessons that contain `slotIds`, ordered by start time. */
  getLessons: (slotIds: readonly string[]) => Lesson[];
  getStaffLessons: (staffId: string) => Lesson[];
}

/** The index that all schedule rules read. Calendar rules accept it as a `Calendar`. */
export interface Schedule extends Calendar, DocumentIndex {
  getDayLessons: (pattern: DayPattern) => DayLessons;
  /** Returns a new schedule in which the timetable holds `slots`, to preview unsaved edits. */
  replaceTimetableSlots: (timetableId: string, slots: readonly Slot[]) => Schedule;
}
