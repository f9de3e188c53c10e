import { getBells } from '@/lib/calendar/bells';
import type { Calendar } from '@/lib/calendar/calendar';
import { buildBellSchedule, buildPeriodTime } from '@/test/support/builders';
import { GRIFFITHS_SCHOOL, KOREAN_SCHOOL } from '@/test/support/publishedSchools';
import { buildDateAssignment, buildDayOff, buildSchedule } from '@/test/support/schedules';

const MONDAY = '2026-09-14';
const WEDNESDAY = '2026-09-16';
const MINIMUM_WEDNESDAY = '2026-09-23';

function listPeriodTimes(calendar: Calendar, date: string, grade: number) {
  const bells = getBells(calendar, date, grade);
  return bells.kind === 'schoolDay' ? bells.periods.map(({ start, end }) => `${start}-${end}`) : [];
}

test.each([
  [1, '09:00-09:40 09:50-10:30 10:40-11:20 11:30-12:10 12:50-13:30'],
  [4, '08:55-09:35 09:45-10:25 10:35-11:15 11:25-12:05 12:15-12:55 13:35-14:15'],
  [5, '09:00-09:40 09:50-10:30 10:40-11:20 11:30-12:10 13:00-13:40 13:50-14:30'],
])('the Korean school has its published bells in grade %i', (grade, expected) => {
  expect(listPeriodTimes(buildSchedule(KOREAN_SCHOOL), MONDAY, grade).join(' ')).toBe(expected);
});

test.each([
  [MONDAY, 7, '11:13-12:07'],
  [MONDAY, 8, '11:43-12:37'],
  [WEDNESDAY, 7, '10:22-10:59'],
  [WEDNESDAY, 8, '10:22-10:59'],
  [MINIMUM_WEDNESDAY, 7, '10:22-11:00'],
  [MINIMUM_WEDNESDAY, 8, '10:22-11:00'],
])('period 4 at Griffiths on %s in grade %i is %s', (date, grade, expected) => {
  const calendar = buildSchedule({
    ...GRIFFITHS_SCHOOL,
    calendarDays: [buildDateAssignment(MINIMUM_WEDNESDAY, 'minimumDay')],
  });
  expect(listPeriodTimes(calendar, date, grade)[3]).toBe(expected);
});

test.each([
  [0, 'kindergarten'],
  [1, 'allGrades'],
  [null, 'allGrades'],
])('of two weekday schedules, grade %s gets %s', (grade, expectedId) => {
  const bellSchedules = [
    buildBellSchedule({ id: 'allGrades', weekdays: [1] }),
    buildBellSchedule({ id: 'kindergarten', weekdays: [1], grades: [0] }),
  ];
  expect(getBells(buildSchedule({ bellSchedules }), MONDAY, grade)).toMatchObject({
    bellSchedule: { id: expectedId },
  });
});

test('a date assignment does not apply to other grades', () => {
  const calendar = buildSchedule({
    ...GRIFFITHS_SCHOOL,
    calendarDays: [buildDateAssignment(WEDNESDAY, 'grade8')],
  });
  expect(getBells(calendar, WEDNESDAY, 7)).toMatchObject({ bellSchedule: { name: 'Wednesday' } });
});

test('an assignment to a deleted schedule is ignored', () => {
  const calendar = buildSchedule({ calendarDays: [buildDateAssignment(MONDAY, 'deleted')] });
  expect(getBells(calendar, MONDAY, 3)).toMatchObject({ kind: 'schoolDay', bellSchedule: null });
});

test('a day off takes precedence over a date assignment', () => {
  const calendar = buildSchedule({
    ...GRIFFITHS_SCHOOL,
    calendarDays: [buildDateAssignment(MONDAY, 'minimumDay'), buildDayOff(MONDAY, 'Snow day')],
  });
  expect(getBells(calendar, MONDAY, 7)).toMatchObject({ kind: 'dayOff', name: 'Snow day' });
});

test('a period deleted from the regular periods is not held on a named schedule', () => {
  const calendar = buildSchedule({
    ...GRIFFITHS_SCHOOL,
    periodTimes: [buildPeriodTime({ number: 2 })],
  });
  expect(listPeriodTimes(calendar, WEDNESDAY, 7)).toEqual(['08:36-09:21']);
});

test('a named schedule keeps the labels of the regular periods', () => {
  const calendar = buildSchedule({
    ...GRIFFITHS_SCHOOL,
    periodTimes: [buildPeriodTime({ label: 'Advisory' })],
  });
  expect(getBells(calendar, WEDNESDAY, 7)).toMatchObject({ periods: [{ label: 'Advisory' }] });
});
