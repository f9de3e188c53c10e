import {
  collection,
  documentId,
  getDocsFromServer,
  orderBy,
  query,
  where,
  type QueryConstraint,
} from 'firebase/firestore';
import { ADMINS, MEMBERS, STUDENT_READERS, TEACHERS, USERS } from './support/baseline';
import { getClientFirestore, seedFields, setUpDatabase } from './support/database';
import { getOutcome, listReaders } from './support/requests';

setUpDatabase();

const SCHOOL_FILTER = where('schoolId', '==', 'school1');
const CURSOR_FILTER = where('updatedAt', '>', new Date(0));
const SYNC_ORDER = [orderBy('updatedAt'), orderBy(documentId())];

const semesterScope = { semesterId: 'semester1' };
const classScope = { ...semesterScope, ownerType: 'class' };
const studentScope = { ...semesterScope, ownerType: 'student', ownerId: 'student1' };

const SYNC_QUERIES: [string, Record<string, string>, string[]][] = [
  ['memberships', {}, MEMBERS],
  ['formerMembers', {}, MEMBERS],
  ['inviteCodes', {}, ADMINS],
  ['semesters', {}, MEMBERS],
  ['periodTimes', {}, MEMBERS],
  ['bellSchedules', {}, MEMBERS],
  ['calendarDays', {}, MEMBERS],
  ['schoolClasses', {}, MEMBERS],
  ['students', {}, TEACHERS],
  ['staff', {}, MEMBERS],
  ['announcements', {}, MEMBERS],
  ['timetables', semesterScope, TEACHERS],
  ['timetables', classScope, MEMBERS],
  ['timetables', studentScope, STUDENT_READERS],
  ['slots', semesterScope, TEACHERS],
  ['slots', classScope, MEMBERS],
  ['slots', studentScope, STUDENT_READERS],
  ['goals', { studentId: 'student1' }, TEACHERS],
  ['goalEvaluations', { studentId: 'student1' }, TEACHERS],
  ['records', { studentId: 'student1' }, TEACHERS],
  ['lessonPlans', { authorId: USERS.owner }, TEACHERS],
  ['lessonLogs', { authorId: USERS.owner }, TEACHERS],
  ['announcementReads', { userId: USERS.assignedStaff }, [...ADMINS, USERS.assignedStaff]],
  ['announcementReads', { userId: USERS.removedMember }, ADMINS],
  ['announcementReads', { announcementId: 'announcement1' }, ADMINS],
];

function createFilters(fieldValues: Record<string, string>) {
  return Object.entries(fieldValues).map(([field, value]) => where(field, '==', value));
}

function queryAs(userId: string, collectionName: string, constraints: QueryConstraint[]) {
  const reference = collection(getClientFirestore(userId), collectionName);
  return getOutcome(getDocsFromServer(query(reference, ...constraints)));
}

function listQueryReaders(collectionName: string, constraints: QueryConstraint[]) {
  return listReaders((userId) => queryAs(userId, collectionName, [SCHOOL_FILTER, ...constraints]));
}

describe.each(SYNC_QUERIES)('the sync query of %s by %j', (name, scope, expectedReaders) => {
  const constraints = [...createFilters(scope), ...SYNC_ORDER];

  test('is allowed for its readers only', async () => {
    expect(await listQueryReaders(name, [CURSOR_FILTER, ...constraints])).toEqual(expectedReaders);
  });

  test('requires the schoolId filter', async () => {
    expect(await queryAs(USERS.admin, name, constraints)).toBe('denied');
    expect(await queryAs(USERS.admin, name, [SCHOOL_FILTER, ...constraints])).toBe('allowed');
  });
});

test.each(['timetables', 'slots'])(
  'only teachers query the %s of an archived student',
  async (name) => {
    await seedFields('students/student1', { archived: true });
    expect(await listQueryReaders(name, createFilters(studentScope))).toEqual(TEACHERS);
  },
);

test('staff query only the slots that name their own staffId', async () => {
  const filters = [
    where('semesterId', '==', 'semester1'),
    where('staffIds', 'array-contains', 'staff2'),
  ];
  expect(await listQueryReaders('slots', filters)).toEqual([...TEACHERS, USERS.unassignedStaff]);
});

test('teachers query lessonPlans by date range', async () => {
  const filters = [where('date', '>=', '2026-09-14'), where('date', '<=', '2026-09-18')];
  expect(await listQueryReaders('lessonPlans', filters)).toEqual(TEACHERS);
});

test.each(['schools', 'attachmentChunks', 'notificationPrefs', 'subscriptionCodes'])(
  'no client queries %s',
  async (name) => {
    expect(await listQueryReaders(name, [])).toEqual([]);
  },
);
