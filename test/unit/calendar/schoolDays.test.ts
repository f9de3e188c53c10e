import fc from 'fast-check';

import { getDateStatus } from '@/lib/calendar/dateStatus';
import {
  countSchoolDays,
  findNextSchoolDay,
  getSemesterProgress,
  getSemesterWeekNumber,
  listSchoolDays,
} from '@/lib/calendar/schoolDays';
import { addDays } from '@/lib/time/dates';
import { buildSemester } from '@/test/support/builders';
import { assertProperty } from '@/test/support/properties';
import { BAYLESS_CALENDAR, BAYLESS_SEMESTER } from '@/test/support/publishedSchools';
import { buildSchedule } from '@/test/support/schedules';

const fall = BAYLESS_SEMESTER;
const spring = buildSemester({
  id: 'spring',
  startDate: '2025-01-06',
  endDate: '2025-05-23',
  active: false,
});
const calendar = buildSchedule({ ...BAYLESS_CALENDAR, semesters: [spring, fall] });

test.each([
  ['2024-08-19', 'beforeSemesters', { nextSemester: fall }],
  ['2024-08-20', 'schoolDay', { semester: fall, weekday: 2 }],
  ['2024-08-24', 'weekend', { semester: fall }],
  ['2024-11-28', 'dayOff', { name: 'Thanksgiving' }],
  ['2024-12-20', 'schoolDay', { semester: fall }],
  ['2024-12-23', 'betweenSemesters', { previousSemester: fall, nextSemester: spring }],
  ['2025-01-06', 'schoolDay', { semester: spring }],
  ['2025-05-26', 'afterSemesters', { previousSemester: spring }],
])('the status of %s is %s', (date, kind, details) => {
  expect(getDateStatus(calendar, date)).toMatchObject({ kind, ...details });
});

test('a school without semesters has its own status', () => {
  expect(getDateStatus(buildSchedule({ semesters: [] }), '2024-08-20')).toEqual({
    kind: 'noSemesters',
  });
});

test('Bayless has 82 school days in fall 2024', () => {
  expect(countSchoolDays(calendar, fall)).toEqual({
    total: 82,
    months: [
      { month: '2024-08', count: 9 },
      { month: '2024-09', count: 20 },
      { month: '2024-10', count: 22 },
      { month: '2024-11', count: 16 },
      { month: '2024-12', count: 15 },
    ],
  });
});

test.each([
  ['2024-08-30', '2024-09-03'],
  ['2024-11-26', '2024-12-02'],
  ['2024-12-20', '2025-01-06'],
  ['2025-05-23', null],
])('the school day after %s is %s', (date, expected) => {
  expect(findNextSchoolDay(calendar, date)).toBe(expected);
});

test('findNextSchoolDay never skips a school day', () => {
  const schoolDays = listSchoolDays(calendar, {
    startDate: fall.startDate,
    endDate: spring.endDate,
  });
  assertProperty(
    fc.property(fc.nat(365), (offset) => {
      const date = addDays('2024-07-01', offset);
      expect(findNextSchoolDay(calendar, date)).toBe(schoolDays.find((day) => day > date) ?? null);
    }),
  );
});

test.each([
  ['2024-08-19', null],
  ['2024-08-20', 1],
  ['2024-08-25', 1],
  ['2024-08-26', 2],
])('the week number of %s is %s', (date, expected) => {
  expect(getSemesterWeekNumber(fall, date)).toBe(expected);
});

test.each([
  ['2024-08-01', 0],
  ['2024-09-02', 9],
  ['2024-09-03', 10],
  ['2025-02-03', 82],
])('the day number of %s is %i', (date, dayNumber) => {
  expect(getSemesterProgress(calendar, fall, date)).toEqual({ dayNumber, dayCount: 82 });
});
