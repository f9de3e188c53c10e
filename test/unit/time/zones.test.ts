import fc from 'fast-check';

import { getInstant, getZonedDateTime, isTimeZone, listTimeZones } from '@/lib/time/zones';
import { assertProperty } from '@/test/support/properties';

const instantArbitrary = fc.integer({ min: Date.UTC(2024, 0, 1), max: Date.UTC(2031, 0, 1) });

test('Monday evening in Los Angeles is Tuesday morning at a school in Seoul', () => {
  const instant = Date.parse('2025-09-08T17:10-07:00');
  expect(getZonedDateTime(instant, 'Asia/Seoul')).toEqual({ date: '2025-09-09', time: '09:10' });
});

test.each([
  ['2026-03-06', '2026-03-06T13:50Z'],
  ['2026-03-09', '2026-03-09T12:50Z'],
])('08:50 in New York on %s is %s', (date, expected) => {
  expect(getInstant(date, '08:50', 'America/New_York')).toBe(Date.parse(expected));
});

test.each([
  ['Asia/Seoul', true],
  ['Asia/Calcutta', true],
  ['UTC', true],
  ['Mars/Olympus', false],
])('isTimeZone(%j) is %s', (name, expected) => {
  expect(isTimeZone(name)).toBe(expected);
});

test('the zone data covers the next two years (upgrade moment-timezone if this fails)', () => {
  const year = new Date().getUTCFullYear() + 2;
  expect(getZonedDateTime(Date.UTC(year, 6, 1, 12), 'America/New_York').time).toBe('08:00');
});

test('getZonedDateTime agrees with Intl', () => {
  const zoneArbitrary = fc.constantFrom(
    'America/New_York',
    'Asia/Kathmandu',
    'Australia/Sydney',
    'Europe/London',
  );
  assertProperty(
    fc.property(instantArbitrary, zoneArbitrary, (instant, timeZone) => {
      const { date, time } = getZonedDateTime(instant, timeZone);
      const isoFormatter = new Intl.DateTimeFormat('sv', {
        timeZone,
        dateStyle: 'short',
        timeStyle: 'short',
      });
      expect(`${date} ${time}`).toBe(isoFormatter.format(instant));
    }),
  );
});

test('a date and time survive a round trip through getInstant in every zone', () => {
  assertProperty(
    fc.property(instantArbitrary, fc.constantFrom(...listTimeZones()), (instant, timeZone) => {
      const { date, time } = getZonedDateTime(instant, timeZone);
      expect(getZonedDateTime(getInstant(date, time, timeZone), timeZone)).toEqual({ date, time });
    }),
  );
});
