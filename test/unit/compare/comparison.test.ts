import { LOCATION_TYPES } from '@/constants/enums';
import { compareWeek } from '@/lib/compare/comparison';
import { resolveClashes, restoreCells } from '@/lib/compare/resolution';
import { listMissedSubjects, listSettingTotals } from '@/lib/compare/summary';
import type { ScheduleData } from '@/lib/schedule/schedule';
import {
  buildBellSchedule,
  buildSchoolClass,
  buildSemester,
  buildStudent,
} from '@/test/support/builders';
import {
  buildClassSlot,
  buildInheritedSlot,
  buildSchedule,
  buildStudentSlot,
} from '@/test/support/schedules';
import type { Slot } from '@/types/timetable';

const MINA = buildStudent({ id: 'mina', inclusiveClassId: 'general', specialClassId: 'resource' });

function buildInclusiveSlot(overrides: Partial<Slot> = {}) {
  return buildClassSlot('general', { location: 'inclusive', subject: 'Science', ...overrides });
}

function compareSlots(slots: Slot[], overrides: Partial<ScheduleData> = {}) {
  const schedule = buildSchedule({
    schoolClasses: [
      buildSchoolClass({ id: 'general', kind: 'inclusive' }),
      buildSchoolClass({ id: 'resource' }),
    ],
    students: [MINA],
    slots,
    ...overrides,
  });
  return { schedule, comparison: compareWeek(schedule, MINA, buildSemester()) };
}

describe('compareWeek', () => {
  test('shades the inclusive lesson that the student is pulled out of', () => {
    const { grids } = compareSlots([buildInclusiveSlot(), buildStudentSlot('mina')]).comparison;
    expect(grids.inclusive.cells).toMatchObject([
      { marker: 'shaded', slot: { subject: 'Science' } },
    ]);
    expect(grids.special.cells).toMatchObject([{ marker: undefined, slot: { subject: 'Math' } }]);
  });

  test('shades a pull-out period that has no inclusive lesson', () => {
    const { grids } = compareSlots([buildClassSlot('resource')]).comparison;
    expect(grids.inclusive.cells).toMatchObject([{ marker: 'shaded', slot: null }]);
  });

  test('marks a special lesson as faint when the student stays inclusive', () => {
    const { grids } = compareSlots([
      buildInclusiveSlot(),
      buildClassSlot('resource'),
      buildInheritedSlot('mina', { location: 'inclusive' }),
    ]).comparison;
    expect(grids.special.cells).toMatchObject([{ marker: 'faint' }]);
  });
});

describe.each(LOCATION_TYPES)('resolveClashes to %s', (location) => {
  test('adds an inherited slot for a clash between the classes', () => {
    const { clashes } = compareSlots([buildInclusiveSlot(), buildClassSlot('resource')]).comparison;
    expect(resolveClashes([], clashes, location)).toMatchObject([
      { weekday: 1, period: 1, location, inherited: true, subject: '' },
    ]);
  });

  test('removes only the other own slot of the selected clash', () => {
    const slots = [1, 2].flatMap((period) => [
      buildStudentSlot('mina', { period, location: 'inclusive' }),
      buildStudentSlot('mina', { period, location: 'special' }),
    ]);
    const { clashes } = compareSlots(slots).comparison;
    expect(resolveClashes(slots, clashes.slice(0, 1), location)).toMatchObject([
      { period: 1, location, inherited: false },
      { period: 2 },
      { period: 2 },
    ]);
  });
});

test('restoreCells keeps later changes to other cells', () => {
  const removedSlot = buildStudentSlot('mina', { period: 1 });
  const laterSlot = buildStudentSlot('mina', { period: 2 });
  expect(restoreCells([laterSlot], [removedSlot], [removedSlot])).toEqual([laterSlot, removedSlot]);
});

describe('listSettingTotals', () => {
  test("uses each weekday's bells and omits periods that are not held", () => {
    const thirtyMinuteWednesday = buildBellSchedule({ weekdays: [3] });
    const { schedule, comparison } = compareSlots(
      [
        buildInclusiveSlot({ weekday: 1 }),
        buildClassSlot('resource', { weekday: 3, period: 1 }),
        buildClassSlot('resource', { weekday: 3, period: 2 }),
      ],
      { bellSchedules: [thirtyMinuteWednesday] },
    );
    expect(listSettingTotals(schedule, comparison)).toEqual([
      { setting: 'inclusive', periodCount: 1, minuteCount: 40, percent: 57 },
      { setting: 'pulledOut', periodCount: 1, minuteCount: 30, percent: 43 },
    ]);
  });

  test('counts a clash in neither setting', () => {
    const { schedule, comparison } = compareSlots([
      buildInclusiveSlot(),
      buildClassSlot('resource'),
    ]);
    expect(listSettingTotals(schedule, comparison)).toMatchObject([
      { setting: 'inclusive', percent: 0 },
      { setting: 'pulledOut', percent: 0 },
      { setting: 'clash', percent: 100 },
    ]);
  });
});

test('listMissedSubjects groups spellings of a subject and omits attended subjects', () => {
  const { schedule, comparison } = compareSlots([
    buildInclusiveSlot({ period: 1, subject: 'Science' }),
    buildInclusiveSlot({ period: 2, subject: 'science' }),
    buildInclusiveSlot({ period: 3, subject: 'Music' }),
    buildStudentSlot('mina', { period: 1 }),
  ]);
  expect(listMissedSubjects(schedule, comparison)).toEqual([
    { subject: 'Science', missedCount: 1, periodCount: 2, missedMinuteCount: 40 },
  ]);
});
