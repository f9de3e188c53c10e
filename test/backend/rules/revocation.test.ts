import { without } from 'es-toolkit/array';
import { USERS } from './support/baseline';
import { resetDatabase, seedDocument, seedFields, setUpDatabase } from './support/database';
import { getAs, saveAs, saveAsWriter } from './support/requests';
import { SAMPLE_NAMES, SAMPLES, getWriterId } from './support/samples';

setUpDatabase();

const SCHOOL_DATA_NAMES = without(SAMPLE_NAMES, 'announcementRead', 'notificationPref');
const { assignedStaff } = USERS;

describe.each([
  ['status expired', { subscriptionStatus: 'expired' }],
  ['a past end time', { subscriptionEndsAt: Date.UTC(2020, 0, 1) }],
])('a subscription with %s', (_, expiry) => {
  beforeEach(() => seedFields('schools/school1', expiry));

  test.each(SCHOOL_DATA_NAMES)('denies writing a %s', async (name) => {
    expect(await saveAsWriter(SAMPLES[name], name === 'school' ? expiry : {})).toBe('denied');
    await resetDatabase();
    expect(await saveAsWriter(SAMPLES[name])).toBe('allowed');
  });

  test.each(SAMPLE_NAMES)('allows reading a %s', async (name) => {
    if (name !== 'school') await seedDocument(SAMPLES[name]);
    expect(await getAs(USERS.owner, SAMPLES[name])).toBe('allowed');
  });

  test('allows staff to write their announcementRead', async () => {
    const fields = { userId: assignedStaff };
    expect(await saveAs(assignedStaff, SAMPLES.announcementRead, fields)).toBe('allowed');
  });

  test('allows staff to write their notificationPref', async () => {
    const fields = { id: assignedStaff, userId: assignedStaff };
    expect(await saveAs(assignedStaff, SAMPLES.notificationPref, fields)).toBe('allowed');
  });
});

describe.each([
  ['is removed', { status: 'removed' }],
  ['has a membership tombstone', { deleted: true, status: undefined, role: undefined }],
  ['joins another school', { schoolId: 'school2' }],
  ['becomes staff', { role: 'staff' }],
])('a writer who %s', (_, membershipFields) => {
  test.each(SCHOOL_DATA_NAMES)('cannot write their %s', async (name) => {
    await seedFields(`memberships/${getWriterId(SAMPLES[name])}`, membershipFields);
    expect(await saveAsWriter(SAMPLES[name])).toBe('denied');
    await resetDatabase();
    expect(await saveAsWriter(SAMPLES[name])).toBe('allowed');
  });
});

test('an administrator who becomes a teacher cannot edit their announcement', async () => {
  expect(await saveAsWriter(SAMPLES.announcement)).toBe('allowed');
  await seedFields(`memberships/${USERS.admin}`, { role: 'teacher' });
  expect(await saveAsWriter(SAMPLES.announcement)).toBe('denied');
});

describe.each([
  ['unassigned', 'staff/staff1', { studentIds: [] }],
  ['assigned to an archived student', 'students/student1', { archived: true }],
  ['unlinked', `memberships/${assignedStaff}`, { staffId: null }],
  ['removed', `memberships/${assignedStaff}`, { status: 'removed' }],
])('a staff member who is %s', (_, path, fields) => {
  test.each(['student', 'studentTimetable', 'studentSlot'] as const)(
    'cannot read the %s',
    async (name) => {
      await seedDocument(SAMPLES[name]);
      expect(await getAs(assignedStaff, SAMPLES[name])).toBe('allowed');
      await seedFields(path, fields);
      expect(await getAs(assignedStaff, SAMPLES[name])).toBe('denied');
    },
  );
});

test('a removed staff member cannot read a slot that names them', async () => {
  await seedDocument({ ...SAMPLES.studentSlot, staffIds: ['staff2'] });
  expect(await getAs(USERS.unassignedStaff, SAMPLES.studentSlot)).toBe('allowed');
  await seedFields(`memberships/${USERS.unassignedStaff}`, { status: 'removed' });
  expect(await getAs(USERS.unassignedStaff, SAMPLES.studentSlot)).toBe('denied');
});

test('a removed member cannot read their announcementRead', async () => {
  await seedDocument(SAMPLES.announcementRead);
  expect(await getAs(USERS.owner, SAMPLES.announcementRead)).toBe('allowed');
  await seedFields(`memberships/${USERS.owner}`, { status: 'removed' });
  expect(await getAs(USERS.owner, SAMPLES.announcementRead)).toBe('denied');
});
