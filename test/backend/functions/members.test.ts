import { buildRecord, buildSlot, buildTimetable } from '@/test/support/builders';

import { getOutcome, readDocument } from './support/backend';
import { addLinkedAide, createSchool, createSoloSchool } from './support/school';

const readMembership = ({ userId }) => readDocument('memberships', userId);
const removeMember = (admin, { userId }, successor) =>
  admin.call('removeMember', { userId, successorId: successor?.userId ?? null });
const changeRole = (admin, { userId }, role, successor) =>
  admin.call('changeMemberRole', { userId, role, successorId: successor?.userId ?? null });
const leaveSchool = (member, successor) =>
  member.call('leaveSchool', { successorId: successor?.userId ?? null });

describe.each([
  ['removal', ({ admin, teacher }) => removeMember(admin, teacher), { status: 'removed' }],
  ['leaving', ({ teacher }) => leaveSchool(teacher), { deleted: true }],
])('%s', (_name, endMembership, expectedMembership) => {
  test('ends the membership and frees its seat', async () => {
    const school = await createSchool();
    await endMembership(school);
    expect(await readMembership(school.teacher)).toMatchObject(expectedMembership);
    expect(await readDocument('schools', school.schoolId)).toMatchObject({ seatCount: 1 });
  });

  test('keeps the member’s records under their name', async () => {
    const school = await createSchool();
    const { userId } = school.teacher;
    const recordId = await school.write('records', buildRecord({ id: userId, authorId: userId }));

    await endMembership(school);

    expect(await readDocument('records', recordId)).toMatchObject({ authorId: userId });
    expect(await readDocument('formerMembers', `${school.schoolId}_${userId}`)).toMatchObject({
      displayName: 'Dana Reyes',
    });
  });

  test('frees only one seat when repeated', async () => {
    const school = await createSchool();
    await endMembership(school);
    await getOutcome(endMembership(school));
    expect(await readDocument('schools', school.schoolId)).toMatchObject({ seatCount: 1 });
  });
});

describe.each([
  [
    'removing a teacher',
    ({ admin, teacher }, successor) => removeMember(admin, teacher, successor),
  ],
  [
    'making a teacher staff',
    ({ admin, teacher }, successor) => changeRole(admin, teacher, 'staff', successor),
  ],
])('%s', (_name, endTeaching) => {
  test('hands students, classes and staff entries to the successor', async () => {
    const school = await createSchool();
    const successor = await school.signInAs('teacher');
    const ownerTeacherId = school.teacher.userId;
    const studentId = await school.addStudent({ ownerTeacherId, coTeacherIds: [successor.userId] });
    const classId = await school.addClass({ ownerTeacherId });
    const staffId = await school.addStaff({ ownerTeacherId });

    await endTeaching(school, successor);

    const expected = { ownerTeacherId: successor.userId, version: 2 };
    expect(await readDocument('students', studentId)).toMatchObject({
      ...expected,
      coTeacherIds: [],
    });
    expect(await readDocument('schoolClasses', classId)).toMatchObject(expected);
    expect(await readDocument('staff', staffId)).toMatchObject(expected);
  });

  test('removes the teacher from the slots that name them', async () => {
    const school = await createSchool();
    const key = { ownerId: await school.addStudent() };
    const timetableId = await school.write('timetables', buildTimetable(key));
    const slotId = await school.write(
      'slots',
      buildSlot({ ...key, teacherId: school.teacher.userId }),
    );

    await endTeaching(school);

    expect(await readDocument('slots', slotId)).toMatchObject({ teacherId: null });
    expect(await readDocument('timetables', timetableId)).toMatchObject({ version: 2 });
  });

  test('needs no successor for a co-teacher', async () => {
    const school = await createSchool();
    const studentId = await school.addStudent({ coTeacherIds: [school.teacher.userId, 'other'] });
    await endTeaching(school);
    expect(await readDocument('students', studentId)).toMatchObject({ coTeacherIds: ['other'] });
  });

  test.each([
    ['nobody', () => undefined, 'successorRequired'],
    ['the teacher', ({ teacher }) => teacher, 'successorRequired'],
    ['another school’s teacher', async () => (await createSchool()).teacher, 'successorRequired'],
    ['a staff member', ({ signInAs }) => signInAs('staff'), 'notTeacher'],
  ])('refuses %s as an owner’s successor', async (_description, getSuccessor, reason) => {
    const school = await createSchool();
    await school.addStudent({ ownerTeacherId: school.teacher.userId });
    expect(await getOutcome(endTeaching(school, await getSuccessor(school)))).toBe(reason);
  });
});

describe.each([
  ['removal', (admin, successor) => removeMember(admin, admin, successor)],
  ['demotion', (admin, successor) => changeRole(admin, admin, 'teacher', successor)],
  ['leaving', leaveSchool],
])('the last administrator’s %s', (_name, resign) => {
  test('requires a successor', async () => {
    expect(await getOutcome(resign((await createSchool()).admin))).toBe('successorRequired');
  });

  test('promotes the successor', async () => {
    const { admin, teacher } = await createSchool();
    await resign(admin, teacher);
    expect(await readMembership(teacher)).toMatchObject({ role: 'admin' });
  });

  test('is refused for the only member', async () => {
    expect(await getOutcome(resign((await createSoloSchool()).admin))).toBe('onlyMember');
  });
});

test('one of two administrators who leave at once is refused', async () => {
  const { admin, signInAs } = await createSchool();
  const admins = [admin, await signInAs('admin')];
  const outcomes = await Promise.all(admins.map((member) => getOutcome(leaveSchool(member))));
  expect(outcomes.sort()).toEqual(['accepted', 'successorRequired']);
});

test('a leaver’s students pass to an administrator', async () => {
  const { admin, teacher, addStudent } = await createSchool();
  const studentId = await addStudent({ ownerTeacherId: teacher.userId });
  await leaveSchool(teacher);
  expect(await readDocument('students', studentId)).toMatchObject({ ownerTeacherId: admin.userId });
});

test('an administrator who becomes a teacher keeps their students', async () => {
  const { admin, teacher, addStudent } = await createSchool();
  const studentId = await addStudent({ ownerTeacherId: admin.userId });
  await changeRole(admin, admin, 'teacher', teacher);
  expect(await readDocument('students', studentId)).toMatchObject({ ownerTeacherId: admin.userId });
});

test.each([
  ['is removed', (admin, aide) => removeMember(admin, aide)],
  ['becomes a teacher', (admin, aide) => changeRole(admin, aide, 'teacher')],
  ['succeeds the last administrator', (admin, aide) => leaveSchool(admin, aide)],
])('an aide who %s is unlinked', async (_description, changeMembership) => {
  const school = await createSchool();
  const aide = await addLinkedAide(school, { ownerTeacherId: school.admin.userId });

  await changeMembership(school.admin, aide);

  expect(await readMembership(aide)).toMatchObject({ staffId: null });
  expect(await readDocument('staff', aide.staffId)).toMatchObject({ membershipId: null });
});
