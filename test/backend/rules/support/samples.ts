import * as builders from '@/test/support/builders';
import { USERS } from './baseline';
import { applyOverrides, toTestDocument, type TestDocument } from './documents';

const classKey = { ownerType: 'class', ownerId: 'specialClass' } as const;
const evaluation = toTestDocument('goalEvaluations', builders.buildGoalEvaluation());

/** One valid document of each kind that clients write. */
export const SAMPLES = {
  school: toTestDocument('schools', builders.buildSchool()),
  semester: toTestDocument('semesters', builders.buildSemester({ id: 'semester2', active: false })),
  periodTime: toTestDocument('periodTimes', builders.buildPeriodTime()),
  bellSchedule: toTestDocument('bellSchedules', builders.buildBellSchedule()),
  calendarDay: toTestDocument('calendarDays', builders.buildCalendarDay()),
  schoolClass: toTestDocument(
    'schoolClasses',
    builders.buildSchoolClass({ coTeacherIds: [USERS.coTeacher] }),
  ),
  student: toTestDocument('students', builders.buildStudent({ coTeacherIds: [USERS.coTeacher] })),
  staff: toTestDocument('staff', builders.buildStaff({ id: 'staff3' })),
  classTimetable: toTestDocument('timetables', builders.buildTimetable(classKey)),
  studentTimetable: toTestDocument('timetables', builders.buildTimetable()),
  classSlot: toTestDocument('slots', builders.buildSlot(classKey)),
  studentSlot: toTestDocument('slots', builders.buildSlot()),
  goal: toTestDocument('goals', builders.buildGoal()),
  evaluation,
  lessonEvaluation: applyOverrides(evaluation, { period: 1, subject: 'Math' }),
  lessonPlan: toTestDocument('lessonPlans', builders.buildLessonPlan()),
  lessonLog: toTestDocument('lessonLogs', builders.buildLessonLog()),
  record: toTestDocument('records', builders.buildRecord()),
  attachmentChunk: {
    collection: 'attachmentChunks',
    id: 'attachment1_0',
    schoolId: 'school1',
    updatedAt: 0,
    recordId: 'record1',
    attachmentId: 'attachment1',
    index: 0,
    bytes: new Uint8Array(1),
    authorId: USERS.owner,
  } as TestDocument,
  announcement: toTestDocument('announcements', builders.buildAnnouncement()),
  announcementRead: toTestDocument('announcementReads', builders.buildAnnouncementRead()),
  notificationPref: toTestDocument('notificationPrefs', builders.buildNotificationPref()),
};

export type SampleName = keyof typeof SAMPLES;

export const SAMPLE_NAMES = Object.keys(SAMPLES) as SampleName[];

/** Written with their parent's version. */
export const CHILD_SAMPLE_NAMES: SampleName[] = [
  'periodTime',
  'bellSchedule',
  'classSlot',
  'studentSlot',
];

export const DELETABLE_SAMPLE_NAMES: SampleName[] = [
  ...CHILD_SAMPLE_NAMES,
  'calendarDay',
  'evaluation',
  'lessonEvaluation',
  'lessonPlan',
  'lessonLog',
  'record',
  'announcement',
];

const ADMIN_COLLECTIONS = [
  'schools',
  'semesters',
  'periodTimes',
  'bellSchedules',
  'calendarDays',
  'announcements',
];

/** Returns the id of a user who may write `sample`. */
export function getWriterId(sample: TestDocument) {
  return ADMIN_COLLECTIONS.includes(sample.collection) ? USERS.admin : USERS.owner;
}
