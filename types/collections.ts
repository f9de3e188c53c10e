import type { BellSchedule, CalendarDay, PeriodTime, Semester } from './calendar';
import type { SchoolDocument, Versioned } from './primitives';
import type { SchoolClass, Staff, Student } from './roster';
import type {
  Announcement,
  AnnouncementRead,
  FormerMember,
  InviteCode,
  Membership,
  NotificationPref,
  School,
} from './school';
import type { Goal, GoalEvaluation, LessonLog, LessonPlan, StudentRecord } from './teaching';
import type { Slot, Timetable } from './timetable';

/** The document type of each synced Firestore collection. */
export interface Collections {
  schools: School;
  memberships: Membership;
  formerMembers: FormerMember;
  inviteCodes: InviteCode;
  semesters: Semester;
  periodTimes: PeriodTime;
  bellSchedules: BellSchedule;
  calendarDays: CalendarDay;
  schoolClasses: SchoolClass;
  students: Student;
  staff: Staff;
  timetables: Timetable;
  slots: Slot;
  goals: Goal;
  goalEvaluations: GoalEvaluation;
  lessonPlans: LessonPlan;
  lessonLogs: LessonLog;
  records: StudentRecord;
  announcements: Announcement;
  announcementReads: AnnouncementRead;
  notificationPrefs: NotificationPref;
}

export type CollectionName = keyof Collections;

export type MetadataField = keyof SchoolDocument | keyof Versioned;

/** A document without the metadata that the sync layer maintains. */
export type Fields<Name extends CollectionName> = Omit<Collections[Name], MetadataField>;

/** The live documents of the named collections: the input of the rules in `lib/`. */
export type SchoolData<Name extends CollectionName> = {
  readonly [Key in Name]: readonly Collections[Key][];
};
