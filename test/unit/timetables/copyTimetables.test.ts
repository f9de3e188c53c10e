import { copyTimetable, planSemesterCopies } from '@/lib/timetables/copyTimetables';
import type { TimetableOwner } from '@/lib/timetables/timetableOwners';
import { buildSemester } from '@/test/support/builders';
import {
  buildClassSlot,
  buildInheritedSlot,
  buildPeriodTimes,
  buildStudentSlot,
} from '@/test/support/schedules';
import type { Slot } from '@/types/timetable';

import { buildRosterSchedule, inclusiveClass, jose, mina, specialClass } from './roster';

describe('copyTimetable to another owner', () => {
  function copyFromMina(slots: Slot[], owner: TimetableOwner) {
    const semesterId = 'semester1';
    return copyTimetable(
      buildRosterSchedule({ slots }),
      { owner: mina, semesterId },
      { owner, semesterId },
    ).slots;
  }

  test('drops notes and staff', () => {
    const slots = [buildStudentSlot('mina', { note: 'Medication at 9', staffIds: ['rosa'] })];
    expect(copyFromMina(slots, jose)).toMatchObject([{ note: '', staffIds: [] }]);
  });

  test('gives a class one slot per cell, in the location of its kind', () => {
    const slots = [
      buildStudentSlot('mina', { location: 'special' }),
      buildStudentSlot('mina', { location: 'inclusive' }),
    ];
    expect(copyFromMina(slots, inclusiveClass)).toMatchObject([{ location: 'inclusive' }]);
  });

  test('resolves an inherited slot for a student outside its class', () => {
    const slots = [
      buildClassSlot('sunflower', { location: 'special', subject: 'Speech' }),
      buildInheritedSlot('mina', { location: 'special' }),
    ];
    expect(copyFromMina(slots, jose)).toMatchObject([{ inherited: false, subject: 'Speech' }]);
  });
});

describe('planSemesterCopies', () => {
  function planCopies(slots: Slot[]) {
    const schedule = buildRosterSchedule({
      slots,
      semesters: [buildSemester(), buildSemester({ id: 'semester2', active: false })],
      periodTimes: buildPeriodTimes('09:00-09:40', 'semester2'),
    });
    return planSemesterCopies(schedule, [specialClass, mina], {
      sourceSemesterId: 'semester1',
      targetSemesterId: 'semester2',
    });
  }

  test('keeps notes and staff', () => {
    const details = { note: 'Bring coins', staffIds: ['rosa'] };
    expect(planCopies([buildStudentSlot('mina', details)])).toMatchObject([
      { owner: mina, slots: [details] },
    ]);
  });

  test('omits and counts the slots whose period the target lacks', () => {
    const slots = [1, 2].map((period) => buildClassSlot('sunflower', { period }));
    expect(planCopies(slots)).toMatchObject([{ slots: [{ period: 1 }], omittedSlotCount: 1 }]);
  });

  test('skips a timetable that already has slots in the target', () => {
    const slots = ['semester1', 'semester2'].map((semesterId) =>
      buildClassSlot('sunflower', { semesterId }),
    );
    expect(planCopies(slots)).toEqual([]);
  });
});
