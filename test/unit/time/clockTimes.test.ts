import fc from 'fast-check';

import { addMinutes, doTimeSpansOverlap, getMinuteOfDay } from '@/lib/time/clockTimes';
import { assertProperty } from '@/test/support/properties';

test('addMinutes wraps around midnight', () => {
  expect(addMinutes('23:50', 20)).toBe('00:10');
});

test.each([
  ['11:59', true],
  ['12:00', false],
])('a span from %s overlaps one that ends at 12:00: %s', (start, expected) => {
  expect(doTimeSpansOverlap({ start: '10:55', end: '12:00' }, { start, end: '12:50' })).toBe(
    expected,
  );
});

test('getMinuteOfDay inverts addMinutes from midnight', () => {
  assertProperty(
    fc.property(fc.nat(24 * 60 - 1), (minuteCount) => {
      expect(getMinuteOfDay(addMinutes('00:00', minuteCount))).toBe(minuteCount);
    }),
  );
});
