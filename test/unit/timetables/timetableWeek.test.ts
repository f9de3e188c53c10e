import { buildTimetableWeek } from '@/lib/timetables/timetableWeek';
import { buildClassSlot, buildInheritedSlot, buildStudentSlot } from '@/test/support/schedules';

import { buildRosterSchedule, mina, specialClass } from './roster';

const science = buildClassSlot('general', { location: 'inclusive', subject: 'Science' });
const speech = buildClassSlot('sunflower', { location: 'special', subject: 'Speech' });

test('a student’s class lessons are faint and own lessons are not', () => {
  const schedule = buildRosterSchedule({
    slots: [science, buildStudentSlot('mina', { period: 2, subject: 'Art' })],
  });
  expect(buildTimetableWeek(schedule, mina, 'semester1').cells).toMatchObject([
    { subject: 'Science', isFaint: true },
    { subject: 'Art', isFaint: false },
  ]);
});

test('a class reports the clashes of its students', () => {
  const schedule = buildRosterSchedule({ slots: [science, speech] });
  expect(buildTimetableWeek(schedule, specialClass, 'semester1')).toMatchObject({
    cells: [{ hasClash: true }],
    clashes: [{ student: mina }],
  });
});

test('a resolved clash no longer counts for the class', () => {
  const schedule = buildRosterSchedule({
    slots: [science, speech, buildInheritedSlot('mina', { location: 'special' })],
  });
  expect(buildTimetableWeek(schedule, specialClass, 'semester1').clashes).toEqual([]);
});

test('a slot in a deleted period is orphaned and has no cell', () => {
  const orphan = buildClassSlot('sunflower', { period: 9 });
  expect(
    buildTimetableWeek(buildRosterSchedule({ slots: [orphan] }), specialClass, 'semester1'),
  ).toMatchObject({ cells: [], orphanedSlots: [orphan] });
});
