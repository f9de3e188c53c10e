import type { EpochMillis, IsoDate, Level, SchoolDocument, Versioned } from './primitives';

export type GoalArea =
  'academic' | 'communication' | 'social' | 'behavior' | 'dailyLiving' | 'motor' | 'other';

export interface TeachingChange {
  date: IsoDate;
  note: string;
}

export interface Goal extends SchoolDocument, Versioned {
  studentId: string;
  text: string;
  area: GoalArea;
  targetDate: IsoDate;
  status: 'active' | 'achieved' | 'dropped';
  /** Set exactly when `status` is `achieved`. */
  achievedDate: IsoDate | null;
  baseline: { date: IsoDate; level: Level } | null;
  /** Five labels indexed by level, or null for the default wording. */
  levelLabels: string[] | null;
  teachingChanges: TeachingChange[];
  createdAt: EpochMillis;
}

/** A score given in a lesson has a `period` and the id `{goalId}_{date}_{period}_{authorId}`. */
export interface GoalEvaluation extends SchoolDocument, Versioned {
  goalId: string;
  studentId: string;
  date: IsoDate;
  level: Level;
  comment: string;
  period: number | null;
  /** The lesson's subject; empty when `period` is null. */
  subject: string;
  authorId: string;
  /** Device time of entry; orders evaluations that share a date. */
  createdAt: EpochMillis;
}

export interface LessonPlan extends SchoolDocument, Versioned {
  date: IsoDate;
  period: number | null;
  slotId: string | null;
  /** The timetable's subject when the plan was linked. `subject` is editable and may differ. */
  lessonSubject: string;
  subject: string;
  studentIds: string[];
  goalIds: string[];
  activities: string;
  materials: string;
  /** The evaluation method. */
  evaluation: string;
  authorId: string;
}

export interface LessonLog extends SchoolDocument, Versioned {
  date: IsoDate;
  period: number;
  subject: string;
  studentIds: string[];
  absentStudentIds: string[];
  taught: boolean;
  reflection: string;
  authorId: string;
}

export type RecordCategory = 'behavior' | 'academic' | 'dailyLiving' | 'communication' | 'other';

export interface Attachment {
  id: string;
  kind: 'photo' | 'document';
  name: string;
  mimeType: string;
  byteCount: number;
}

export interface StudentRecord extends SchoolDocument, Versioned {
  studentId: string;
  date: IsoDate;
  category: RecordCategory;
  text: string;
  attachment: Attachment | null;
  authorId: string;
  createdAt: EpochMillis;
}

/**
 * Stored in `attachmentChunks` with the id `{attachmentId}_{index}`, before its record. Chunks are
 * not part of the offline copy, and are deleted without a tombstone.
 */
export interface AttachmentChunk {
  schoolId: string;
  recordId: string;
  attachmentId: string;
  index: number;
  bytes: Uint8Array;
  authorId: string;
}
