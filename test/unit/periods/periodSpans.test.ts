import { findPeriodError } from '@/lib/periods/bellsErrors';
import {
  canShiftPeriods,
  listSkippedNumbers,
  shiftPeriods,
  suggestPeriod,
} from '@/lib/periods/periodSpans';
import { formatPeriodSpans, parsePeriodSpans } from '@/test/support/schedules';

const PERIODS = parsePeriodSpans('09:00-09:40 09:50-10:30 10:40-11:20');

function listErrors(text) {
  const periods = parsePeriodSpans(text);
  return periods.map((period) => findPeriodError(period, periods));
}

function omitPeriod(periodNumber) {
  return PERIODS.filter(({ number }) => number !== periodNumber);
}

describe('findPeriodError', () => {
  test('accepts periods that touch', () => {
    expect(listErrors('10:55-12:00 12:00-12:50')).toEqual([undefined, undefined]);
  });

  test('names the overlapped period on the later row', () => {
    expect(listErrors('09:00-09:40 09:39-10:30')).toEqual([
      undefined,
      'Overlaps period 1, which ends at 9:40 AM.',
    ]);
  });

  test('finds an overlap with a period that is not adjacent', () => {
    expect(listErrors('09:00-12:00 09:50-10:30 10:40-11:20')[2]).toMatch('Overlaps period 1');
  });

  test.each(['09:00-08:59', '09:00-09:00'])('rejects %s', (text) => {
    expect(listErrors(text)).toEqual(['Period 1 must end after it starts at 9:00 AM.']);
  });

  test('rejects AM typed for PM', () => {
    expect(listErrors('11:30-12:10 01:00-01:40')[1]).toBe(
      'Must come after period 1, which ends at 12:10 PM.',
    );
  });
});

describe('shifting', () => {
  test('moves the period and all later ones', () => {
    expect(formatPeriodSpans(shiftPeriods(PERIODS, 2, -5))).toBe(
      '09:00-09:40 09:45-10:25 10:35-11:15',
    );
  });

  test.each([
    [-540, true],
    [-541, false],
    [759, true],
    [760, false],
  ])('an offset of %i minutes is allowed: %s', (offsetMinutes, expected) => {
    expect(canShiftPeriods(PERIODS, 1, offsetMinutes)).toBe(expected);
  });
});

describe('adding a period', () => {
  test.each(PERIODS)('suggests the even spacing for period $number', (period) => {
    expect(suggestPeriod(omitPeriod(period.number), period.number)).toEqual(period);
  });

  test('does not wrap past midnight', () => {
    expect(suggestPeriod(parsePeriodSpans('22:50-23:30'), 2).end).toBe('23:59');
  });

  test('offers a skipped number', () => {
    expect(listSkippedNumbers(omitPeriod(2))).toEqual([2]);
  });
});
