import fc from 'fast-check';

import {
  addDays,
  addMonths,
  addWeeks,
  doDateRangesOverlap,
  getDaysBetween,
  getWeekDates,
  getWeekday,
  isIsoDate,
  listDates,
} from '@/lib/time/dates';
import { assertProperty } from '@/test/support/properties';

const dateArbitrary = fc.nat(4000).map((offset) => addDays('2022-01-01', offset));

test.each([
  ['2028-02-29', true],
  ['2026-02-29', false],
  ['2026-9-1', false],
  ['', false],
])('isIsoDate(%j) is %s', (text, expected) => {
  expect(isIsoDate(text)).toBe(expected);
});

test.each([
  ['2026-09-14', 1],
  ['2026-09-18', 5],
  ['2026-09-19', null],
  ['2026-09-20', null],
])('the weekday of %s is %s', (date, expected) => {
  expect(getWeekday(date)).toBe(expected);
});

test('a Sunday belongs to the preceding week, also across a year boundary', () => {
  expect(getWeekDates('2027-01-03')).toEqual([
    '2026-12-28',
    '2026-12-29',
    '2026-12-30',
    '2026-12-31',
    '2027-01-01',
  ]);
});

test('addMonths clamps to the end of a shorter month', () => {
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
});

test('listDates includes both ends', () => {
  expect(listDates({ startDate: '2028-02-28', endDate: '2028-03-01' })).toEqual([
    '2028-02-28',
    '2028-02-29',
    '2028-03-01',
  ]);
});

test('a reversed range has no dates', () => {
  expect(listDates({ startDate: '2026-09-14', endDate: '2026-09-01' })).toEqual([]);
});

test.each([
  ['2026-09-30', true],
  ['2026-10-01', false],
])('a range from %s overlaps September: %s', (startDate, expected) => {
  const september = { startDate: '2026-09-01', endDate: '2026-09-30' };
  expect(doDateRangesOverlap(september, { startDate, endDate: '2026-10-31' })).toBe(expected);
});

test('getDaysBetween inverts addDays', () => {
  assertProperty(
    fc.property(dateArbitrary, fc.integer({ min: -800, max: 800 }), (date, dayCount) => {
      expect(getDaysBetween(date, addDays(date, dayCount))).toBe(dayCount);
    }),
  );
});

test('addWeeks preserves the weekday', () => {
  assertProperty(
    fc.property(dateArbitrary, fc.nat(60), (date, weekCount) => {
      expect(getWeekday(addWeeks(date, weekCount))).toBe(getWeekday(date));
    }),
  );
});
