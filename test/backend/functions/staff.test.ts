import { buildSlot, buildTimetable } from '@/test/support/builders';

import { getOutcome, readDocument } from './support/backend';
import { addLinkedAide, createSchool } from './support/school';

describe('assignStudents', () => {
  const assignStudents = (caller, input) =>
    caller.call('assignStudents', {
      addedStudentIds: [],
      removedStudentIds: [],
      editId: 'edit1',
      ...input,
    });

  test('changes the caller’s students and keeps the others', async () => {
    const { teacher, addStudent, addStaff } = await createSchool();
    const addedId = await addStudent({ coTeacherIds: [teacher.userId] });
    const removedId = await addStudent({ ownerTeacherId: teacher.userId });
    const staffId = await addStaff({ studentIds: ['other', removedId] });

    await assignStudents(teacher, {
      staffId,
      addedStudentIds: [addedId],
      removedStudentIds: [removedId],
    });

    expect(await readDocument('staff', staffId)).toMatchObject({ studentIds: ['other', addedId] });
  });

  test('ignores a replayed edit', async () => {
    const { admin, addStudent, addStaff } = await createSchool();
    const studentIds = [await addStudent()];
    const staffId = await addStaff();

    await assignStudents(admin, { staffId, addedStudentIds: studentIds, editId: 'edit1' });
    await assignStudents(admin, { staffId, removedStudentIds: studentIds, editId: 'edit2' });
    await assignStudents(admin, { staffId, addedStudentIds: studentIds, editId: 'edit1' });

    expect(await readDocument('staff', staffId)).toMatchObject({
      studentIds: [],
      version: 3,
      editIds: ['edit1', 'edit2'],
    });
  });

  test('refuses a teacher who removes another teacher’s student', async () => {
    const { teacher, addStudent, addStaff } = await createSchool();
    const studentIds = [await addStudent()];
    const input = { staffId: await addStaff({ studentIds }), removedStudentIds: studentIds };
    expect(await getOutcome(assignStudents(teacher, input))).toBe('permissionDenied');
  });

  test('refuses another school’s student', async () => {
    const { admin, addStaff } = await createSchool();
    const addedStudentIds = [await (await createSchool()).addStudent()];
    const input = { staffId: await addStaff(), addedStudentIds };
    expect(await getOutcome(assignStudents(admin, input))).toBe('notFound');
  });
});

test('renameStaff lets an administrator rename any entry', async () => {
  const { admin, addStaff } = await createSchool();
  const staffId = await addStaff();
  await admin.call('renameStaff', { staffId, name: ' Sam Ito ' });
  expect(await readDocument('staff', staffId)).toMatchObject({ name: 'Sam Ito', version: 2 });
});

describe('removeStaff', () => {
  test('deletes the entry and unlinks its account', async () => {
    const school = await createSchool();
    const { staffId, userId } = await addLinkedAide(school);

    await school.admin.call('removeStaff', { staffId });

    expect(await readDocument('staff', staffId)).toMatchObject({ deleted: true });
    expect(await readDocument('memberships', userId)).toMatchObject({ staffId: null });
  });

  test('clears the entry from slots and advances their timetable’s version once', async () => {
    const { admin, addStaff, addStudent, write } = await createSchool();
    const staffId = await addStaff();
    const ownerId = await addStudent();
    const timetableId = await write('timetables', buildTimetable({ ownerId }));
    const slotIds = await Promise.all(
      [1, 2].map((period) =>
        write('slots', buildSlot({ ownerId, period, staffIds: [staffId, 'other'] })),
      ),
    );

    await admin.call('removeStaff', { staffId });

    const slots = await Promise.all(slotIds.map((id) => readDocument('slots', id)));
    expect(slots).toMatchObject([{ staffIds: ['other'] }, { staffIds: ['other'] }]);
    expect(await readDocument('timetables', timetableId)).toMatchObject({
      version: 2,
      updatedBy: admin.userId,
    });
  });
});

describe('linkStaffAccount', () => {
  const readLink = async ({ staffId, userId }) => ({
    staffId: (await readDocument('memberships', userId)).staffId,
    userId: (await readDocument('staff', staffId)).membershipId,
  });
  const NO_LINK = { staffId: null, userId: null };

  test('writes both sides of the link', async () => {
    const { admin, addStaff, signInAs } = await createSchool();
    const link = { staffId: await addStaff(), userId: (await signInAs('staff')).userId };
    await admin.call('linkStaffAccount', link);
    expect(await readLink(link)).toEqual(link);
  });

  test('clears the previous links of the entry and the account', async () => {
    const school = await createSchool();
    const [first, second] = await Promise.all([addLinkedAide(school), addLinkedAide(school)]);

    await school.admin.call('linkStaffAccount', { staffId: first.staffId, userId: second.userId });

    expect(await readLink({ staffId: second.staffId, userId: first.userId })).toEqual(NO_LINK);
  });

  test('unlinks when userId is null', async () => {
    const school = await createSchool();
    const aide = await addLinkedAide(school);
    await school.admin.call('linkStaffAccount', { staffId: aide.staffId, userId: null });
    expect(await readLink(aide)).toEqual(NO_LINK);
  });

  test('refuses a teacher’s account', async () => {
    const { admin, teacher, addStaff } = await createSchool();
    const link = { staffId: await addStaff(), userId: teacher.userId };
    expect(await getOutcome(admin.call('linkStaffAccount', link))).toBe('notStaff');
  });

  test('refuses another school’s account', async () => {
    const { admin, addStaff } = await createSchool();
    const { userId } = await (await createSchool()).signInAs('staff');
    const link = { staffId: await addStaff(), userId };
    expect(await getOutcome(admin.call('linkStaffAccount', link))).toBe('notFound');
  });
});
