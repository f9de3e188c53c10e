import { range as listIntegers } from 'es-toolkit/math';
import fc from 'fast-check';

import { LEVELS } from '@/constants/enums';
import { describeChart } from '@/lib/goals/chart/describeChart';
import { getChartGeometry, type ChartData } from '@/lib/goals/chart/geometry';
import { findNearestPoint } from '@/lib/goals/chart/points';
import { getFullRange, listRangeOptions } from '@/lib/goals/chart/ranges';
import { addDays } from '@/lib/time/dates';
import { assertProperty } from '@/test/support/properties';

import { buildDailyScores, buildScore, goal } from './fixtures';

const BOUNDS = { left: 80, right: 320, top: 20, bottom: 180 };
const RANGE = { startDate: '2026-09-01', endDate: '2026-10-31' };

function buildGeometry(overrides: Partial<ChartData>) {
  return getChartGeometry({ goal, evaluations: [], range: RANGE, ...overrides }, BOUNDS);
}

function buildGoalWithChanges(...dates: string[]) {
  return { ...goal, teachingChanges: dates.map((date) => ({ date, note: 'Real coins' })) };
}

describe('getChartGeometry', () => {
  test('draws the aim line from the baseline to the target without evaluations', () => {
    expect(buildGeometry({}).paths.aim).toBe('M87.9 140.0L312.1 20.0');
  });

  test('keeps the aim line at level 4 after the target date', () => {
    const { paths } = buildGeometry({ range: { startDate: '2026-11-01', endDate: '2026-11-28' } });
    expect(paths.aim).toMatch(/^M[\d.]+ 20\.0L[\d.]+ 20\.0$/);
  });

  test('centers a point in a one-day range', () => {
    const range = { startDate: '2026-09-01', endDate: '2026-09-01' };
    expect(buildGeometry({ evaluations: buildDailyScores([2]), range }).points).toMatchObject([
      { x: 200, y: 100 },
    ]);
  });

  test('spaces points in proportion to their dates', () => {
    const evaluations = ['2026-09-01', '2026-09-11', '2026-10-11'].map((date) =>
      buildScore(date, 1),
    );
    const [firstX = 0, secondX = 0, thirdX = 0] = buildGeometry({ evaluations }).points.map(
      ({ x }) => x,
    );
    expect(thirdX - secondX).toBeCloseTo(3 * (secondX - firstX));
  });

  test('separates two points that share a date and a level', () => {
    const evaluations = [buildScore('2026-10-01', 2, 1), buildScore('2026-10-01', 2, 2)];
    const { points, pointRadius } = buildGeometry({ evaluations });
    const [firstY = 0, secondY = 0] = points.map(({ y }) => y);
    expect(Math.abs(secondY - firstY)).toBeGreaterThan(2 * pointRadius);
  });

  test('omits evaluations and a target outside the range', () => {
    const range = { startDate: '2026-09-02', endDate: '2026-09-29' };
    expect(buildGeometry({ evaluations: buildDailyScores([0, 3]), range })).toMatchObject({
      points: [{ evaluation: { level: 3 } }],
      target: null,
    });
  });

  test('breaks the line at a teaching change', () => {
    const { paths } = buildGeometry({
      goal: buildGoalWithChanges('2026-09-03'),
      evaluations: buildDailyScores([1, 1, 2, 3]),
    });
    expect(paths.line.match(/M/g)).toHaveLength(2);
  });

  test('labels a crowded teaching change with its number', () => {
    const { changeMarkers } = buildGeometry({
      goal: buildGoalWithChanges('2026-09-26', '2026-10-01', '2026-10-06'),
    });
    expect(changeMarkers.map(({ label }) => label?.text)).toEqual([
      'Real coins',
      '2',
      'Real coins',
    ]);
  });

  test('labels the target, the start and the months that fit', () => {
    expect(buildGeometry({}).dateLabels.map(({ text }) => text)).toEqual([
      'Oct 31',
      'Sep 1',
      'Oct 1',
    ]);
  });

  test('shrinks the points of a crowded series', () => {
    const evaluations = listIntegers(500).map((index) =>
      buildScore(addDays(RANGE.startDate, index % 60), 2, index),
    );
    expect(buildGeometry({ evaluations }).pointRadius).toBeLessThan(buildGeometry({}).pointRadius);
  });

  test('gives every point its own x coordinate, in order and inside the bounds', () => {
    const scoreArbitrary = fc.tuple(fc.integer({ min: 0, max: 60 }), fc.constantFrom(...LEVELS));
    assertProperty(
      fc.property(fc.array(scoreArbitrary, { maxLength: 80, size: 'max' }), (scores) => {
        const evaluations = scores.map(([dayOffset, level], index) =>
          buildScore(addDays(RANGE.startDate, dayOffset), level, index),
        );
        const xValues = [
          BOUNDS.left,
          ...buildGeometry({ evaluations }).points.map(({ x }) => x),
          BOUNDS.right,
        ];
        expect(new Set(xValues).size).toBe(scores.length + 2);
        expect(xValues).toEqual([...xValues].sort((first, second) => first - second));
      }),
    );
  });
});

describe('findNearestPoint', () => {
  const { points } = buildGeometry({ evaluations: buildDailyScores([0, 1]) });

  test('returns the closest point', () => {
    expect(findNearestPoint(points, { x: 90, y: 150 }, 44)?.evaluation.level).toBe(1);
  });

  test('returns null beyond maxDistance', () => {
    expect(findNearestPoint(points, { x: 300, y: 20 }, 44)).toBeNull();
  });
});

test('describeChart states the points, the aim line and the teaching changes', () => {
  const data = {
    goal: buildGoalWithChanges('2026-09-02'),
    evaluations: buildDailyScores([1, 3]),
    range: RANGE,
  };
  expect(describeChart(data, buildGeometry(data))).toBe(
    'Progress chart, Sep 1 – Oct 31. 2 evaluations, from 1, Physical help, on Sep 1 to 3, Verbal cue, on Sep 2. ' +
      'The aim line runs from level 1 on Sep 1 to level 4 on Oct 31. Teaching change on Sep 2: Real coins.',
  );
});

describe('ranges', () => {
  test('the full range of an overdue goal extends to today', () => {
    expect(getFullRange(goal, [], '2026-11-10')).toEqual({ ...RANGE, endDate: '2026-11-10' });
  });

  test('the full range of a dropped goal does not extend to today', () => {
    expect(getFullRange({ ...goal, status: 'dropped' }, [], '2027-05-01')).toEqual(RANGE);
  });

  test('there is no semester option without a semester', () => {
    expect(listRangeOptions('2026-10-14', null, RANGE).map(({ value }) => value)).toEqual([
      'fourWeeks',
      'all',
    ]);
  });
});
