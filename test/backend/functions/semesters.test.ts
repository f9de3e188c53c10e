import { Timestamp } from 'firebase-admin/firestore';

import {
  buildBellSchedule,
  buildCalendarDay,
  buildPeriodTime,
  buildTimetable,
} from '@/test/support/builders';

import { getOutcome, readDocument } from './support/backend';
import { createSchool } from './support/school';

const readSemesters = (ids) => Promise.all(ids.map((id) => readDocument('semesters', id)));

describe('activateSemester', () => {
  test('deactivates the previous semester and advances both versions', async () => {
    const { admin, addSemester } = await createSchool();
    const ids = await Promise.all([true, false, false].map((active) => addSemester({ active })));

    await admin.call('activateSemester', { semesterId: ids[1] });

    expect(await readSemesters(ids)).toMatchObject([
      { active: false, version: 2 },
      { active: true, version: 2 },
      { active: false, version: 1 },
    ]);
  });

  test('leaves one semester active after simultaneous calls', async () => {
    const { signInAs, addSemester } = await createSchool();
    const admins = await Promise.all([signInAs('admin'), signInAs('admin')]);
    const ids = await Promise.all(admins.map(() => addSemester({ active: false })));

    await Promise.all(
      admins.map((admin, index) => admin.call('activateSemester', { semesterId: ids[index] })),
    );

    expect((await readSemesters(ids)).filter(({ active }) => active)).toHaveLength(1);
  });
});

describe('deleteSemester', () => {
  test.each([
    ['periodTimes', buildPeriodTime],
    ['bellSchedules', buildBellSchedule],
    ['calendarDays', buildCalendarDay],
  ])('writes tombstones for its %s', async (name, build) => {
    const { schoolId, admin, addSemester, write } = await createSchool();
    const semesterId = await addSemester();
    const id = await write(name, build({ id: `${semesterId}-child`, semesterId }));

    await admin.call('deleteSemester', { semesterId });

    expect(await readDocument(name, id)).toMatchObject({ schoolId, semesterId, deleted: true });
  });

  test('keeps only metadata in the semester’s tombstone', async () => {
    const { schoolId, admin, addSemester } = await createSchool();
    const semesterId = await addSemester({ editIds: ['edit1'] });

    await admin.call('deleteSemester', { semesterId });

    expect(await readDocument('semesters', semesterId)).toEqual({
      schoolId,
      deleted: true,
      updatedAt: expect.any(Timestamp),
      version: 2,
      editIds: ['edit1', expect.any(String)],
    });
  });

  test.each([
    { deleted: false, expected: 'semesterHasTimetables' },
    { deleted: true, expected: 'accepted' },
  ])('is $expected with a timetable whose deleted is $deleted', async ({ deleted, expected }) => {
    const { admin, addSemester, write } = await createSchool();
    const semesterId = await addSemester();
    await write('timetables', buildTimetable({ semesterId, deleted }));

    expect(await getOutcome(admin.call('deleteSemester', { semesterId }))).toBe(expected);
  });
});
