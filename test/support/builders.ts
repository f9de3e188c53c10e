import {
  getAnnouncementReadId,
  getFormerMemberId,
  getPeriodTimeId,
  getSlotId,
  getTimetableId,
} from '@/lib/documents/ids';
import type { CollectionName, Collections } from '@/types/collections';
import type { Slot } from '@/types/timetable';

// Each builder returns a valid document. The default ids refer to each other (`school1`,
// `semester1`, `student1`, `teacher1`, `admin1`, `goal1`), and derived ids follow the overrides.

const CREATED_AT = Date.UTC(2026, 7, 1);
const EXPIRES_AT = Date.UTC(2099, 0, 1);

const syncMetadata = { updatedAt: CREATED_AT, deleted: false };
const revision = { version: 1, editIds: [] };
const schoolMetadata = { ...syncMetadata, schoolId: 'school1' };
const versionedMetadata = { ...schoolMetadata, ...revision };
const teachers = { ownerTeacherId: 'teacher1', coTeacherIds: [] };
const timetableKey = {
  semesterId: 'semester1',
  ownerType: 'student',
  ownerId: 'student1',
} as const;

function createBuilder<Name extends CollectionName>(
  getDefaultId: (fields: Omit<Collections[Name], 'id'>) => string,
  defaults: Omit<Collections[Name], 'id'>,
) {
  return (overrides: Partial<Collections[Name]> = {}) => {
    const fields = { ...defaults, ...overrides };
    return { id: getDefaultId(fields), ...fields } as Collections[Name];
  };
}

export const buildSchool = createBuilder<'schools'>(({ schoolId }) => schoolId, {
  ...versionedMetadata,
  name: 'Maple Grove Elementary',
  timeZone: 'America/New_York',
  subscriptionCode: 'K7QM',
  subscriptionStatus: 'active',
  subscriptionEndsAt: EXPIRES_AT,
  seatLimit: 15,
  seatCount: 1,
  createdAt: CREATED_AT,
});

export const buildMembership = createBuilder<'memberships'>(({ userId }) => userId, {
  ...schoolMetadata,
  userId: 'teacher1',
  displayName: 'Dana Reyes',
  role: 'teacher',
  status: 'active',
  staffId: null,
  joinedAt: CREATED_AT,
});

export const buildFormerMember = createBuilder<'formerMembers'>(
  ({ schoolId, userId }) => getFormerMemberId(schoolId, userId),
  { ...schoolMetadata, userId: 'former1', displayName: 'Lee Morgan', leftAt: CREATED_AT },
);

export const buildInviteCode = createBuilder<'inviteCodes'>(({ code }) => code, {
  ...schoolMetadata,
  code: 'K7QM4XWD',
  role: 'teacher',
  expiresAt: EXPIRES_AT,
  maxUses: 1,
  uses: 0,
  revoked: false,
  createdAt: CREATED_AT,
});

export const buildSemester = createBuilder<'semesters'>(() => 'semester1', {
  ...versionedMetadata,
  name: 'Fall semester',
  startDate: '2026-08-31',
  endDate: '2026-12-18',
  active: true,
});

export const buildPeriodTime = createBuilder<'periodTimes'>(
  ({ semesterId, number }) => getPeriodTimeId(semesterId, number),
  {
    ...schoolMetadata,
    semesterId: 'semester1',
    number: 1,
    start: '09:00',
    end: '09:40',
    label: '',
  },
);

export const buildBellSchedule = createBuilder<'bellSchedules'>(() => 'bellSchedule1', {
  ...schoolMetadata,
  semesterId: 'semester1',
  name: 'Short day',
  grades: [],
  weekdays: [],
  everyday: false,
  periods: [{ number: 1, start: '09:00', end: '09:30' }],
});

export const buildCalendarDay = createBuilder<'calendarDays'>(
  ({ startDate }) => `day${startDate}`,
  {
    ...versionedMetadata,
    semesterId: 'semester1',
    startDate: '2026-11-26',
    endDate: '2026-11-26',
    bellScheduleId: null,
    name: 'Thanksgiving',
  },
);

export const buildSchoolClass = createBuilder<'schoolClasses'>(() => 'class1', {
  ...versionedMetadata,
  ...teachers,
  name: 'Sunflower',
  kind: 'special',
  grade: 3,
});

export const buildStudent = createBuilder<'students'>(() => 'student1', {
  ...versionedMetadata,
  ...teachers,
  name: 'Mina Kang',
  grade: 3,
  inclusiveClassId: null,
  specialClassId: null,
  category: '',
  archived: false,
});

export const buildStaff = createBuilder<'staff'>(() => 'staff1', {
  ...versionedMetadata,
  name: 'Rosa Diaz',
  ownerTeacherId: 'teacher1',
  membershipId: null,
  studentIds: [],
});

export const buildTimetable = createBuilder<'timetables'>(getTimetableId, {
  ...versionedMetadata,
  ...timetableKey,
  updatedBy: 'teacher1',
});

const buildSlotInTimetable = createBuilder<'slots'>(getSlotId, {
  ...schoolMetadata,
  ...timetableKey,
  timetableId: getTimetableId(timetableKey),
  weekday: 1,
  period: 1,
  location: 'special',
  inherited: false,
  subject: 'Math',
  room: '',
  teacherId: null,
  staffIds: [],
  note: '',
});

export function buildSlot(overrides: Partial<Slot> = {}) {
  const timetableId = getTimetableId({ ...timetableKey, ...overrides });
  return buildSlotInTimetable({ timetableId, ...overrides });
}

export const buildGoal = createBuilder<'goals'>(() => 'goal1', {
  ...versionedMetadata,
  studentId: 'student1',
  text: 'Counts coins up to one dollar',
  area: 'academic',
  targetDate: '2026-10-31',
  status: 'active',
  achievedDate: null,
  baseline: null,
  levelLabels: null,
  teachingChanges: [],
  createdAt: CREATED_AT,
});

export const buildGoalEvaluation = createBuilder<'goalEvaluations'>(() => 'evaluation1', {
  ...versionedMetadata,
  goalId: 'goal1',
  studentId: 'student1',
  date: '2026-09-14',
  level: 2,
  comment: '',
  period: null,
  subject: '',
  authorId: 'teacher1',
  createdAt: CREATED_AT,
});

export const buildLessonPlan = createBuilder<'lessonPlans'>(() => 'plan1', {
  ...versionedMetadata,
  date: '2026-09-14',
  period: 1,
  slotId: null,
  lessonSubject: 'Math',
  subject: 'Math',
  studentIds: ['student1'],
  goalIds: [],
  activities: '',
  materials: '',
  evaluation: '',
  authorId: 'teacher1',
});

export const buildLessonLog = createBuilder<'lessonLogs'>(() => 'log1', {
  ...versionedMetadata,
  date: '2026-09-14',
  period: 1,
  subject: 'Math',
  studentIds: ['student1'],
  absentStudentIds: [],
  taught: false,
  reflection: '',
  authorId: 'teacher1',
});

export const buildRecord = createBuilder<'records'>(() => 'record1', {
  ...versionedMetadata,
  studentId: 'student1',
  date: '2026-09-14',
  category: 'academic',
  text: 'Read a full page aloud.',
  attachment: null,
  authorId: 'teacher1',
  createdAt: CREATED_AT,
});

export const buildAnnouncement = createBuilder<'announcements'>(() => 'announcement1', {
  ...versionedMetadata,
  title: 'Short day on Friday',
  body: 'Buses leave at 12:30.',
  notify: false,
  sendEmail: false,
  emailStatus: null,
  pinned: false,
  visibleUntil: null,
  authorId: 'admin1',
  createdAt: CREATED_AT,
  editedAt: null,
});

export const buildAnnouncementRead = createBuilder<'announcementReads'>(
  ({ announcementId, userId }) => getAnnouncementReadId(announcementId, userId),
  { ...versionedMetadata, announcementId: 'announcement1', userId: 'teacher1' },
);

export const buildNotificationPref = createBuilder<'notificationPrefs'>(({ userId }) => userId, {
  ...syncMetadata,
  ...revision,
  userId: 'teacher1',
  classStart: true,
  leadMinutes: 10,
  changes: true,
  announcements: true,
  pushToken: null,
});
