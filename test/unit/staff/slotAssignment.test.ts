import { getStaffWeek } from '@/lib/schedule/staffWeek';
import { applyCellAssignment, listUnassignedStudents } from '@/lib/staff/slotAssignment';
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
  return applyCellAssignment(buildSchoolSchedule(slots), owner, {
    staffId: 'rosa',
    cell,
    locations,
  });
}

describe('applyCellAssignment', () => {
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
