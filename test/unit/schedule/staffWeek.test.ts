import { findTimetableStaffClashes, getStaffWeek } from '@/lib/schedule/staffWeek';
import { buildBellSchedule, buildStudent } from '@/test/support/builders';
import { KOREAN_SCHOOL } from '@/test/support/publishedSchools';
import { buildSchedule, buildStudentSlot } from '@/test/support/schedules';
import type { Slot } from '@/types/timetable';

const school = {
  ...KOREAN_SCHOOL,
  students: [3, 4, 5].map((grade) => buildStudent({ id: `grade${grade}`, grade })),
};

function buildAideSlot(grade: number, period: number, overrides: Partial<Slot> = {}) {
  return buildStudentSlot(`grade${grade}`, { period, staffIds: ['rosa'], ...overrides });
}

function getAideWeek(slots: Slot[]) {
  return getStaffWeek(buildSchedule({ ...school, slots }), 'rosa', 'semester1');
}

test("grade 5's period 5 clashes with grade 3's period 6", () => {
  expect(getAideWeek([buildAideSlot(5, 5), buildAideSlot(3, 6)]).clashes).toMatchObject([
    { staffId: 'rosa', lessons: [{ end: '13:40' }, { start: '13:35' }] },
  ]);
});

test("grade 3's period 5 does not clash with grade 5's period 5", () => {
  expect(getAideWeek([buildAideSlot(3, 5), buildAideSlot(5, 5)])).toMatchObject({
    clashes: [],
    minuteCount: 80,
  });
});

test('a group lesson is not a clash', () => {
  const slots = [buildAideSlot(3, 1, { room: '104' }), buildAideSlot(4, 1, { room: '104' })];
  expect(getAideWeek(slots)).toMatchObject({ lessons: [{ room: '104' }], clashes: [] });
});

test('overlapping minutes count once', () => {
  expect(getAideWeek([buildAideSlot(5, 5), buildAideSlot(3, 6)]).minuteCount).toBe(75);
});

test('equal times on different weekdays do not clash', () => {
  const slots = [buildAideSlot(3, 1, { weekday: 2 }), buildAideSlot(4, 1)];
  expect(getAideWeek(slots)).toMatchObject({
    lessons: [{ weekday: 1 }, { weekday: 2 }],
    clashes: [],
  });
});

test('a weekday schedule that separates the periods removes the clash', () => {
  const mondayBells = buildBellSchedule({ weekdays: [1], periods: school.periodTimes });
  const schedule = buildSchedule({
    ...school,
    bellSchedules: [...school.bellSchedules, mondayBells],
    slots: [buildAideSlot(5, 5), buildAideSlot(3, 6)],
  });
  expect(getStaffWeek(schedule, 'rosa', 'semester1').clashes).toEqual([]);
});

test('a preview of unsaved slots reports their clash', () => {
  const draftSlot = buildAideSlot(3, 6);
  const schedule = buildSchedule({ ...school, slots: [buildAideSlot(5, 5)] });
  const preview = schedule.replaceTimetableSlots(draftSlot.timetableId, [draftSlot]);
  expect(findTimetableStaffClashes(preview, draftSlot)).toHaveLength(1);
});

test('a timetable does not report clashes between other timetables', () => {
  const ownSlot = buildAideSlot(4, 1);
  const schedule = buildSchedule({
    ...school,
    slots: [ownSlot, buildAideSlot(5, 5), buildAideSlot(3, 6)],
  });
  expect(findTimetableStaffClashes(schedule, ownSlot)).toEqual([]);
});
