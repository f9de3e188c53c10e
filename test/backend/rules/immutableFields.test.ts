import { Timestamp } from 'firebase-admin/firestore';
import { USERS } from './support/baseline';
import { seedDocument, setUpDatabase } from './support/database';
import { toTombstone } from './support/documents';
import { expectInvalidFields, saveAs, saveAsWriter } from './support/requests';
import { SAMPLE_NAMES, SAMPLES, type SampleName } from './support/samples';

setUpDatabase();

const OTHER_TIME = Date.UTC(2098, 0, 1);

type StoredValueCase = [name: SampleName, field: string, storedValue: unknown];

const IDENTITY_CASES: StoredValueCase[] = [
  ['bellSchedule', 'semesterId', 'semester2'],
  ['calendarDay', 'semesterId', 'semester2'],
  ['evaluation', 'goalId', 'goal2'],
  ['evaluation', 'studentId', 'student2'],
  ['evaluation', 'authorId', USERS.coTeacher],
  ['lessonPlan', 'authorId', USERS.coTeacher],
  ['lessonLog', 'authorId', USERS.coTeacher],
  ['record', 'studentId', 'student2'],
  ['record', 'authorId', USERS.coTeacher],
  ['announcement', 'authorId', USERS.secondAdmin],
];

const SERVER_FIELD_CASES: StoredValueCase[] = [
  ['school', 'subscriptionCode', 'ZZZZ'],
  ['school', 'subscriptionEndsAt', OTHER_TIME],
  ['school', 'seatLimit', 5],
  ['school', 'seatCount', 5],
  ['semester', 'active', true],
  ['staff', 'membershipId', USERS.unassignedStaff],
  ['staff', 'studentIds', ['student1']],
  ['announcement', 'emailStatus', 'failed'],
  ['notificationPref', 'pushToken', 'token1'],
];

/** Returns one case for each sample that has `field`. */
function getFieldCases(field: string, storedValue: unknown): StoredValueCase[] {
  const names = SAMPLE_NAMES.filter((name) => field in SAMPLES[name]);
  return names.map((name) => [name, field, storedValue]);
}

// The written document is valid in itself, so only the stored value explains the denial.
test.each<StoredValueCase>([
  ...IDENTITY_CASES,
  ...getFieldCases('schoolId', 'school2'),
  ...getFieldCases('ownerTeacherId', USERS.coTeacher),
  ['goal', 'createdAt', OTHER_TIME],
  ['record', 'createdAt', OTHER_TIME],
  ['announcement', 'createdAt', OTHER_TIME],
  ['goal', 'studentId', 'student2'],
  ['attachmentChunk', 'authorId', USERS.coTeacher],
  ['attachmentChunk', 'recordId', 'record2'],
])('an edit of a %s preserves %s', async (name, field, storedValue) => {
  await seedDocument({ ...SAMPLES[name], [field]: storedValue });
  expect(await saveAsWriter(SAMPLES[name])).toBe('denied');
  await seedDocument(SAMPLES[name]);
  expect(await saveAsWriter(SAMPLES[name])).toBe('allowed');
});

describe.each<StoredValueCase>([...IDENTITY_CASES, ['record', 'schoolId', 'school2']])(
  '%s.%s',
  (name, field, storedValue) => {
    const sample = SAMPLES[name];
    const tombstone = toTombstone(sample);

    test.each([
      ['a tombstone', sample, tombstone],
      ['a creation over a tombstone', tombstone, sample],
    ])('is preserved by %s', async (_, stored, written) => {
      await seedDocument({ ...stored, [field]: storedValue });
      expect(await saveAsWriter(written)).toBe('denied');
      await seedDocument(stored);
      expect(await saveAsWriter(written)).toBe('allowed');
    });
  },
);

test.each(SERVER_FIELD_CASES)(
  'an edit of a %s preserves the server-only %s',
  async (name, field, storedValue) => {
    const stored = { ...SAMPLES[name], [field]: storedValue };
    await seedDocument(stored);
    await expectInvalidFields(stored, { [field]: SAMPLES[name][field] });
  },
);

test('an edit of a school preserves the server-only subscriptionStatus', () =>
  expectInvalidFields(SAMPLES.school, { subscriptionStatus: 'expired' }));

test('an edit of a notificationPref cannot set a pushToken', async () => {
  await seedDocument(SAMPLES.notificationPref);
  await expectInvalidFields(SAMPLES.notificationPref, { pushToken: 'token1' });
});

test('an edit of a school preserves createdAt to the millisecond', async () => {
  await seedDocument({ ...SAMPLES.school, createdAt: new Timestamp(1, 500_000) });
  await expectInvalidFields(SAMPLES.school, { createdAt: 1001 }, { createdAt: 1000 });
});

describe.each(['schoolClass', 'student'] as const)('the teachers of a %s', (name) => {
  const sample = SAMPLES[name];

  beforeEach(() => seedDocument(sample));

  test.each([USERS.coTeacher, USERS.otherTeacher, USERS.admin])(
    'coTeacherIds is changed by the owner, not by %s',
    async (userId) => {
      const fields = { coTeacherIds: [USERS.coTeacher, USERS.otherTeacher, USERS.admin] };
      expect(await saveAs(userId, sample, fields)).toBe('denied');
      expect(await saveAs(USERS.owner, sample, fields)).toBe('allowed');
    },
  );

  test.each([USERS.owner, USERS.coTeacher])(
    'ownerTeacherId is not changed by %s',
    async (userId) => {
      expect(await saveAs(userId, sample, { ownerTeacherId: USERS.coTeacher })).toBe('denied');
      expect(await saveAs(userId, sample)).toBe('allowed');
    },
  );
});
