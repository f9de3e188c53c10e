import fc from 'fast-check';
import * as v from 'valibot';

import { findPeriodError } from '@/lib/periods/bellsErrors';
import { DEFAULT_DAY_LAYOUT, endsBeforeMidnight, generatePeriods } from '@/lib/periods/generator';
import { generatorSchema, getGeneratorInput } from '@/lib/periods/periodForms';
import { getFieldErrors } from '@/test/support/fieldErrors';
import { assertProperty } from '@/test/support/properties';
import { formatPeriodSpans } from '@/test/support/schedules';

const DEFAULT_INPUT = getGeneratorInput(6);

test('lunch replaces the break at its position', () => {
  expect(formatPeriodSpans(generatePeriods(DEFAULT_DAY_LAYOUT))).toBe(
    '09:00-09:40 09:50-10:30 10:40-11:20 11:30-12:10 13:00-13:40 13:50-14:30',
  );
});

test('a day without lunch has only breaks', () => {
  const periods = generatePeriods({ ...DEFAULT_DAY_LAYOUT, periodsBeforeLunch: 0 });
  expect(periods.at(-1)).toEqual({ number: 6, start: '13:10', end: '13:50' });
});

test('generated periods take the given numbers', () => {
  const periods = generatePeriods({ ...DEFAULT_DAY_LAYOUT, periodCount: 2 }, [1, 3, 4]);
  expect(periods.map(({ number }) => number)).toEqual([1, 3]);
});

test('a layout that ends before midnight generates valid periods', () => {
  const layouts = fc.record({
    firstBell: fc.constantFrom('00:00', '07:55', '18:30'),
    periodCount: fc.integer({ min: 1, max: 10 }),
    lessonMinutes: fc.integer({ min: 5, max: 120 }),
    breakMinutes: fc.nat(60),
    periodsBeforeLunch: fc.nat(10),
    lunchMinutes: fc.nat(120),
  });
  assertProperty(
    fc.property(layouts.filter(endsBeforeMidnight), (layout) => {
      const periods = generatePeriods(layout);
      expect(periods.flatMap((period) => findPeriodError(period, periods) ?? [])).toEqual([]);
    }),
  );
});

test.each(['45', ' 45 ', '045', '45 min', '45 Minutes', '45m', '４５'])(
  '%j is 45 minutes',
  (lessonMinutes) => {
    expect(v.parse(generatorSchema, { ...DEFAULT_INPUT, lessonMinutes }).lessonMinutes).toBe(45);
  },
);

test.each(['', 'long', '4', '241', '45.5', '-45'])(
  'the lesson length %j names the allowed range',
  (lessonMinutes) => {
    expect(getFieldErrors(generatorSchema, { ...DEFAULT_INPUT, lessonMinutes })).toEqual({
      lessonMinutes: 'Enter a whole number from 5 to 240.',
    });
  },
);

test('a layout that passes midnight is rejected', () => {
  expect(getFieldErrors(generatorSchema, { ...DEFAULT_INPUT, firstBell: '21:00' })).toEqual({
    firstBell: 'The periods would run past midnight.',
  });
});
