import { findCurrentPeriod, getPeriodProgress } from '@/lib/schedule/currentPeriod';
import { getActiveUserDay, getUserDay, hasTimetable } from '@/lib/schedule/userDay';
import { getZonedDateTime } from '@/lib/time/zones';
import { buildMembership, buildPeriodTime, buildSemester } from '@/test/support/builders';
import { GRIFFITHS_SCHOOL } from '@/test/support/publishedSchools';
import { buildDayOff, buildStudentSlot, parsePeriodSpans } from '@/test/support/schedules';

import { buildRosterSchedule, MONDAY, specialMath } from './fixtures';

const teacher = buildMembership();
const fall2025 = buildSemester({ startDate: '2025-09-01', endDate: '2025-12-19' });

test("a phone in Los Angeles shows the Seoul school's current period", () => {
  const schedule = buildRosterSchedule({
    semesters: [fall2025],
    slots: [buildStudentSlot('mina', { weekday: 2 })],
  });
  const { date, time } = getZonedDateTime(Date.parse('2025-09-08T17:10-07:00'), 'Asia/Seoul');
  const { periods } = getActiveUserDay(schedule, teacher, date);
  expect(findCurrentPeriod(periods, time)).toMatchObject({ start: '09:00', end: '09:40' });
});

test.each([
  ['2025-11-27', { status: { kind: 'dayOff', name: 'Thanksgiving' }, ownLessons: [] }],
  ['2025-12-04', { status: { kind: 'schoolDay' }, ownLessons: [{ subject: 'Math' }] }],
])('a day off affects only its own date: %s', (date, expected) => {
  const schedule = buildRosterSchedule({
    semesters: [fall2025],
    calendarDays: [buildDayOff('2025-11-27', 'Thanksgiving')],
    slots: [buildStudentSlot('mina', { weekday: 4 })],
  });
  expect(getActiveUserDay(schedule, teacher, date)).toMatchObject(expected);
});

test('a deleted period has no lesson', () => {
  const schedule = buildRosterSchedule({
    periodTimes: [buildPeriodTime({ number: 1 })],
    slots: [specialMath, buildStudentSlot('mina', { period: 2 })],
  });
  expect(getUserDay(schedule, teacher, MONDAY).ownLessons).toMatchObject([{ period: 1 }]);
});

test('a moved period keeps its slot', () => {
  const schedule = buildRosterSchedule({
    periodTimes: [buildPeriodTime({ start: '08:00', end: '08:40' })],
    slots: [specialMath],
  });
  expect(getUserDay(schedule, teacher, MONDAY).ownLessons).toMatchObject([
    { slotId: specialMath.id, start: '08:00' },
  ]);
});

test.each([
  [MONDAY, []],
  ['2026-09-16', ['Wednesday']],
])('the bell schedule names of %s are %j', (date, expected) => {
  const schedule = buildRosterSchedule({
    ...GRIFFITHS_SCHOOL,
    slots: [buildStudentSlot('mina', { weekday: 3 })],
  });
  expect(getUserDay(schedule, teacher, date).bellScheduleNames).toEqual(expected);
});

describe('in an inactive semester', () => {
  const schedule = buildRosterSchedule({
    semesters: [buildSemester({ active: false })],
    slots: [specialMath],
  });

  test('getUserDay has the lessons', () => {
    expect(getUserDay(schedule, teacher, MONDAY).ownLessons).toHaveLength(1);
  });

  test('getActiveUserDay has none', () => {
    expect(getActiveUserDay(schedule, teacher, MONDAY)).toMatchObject({
      status: { kind: 'inactiveSemester' },
      periods: [],
    });
  });
});

test.each([
  ['teacher1', true],
  ['teacher3', false],
])('hasTimetable for %s is %s', (userId, expected) => {
  const schedule = buildRosterSchedule({ slots: [buildStudentSlot('mina', { weekday: 5 })] });
  expect(hasTimetable(schedule, buildMembership({ userId }), 'semester1')).toBe(expected);
});

test.each([
  ['10:54', undefined],
  ['11:59', 1],
  ['12:00', 2],
  ['12:50', undefined],
])('at %s the current period is %s', (time, expected) => {
  expect(findCurrentPeriod(parsePeriodSpans('10:55-12:00 12:00-12:50'), time)?.number).toBe(
    expected,
  );
});

test.each([
  ['09:50', { minutesLeft: 40, elapsedFraction: 0 }],
  ['10:12', { minutesLeft: 18, elapsedFraction: 0.55 }],
  ['10:30', null],
])('the progress of 09:50–10:30 at %s is %j', (time, expected) => {
  expect(getPeriodProgress({ start: '09:50', end: '10:30' }, time)).toEqual(expected);
});
