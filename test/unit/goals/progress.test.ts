import fc from 'fast-check';

import { LEVELS } from '@/constants/enums';
import { getAimLine, getAimValue } from '@/lib/goals/aimLine';
import { getPace, getTrend } from '@/lib/goals/progress';
import { addDays } from '@/lib/time/dates';
import { assertProperty } from '@/test/support/properties';
import type { Level } from '@/types/primitives';

import { buildDailyScores, buildScore, goal } from './fixtures';

const levelsArbitrary = fc.array(fc.constantFrom(...LEVELS), { minLength: 6, maxLength: 40 });

function buildLevelOneScores(septemberDays: number[]) {
  return septemberDays.map((day) => buildScore(`2026-09-${day}`, 1));
}

describe('aim line', () => {
  const aimLine = { startDate: '2026-09-01', startLevel: 1, targetDate: '2026-10-31' } as const;

  test('starts at the baseline', () => {
    expect(getAimLine(goal, [buildScore('2026-09-10', 3)])).toEqual(aimLine);
  });

  test('starts at the first evaluation when there is no baseline', () => {
    expect(getAimLine({ ...goal, baseline: null }, buildDailyScores([1, 3]).reverse())).toEqual(
      aimLine,
    );
  });

  test('is null without a baseline or an evaluation', () => {
    expect(getAimLine({ ...goal, baseline: null }, [])).toBeNull();
  });

  test.each([
    ['2026-08-01', 1],
    ['2026-09-11', 1.5],
    ['2026-09-21', 2],
    ['2026-10-11', 3],
    ['2026-10-31', 4],
    ['2026-12-01', 4],
  ])('on %s is %d', (date, expected) => {
    expect(getAimValue(aimLine, date)).toBe(expected);
  });

  test('never decreases, even when the target is not after the start', () => {
    const dateArbitrary = fc
      .integer({ min: -5, max: 20 })
      .map((offset) => addDays(aimLine.startDate, offset));
    assertProperty(
      fc.property(dateArbitrary, dateArbitrary, (targetDate, date) => {
        const line = { ...aimLine, targetDate };
        expect(getAimValue(line, addDays(date, 1))).toBeGreaterThanOrEqual(getAimValue(line, date));
      }),
    );
  });
});

describe('pace', () => {
  test.each([
    [[], null],
    [[14, 16, 18, 20], 'onTrack'],
    [[21, 23, 25, 28], 'reviewTeaching'],
    [[14, 21, 23, 25, 28], 'reviewTeaching'],
    [[20, 21, 23, 25], 'behindAim'],
    [[21, 23, 25], 'behindAim'],
  ])('with level 1 on September %j is %s', (days, expected) => {
    expect(getPace(goal, buildLevelOneScores(days))).toBe(expected);
  });

  test.each([
    ['2026-09-21', 'reviewTeaching'],
    ['2026-09-22', 'behindAim'],
    ['2026-09-29', null],
  ])('after a teaching change on %s is %s', (date, expected) => {
    const teachingChanges = [
      { date, note: 'Real coins' },
      { date: '2026-09-02', note: 'Picture cards' },
    ];
    expect(getPace({ ...goal, teachingChanges }, buildLevelOneScores([21, 23, 25, 28]))).toBe(
      expected,
    );
  });

  test('does not depend on the order of the evaluations', () => {
    assertProperty(
      fc.property(levelsArbitrary.map(buildDailyScores), (evaluations) => {
        expect(getPace(goal, [...evaluations].reverse())).toBe(getPace(goal, evaluations));
      }),
    );
  });
});

describe('trend', () => {
  test.each<[Level[], string | null]>([
    [[], null],
    [[0, 1, 2, 3, 4], null],
    [[0, 1, 1, 2, 1, 3], 'improving'],
    [[2, 2, 3, 0, 2, 2, 3], 'steady'],
    [[3, 3, 2, 2, 1, 4], 'declining'],
  ])('of %j is %s', (levels, expected) => {
    expect(getTrend(goal, buildDailyScores(levels))).toBe(expected);
  });

  test('ignores the evaluations before the last teaching change', () => {
    const teachingChanges = [{ date: '2026-09-04', note: 'Real coins' }];
    expect(getTrend({ teachingChanges }, buildDailyScores([4, 4, 4, 0, 1, 1, 2, 1, 3]))).toBe(
      'improving',
    );
  });

  test('is improving exactly when the reversed series is declining', () => {
    assertProperty(
      fc.property(levelsArbitrary, (levels) => {
        const trend = getTrend(goal, buildDailyScores(levels));
        const reversedTrend = getTrend(goal, buildDailyScores([...levels].reverse()));
        expect(trend === 'improving').toBe(reversedTrend === 'declining');
      }),
    );
  });
});
