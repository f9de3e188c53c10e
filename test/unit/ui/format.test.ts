import { formatDate, formatDateRange, formatRelativeDate, formatWeekday } from '@/lib/format/dates';
import { formatGrade, getInitials } from '@/lib/format/names';
import {
  formatDuration,
  formatRelativeTime,
  formatShortTime,
  formatTime,
} from '@/lib/format/times';

test('formatDate keeps the stored calendar day', () => {
  expect(formatDate('2026-10-13', 'withWeekday')).toBe('Tue, Oct 13');
});

test.each([
  ['2026-12-18', 'Aug 31 – Dec 18'],
  ['2027-01-15', 'Aug 31, 2026 – Jan 15, 2027'],
  ['2026-08-31', 'Aug 31'],
])('formatDateRange from 2026-08-31 to %s is %s', (endDate, expected) => {
  expect(formatDateRange({ startDate: '2026-08-31', endDate })).toBe(expected);
});

test.each([
  ['2026-10-12', 'Yesterday'],
  ['2026-10-14', 'Tomorrow'],
  ['2026-10-15', 'Oct 15'],
])('formatRelativeDate of %s on 2026-10-13 is %s', (date, expected) => {
  expect(formatRelativeDate(date, '2026-10-13')).toBe(expected);
});

test('formatWeekday numbers Monday as 1', () => {
  expect(formatWeekday(1)).toBe('Monday');
});

test('formatTime includes the day period', () => {
  expect(formatTime('13:05')).toBe('1:05 PM');
});

test('formatShortTime omits the day period', () => {
  expect(formatShortTime('13:05')).toBe('1:05');
});

test.each([
  [40, '40 min'],
  [240, '4 h'],
  [80, '1 h 20 min'],
])('formatDuration of %i is %s', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

test.each([
  [-5, 'just now'],
  [1, '1 minute ago'],
  [150, '2 hours ago'],
  [1_440, '1 day ago'],
])('formatRelativeTime after %i minutes is %s', (minutes, expected) => {
  expect(formatRelativeTime(0, minutes * 60_000)).toBe(expected);
});

test('formatGrade names grade 0 Kindergarten', () => {
  expect(formatGrade(0)).toBe('Kindergarten');
});

test.each([
  [' mina  j. kang ', 'MK'],
  ['Theo', 'T'],
  ['', ''],
])('getInitials of "%s" is "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
