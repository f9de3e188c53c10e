import { getStaffWeek } from '@/lib/schedule/staffWeek';
import {
  applyCellAssignments,
  listUnassignedStudents,
  repeatAssignmentDaily,
} from '@/lib/staff/slotAssignment';
import { listSlotOptions } from '@/lib/staff/slotOptions';
import { buildWeekCells } from '@/lib/staff/weekSummary';
import { buildSchoolClass, buildStaff, buildStudent } from '@/test/support/builders';
import { buildClassSlot, buildInheritedSlot, buildSchedule } from '@/test/support/schedules';

const cell = { semesterId: 'semester1', weekday: 1, period: 1 } as const;
const staff = buildStaff({ id: 'rosa' });
const inclusiveClass = buildSchoolClass({ id: 'general', name: '3-1', kind: 'inclusive' });
const specialClass = buildSchoolClass({ id: 'sunflower' });
const mina = buildStudent({ id: 'mina', inclusiveClassId: 'general', specialClassId: 'sunflower' });
const owen = buildStudent({ id: 'owen', name: 'Owen Baker', inclusiveClassId: 'general' });
const scienceSlot = buildClassSlot('general', {
  ...cell,
  location: 'inclusive',
  subject: 'Science',
});
const speechSlot = buildClassSlot('sunflower', { ...cell, location: 'special', subject: 'Speech' });
const assignedSlot = buildInheritedSlot('mina', {
  ...cell,
  location: 'inclusive',
  staffIds: ['rosa'],
});

function buildSchoolSchedule(slots) {
  return buildSchedule({
    schoolClasses: [inclusiveClass, specialClass],
    students: [mina, owen],
    staff: [staff],
    slots,
  });
}

function applyAssignment(slots, owner, locations) {
  return applyCellAssignments(buildSchoolSchedule(slots), owner, 'semester1', [
    { staffId: 'rosa', cell, locations },
  ]);
}

describe('applyCellAssignments', () => {
  it('keeps the other staff and the other slots of a class', () => {
    const slots = [
      { ...speechSlot, staffIds: ['sam'] },
      buildClassSlot('sunflower', { period: 2 }),
    ];
    expect(applyAssignment(slots, specialClass, ['special'])).toMatchObject([
      { period: 2, staffIds: [] },
      { period: 1, staffIds: ['sam', 'rosa'] },
    ]);
  });

  it("creates an inherited slot for a student's class lesson", () => {
    expect(applyAssignment([scienceSlot], mina, ['inclusive'])).toMatchObject([
      { inherited: true, subject: '', staffIds: ['rosa'] },
    ]);
  });

  it('leaves a clash between the classes unresolved', () => {
    expect(applyAssignment([scienceSlot, speechSlot], mina, ['special'])).toMatchObject([
      { location: 'inclusive', staffIds: [] },
      { location: 'special', staffIds: ['rosa'] },
    ]);
  });

  it('deletes an inherited slot that held only the assignment', () => {
    expect(applyAssignment([scienceSlot, assignedSlot], mina, [])).toEqual([]);
  });

  it('keeps an inherited slot that resolves a clash', () => {
    expect(applyAssignment([scienceSlot, speechSlot, assignedSlot], mina, [])).toMatchObject([
      { location: 'inclusive', staffIds: [] },
    ]);
  });

  it('keeps an inherited slot that has a note', () => {
    const slots = [scienceSlot, { ...assignedSlot, note: 'Sits in front' }];
    expect(applyAssignment(slots, mina, [])).toMatchObject([
      { note: 'Sits in front', staffIds: [] },
    ]);
  });
});

it("lists assigned options first, then those of the staff member's students", () => {
  const schedule = buildSchoolSchedule([scienceSlot, assignedSlot]);
  const options = listSlotOptions(
    schedule,
    [inclusiveClass, specialClass, owen, mina],
    { ...staff, studentIds: ['owen'] },
    cell,
  );
  expect(options.map(({ label }) => label)).toEqual([
    'Mina Kang',
    'Owen Baker',
    '3-1 (whole class)',
  ]);
});

it('finds a student who has a slot with the staff member but is not assigned', () => {
  const schedule = buildSchoolSchedule([scienceSlot, assignedSlot]);
  expect(
    listUnassignedStudents(schedule, staff, getStaffWeek(schedule, 'rosa', 'semester1')),
  ).toEqual([mina]);
});

it('names only the accompanied student in the cell of a class lesson', () => {
  const week = getStaffWeek(buildSchoolSchedule([scienceSlot, assignedSlot]), 'rosa', 'semester1');
  expect(buildWeekCells(week)).toMatchObject([{ subject: 'Science', detail: 'Mina' }]);
});

describe('repeatAssignmentDaily', () => {
  const tuesdayScienceSlot = buildClassSlot('general', { weekday: 2, location: 'inclusive' });
  const tuesdaySpeechSlot = buildClassSlot('sunflower', { weekday: 2, location: 'special' });

  function applyDailyAssignment(slots, locations) {
    const schedule = buildSchoolSchedule(slots);
    const assignments = repeatAssignmentDaily(schedule, mina, { staffId: 'rosa', cell, locations });
    return applyCellAssignments(schedule, mina, 'semester1', assignments);
  }

  it('assigns the only lesson of each weekday, in either location', () => {
    expect(applyDailyAssignment([scienceSlot, tuesdaySpeechSlot], ['inclusive'])).toMatchObject([
      { weekday: 1, location: 'inclusive', staffIds: ['rosa'] },
      { weekday: 2, location: 'special', staffIds: ['rosa'] },
    ]);
  });

  it('assigns only the selected location on a weekday with a clash', () => {
    const slots = [scienceSlot, tuesdayScienceSlot, tuesdaySpeechSlot];
    expect(applyDailyAssignment(slots, ['inclusive'])).toMatchObject([
      { weekday: 1, location: 'inclusive', staffIds: ['rosa'] },
      { weekday: 2, location: 'inclusive', staffIds: ['rosa'] },
      { weekday: 2, location: 'special', staffIds: [] },
    ]);
  });

  it('unassigns every weekday when no location is selected', () => {
    const tuesdayAssignedSlot = buildInheritedSlot('mina', {
      weekday: 2,
      location: 'special',
      staffIds: ['rosa'],
    });
    const slots = [scienceSlot, assignedSlot, tuesdaySpeechSlot, tuesdayAssignedSlot];
    expect(applyDailyAssignment(slots, [])).toEqual([]);
  });
});
