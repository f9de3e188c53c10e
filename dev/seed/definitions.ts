import type { Level, LocationType, Role, Weekday } from '@/types/primitives';
import type { Goal, GoalArea, RecordCategory } from '@/types/teaching';

// Definitions describe a school without ids or dates. They refer to each other by `key`, which is
// unique within the school and becomes the document id through `getSeedId`.

export interface MemberDefinition {
  key: string;
  displayName: string;
  role: Role;
}

export interface StaffDefinition {
  key: string;
  name: string;
  ownerKey: string;
  memberKey?: string;
  studentKeys: readonly string[];
}

export interface Cell {
  weekday: Weekday;
  period: number;
}

/** Assigns a staff member to `period` on every weekday. */
export interface StaffAssignment {
  staffKey: string;
  period: number;
  note?: string;
}

export interface TimetableOwnerDefinition {
  key: string;
  name: string;
  grade: number;
  ownerKey: string;
  coTeacherKeys?: readonly string[];
  staffAssignments?: readonly StaffAssignment[];
}

export interface ClassDefinition extends TimetableOwnerDefinition {
  kind: LocationType;
  room: string;
  /** One row per period and one column per weekday. An empty string means no slot. */
  subjectGrid: readonly (readonly string[])[];
}

export interface StudentDefinition extends TimetableOwnerDefinition {
  category: string;
  inclusiveClassKey: string;
  specialClassKey?: string;
  /** The special class's subjects that the student attends. Other periods are inclusive. */
  pullOutSubjects: readonly string[];
  /** One-to-one lessons with the owning teacher. */
  ownLessons?: readonly (Cell & { subject: string; room: string })[];
  /** A cell without a student slot, in which the two classes therefore clash. */
  clashCell?: Cell;
}

export interface RosterDefinition {
  classes: readonly ClassDefinition[];
  students: readonly StudentDefinition[];
  staff: readonly StaffDefinition[];
}

export interface GoalDefinition {
  key: string;
  studentKey: string;
  text: string;
  area: GoalArea;
  /** The subject of the lessons in which the goal is planned and scored. */
  subject: string;
  /** Negative for a past target date. */
  daysUntilTarget: number;
  /** Oldest first, spread evenly over the past lessons. The first is also the baseline. */
  levels: readonly Level[];
  /** Keyed by index in `levels`. */
  comments?: Readonly<Record<number, string>>;
  /** The minimum age of the latest evaluation. */
  unscoredDayCount?: number;
  status?: Goal['status'];
  levelLabels?: readonly string[];
  teachingChange?: { levelIndex: number; note: string };
}

export interface RecordDefinition {
  studentKey: string;
  authorKey: string;
  /** 1 is the last school day before today. */
  schoolDaysAgo: number;
  category: RecordCategory;
  text: string;
}
