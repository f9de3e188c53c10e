import { buildSlot, buildTimetable } from '@/test/support/builders';

import { getOutcome, readDocument } from './support/backend';
import { createSchool } from './support/school';

describe('setTeachers', () => {
  test('lets an administrator hand over another teacher’s class', async () => {
    const { admin, teacher, addClass } = await createSchool();
    const id = await addClass({ ownerTeacherId: teacher.userId });
    const teachers = { ownerTeacherId: admin.userId, coTeacherIds: [teacher.userId] };

    await admin.call('setTeachers', { collection: 'schoolClasses', id, ...teachers });

    expect(await readDocument('schoolClasses', id)).toMatchObject({ ...teachers, version: 2 });
  });

  async function setCoTeachers({ teacher, addStudent }, coTeacherIds) {
    const ownerTeacherId = teacher.userId;
    const id = await addStudent({ ownerTeacherId });
    await teacher.call('setTeachers', { collection: 'students', id, ownerTeacherId, coTeacherIds });
    return readDocument('students', id);
  }

  test('drops duplicates and the owner from the co-teachers', async () => {
    const school = await createSchool();
    const { admin, teacher } = school;
    const student = await setCoTeachers(school, [admin.userId, teacher.userId, admin.userId]);
    expect(student.coTeacherIds).toEqual([admin.userId]);
  });

  test.each([
    ['a staff member', (school) => school.signInAs('staff')],
    ['a removed teacher', (school) => school.signInAs('teacher', { status: 'removed' })],
    ['another school’s teacher', async () => (await createSchool()).teacher],
  ])('refuses %s as a co-teacher', async (_description, createUser) => {
    const school = await createSchool();
    const { userId } = await createUser(school);
    expect(await getOutcome(setCoTeachers(school, [userId]))).toBe('notTeacher');
  });

  test('refuses a co-teacher as the caller', async () => {
    const { admin, teacher, addStudent } = await createSchool();
    const id = await addStudent({ ownerTeacherId: admin.userId, coTeacherIds: [teacher.userId] });
    const input = { collection: 'students', id, ownerTeacherId: teacher.userId, coTeacherIds: [] };
    expect(await getOutcome(teacher.call('setTeachers', input))).toBe('permissionDenied');
  });
});

describe('deleteClass', () => {
  test('deletes the class with its timetables and slots', async () => {
    const { teacher, addClass, write } = await createSchool();
    const classId = await addClass({ coTeacherIds: [teacher.userId] });
    const key = { ownerType: 'class', ownerId: classId };
    const timetableId = await write('timetables', buildTimetable(key));
    const slotId = await write('slots', buildSlot(key));

    await teacher.call('deleteClass', { classId });

    expect(await readDocument('schoolClasses', classId)).toMatchObject({ deleted: true });
    expect(await readDocument('timetables', timetableId)).toMatchObject({ ...key, deleted: true });
    expect(await readDocument('slots', slotId)).toMatchObject({ timetableId, deleted: true });
  });

  test.each(['inclusiveClassId', 'specialClassId'])('refuses a student’s %s', async (field) => {
    const { teacher, addClass, addStudent } = await createSchool();
    const classId = await addClass({ ownerTeacherId: teacher.userId });
    await addStudent({ [field]: classId });

    expect(await getOutcome(teacher.call('deleteClass', { classId }))).toBe('classHasStudents');
  });
});
