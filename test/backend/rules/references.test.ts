import { getStoredDocument, purgeDocument, seedDocument, setUpDatabase } from './support/database';
import { toTombstone, type TestDocument } from './support/documents';
import { expectInvalidFields, saveAsWriter } from './support/requests';
import { SAMPLES } from './support/samples';

setUpDatabase();

type ReferenceCase = [description: string, document: TestDocument, targetPath: string];

const scheduledDay = { ...SAMPLES.calendarDay, bellScheduleId: 'bellSchedule1' };
const enrolledStudent = {
  ...SAMPLES.student,
  inclusiveClassId: 'inclusiveClass',
  specialClassId: 'specialClass',
};

/** Looked up only when the reference is new. */
const DATA_REFERENCES: ReferenceCase[] = [
  ['calendarDay.semesterId', SAMPLES.calendarDay, 'semesters/semester1'],
  ['calendarDay.bellScheduleId', scheduledDay, 'bellSchedules/bellSchedule1'],
  ['student.inclusiveClassId', enrolledStudent, 'schoolClasses/inclusiveClass'],
  ['student.specialClassId', enrolledStudent, 'schoolClasses/specialClass'],
  ['timetable.semesterId', SAMPLES.studentTimetable, 'semesters/semester1'],
  ['slot.period', SAMPLES.studentSlot, 'periodTimes/semester1_1'],
  ['evaluation.goalId', SAMPLES.evaluation, 'goals/goal1'],
  ['record.studentId', SAMPLES.record, 'students/student1'],
];

/** Looked up on every write, because the target names the writers. */
const OWNERSHIP_REFERENCES: ReferenceCase[] = [
  ['classTimetable.ownerId', SAMPLES.classTimetable, 'schoolClasses/specialClass'],
  ['studentTimetable.ownerId', SAMPLES.studentTimetable, 'students/student1'],
  ['goal.studentId', SAMPLES.goal, 'students/student1'],
];

function seedAsDeleted(target: TestDocument) {
  return seedDocument({ ...target, deleted: true });
}

function seedInOtherSchool(target: TestDocument) {
  return seedDocument({ ...target, schoolId: 'school2' });
}

describe.each([...DATA_REFERENCES, ...OWNERSHIP_REFERENCES])(
  'a new %s',
  (_, document, targetPath) => {
    test.each([
      ['missing', purgeDocument],
      ['deleted', seedAsDeleted],
      ['in another school', seedInOtherSchool],
    ])('denies a parent that is %s', async (_state, invalidateTarget) => {
      const target = getStoredDocument(targetPath)!;
      await purgeDocument(document);
      await invalidateTarget(target);
      expect(await saveAsWriter(document)).toBe('denied');
      await seedDocument(target);
      expect(await saveAsWriter(document)).toBe('allowed');
    });
  },
);

test.each(DATA_REFERENCES)(
  'an unchanged %s may refer to a deleted parent',
  async (_, document, targetPath) => {
    await seedDocument(document);
    await seedDocument(toTombstone(getStoredDocument(targetPath)!));
    expect(await saveAsWriter(document)).toBe('allowed');
  },
);

test('a changed reference is looked up', async () => {
  await seedDocument(SAMPLES.student);
  await expectInvalidFields(enrolledStudent, { specialClassId: 'missing' });
});

test('a creation over a tombstone looks up its unchanged reference', async () => {
  await seedDocument(toTombstone(SAMPLES.record));
  await purgeDocument(SAMPLES.student);
  expect(await saveAsWriter(SAMPLES.record)).toBe('denied');
  await seedDocument(SAMPLES.student);
  expect(await saveAsWriter(SAMPLES.record)).toBe('allowed');
});

test('an orphaned slot can be tombstoned', async () => {
  await seedDocument(SAMPLES.studentSlot);
  await seedDocument(toTombstone(SAMPLES.periodTime));
  expect(await saveAsWriter(toTombstone(SAMPLES.studentSlot))).toBe('allowed');
});

test('a calendarDay denies a bellSchedule with another semesterId', () =>
  expectInvalidFields(scheduledDay, { semesterId: 'semester2' }));

test.each([
  ['missing', 'denied', purgeDocument],
  ['in another school', 'denied', seedInOtherSchool],
  ['withdrawn', 'allowed', seedAsDeleted],
])('an announcementRead of an announcement that is %s is %s', async (_, expected, seedTarget) => {
  await seedTarget(SAMPLES.announcement);
  expect(await saveAsWriter(SAMPLES.announcementRead)).toBe(expected);
});
