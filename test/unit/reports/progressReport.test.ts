import * as v from 'valibot';

import { getGoalStanding } from '@/lib/goals/standing';
import { renderDataSheet } from '@/lib/reports/dataSheet';
import { renderProgressReport } from '@/lib/reports/progressReport';
import { getRangeProgress } from '@/lib/reports/rangeProgress';
import { isGoalIncluded, reportSchema, type ReportOptions } from '@/lib/reports/reportOptions';
import { buildRecord, buildStudent } from '@/test/support/builders';
import type { Goal, GoalEvaluation } from '@/types/teaching';

import { buildDailyScores, buildScore, goal } from '../goals/fixtures';

const OPTIONS: ReportOptions = {
  startDate: '2026-09-02',
  endDate: '2026-09-30',
  goalOverrides: {},
  includesComments: true,
  recordCategories: [],
  summary: '',
};
const TYPED_MARKUP = '"><img src=x>';
const GOAL_WITH_MARKUP = {
  ...goal,
  text: TYPED_MARKUP,
  levelLabels: Array(5).fill(TYPED_MARKUP),
  teachingChanges: [{ date: '2026-09-05', note: TYPED_MARKUP }],
};
const RECORDS = [
  buildRecord({ id: 'record1', date: '2026-09-10', category: 'academic', text: 'Read aloud' }),
  buildRecord({ id: 'record2', date: '2026-09-10', category: 'behavior', text: 'Left the room' }),
  buildRecord({ id: 'record3', date: '2026-10-10', category: 'academic', text: 'Wrote a story' }),
];

function buildStanding(evaluations: GoalEvaluation[], overrides?: Partial<Goal>) {
  return getGoalStanding({ ...goal, ...overrides }, evaluations, {
    today: '2026-10-14',
    timeZone: 'UTC',
  });
}

function renderReport(
  options: Partial<ReportOptions>,
  comment = 'Used dimes',
  goalOverrides?: Partial<Goal>,
) {
  const standings = [buildStanding([{ ...buildScore('2026-09-10', 2), comment }], goalOverrides)];
  const data = {
    student: buildStudent(),
    standings,
    records: RECORDS,
    getMemberName: () => 'Dana',
  };
  return renderProgressReport(data, { ...OPTIONS, ...options }).body.markup;
}

describe('getRangeProgress', () => {
  test('takes the rate from the latest evaluation in the range', () => {
    const standing = buildStanding([buildScore('2026-09-30', 2), buildScore('2026-10-01', 4)]);
    expect(getRangeProgress(standing, OPTIONS).rate).toBe(50);
  });

  test('ignores a teaching change after the range when computing the trend', () => {
    const standing = buildStanding(buildDailyScores([4, 0, 1, 1, 2, 1, 3]), {
      teachingChanges: [{ date: '2026-10-05', note: 'Real coins' }],
    });
    expect(getRangeProgress(standing, OPTIONS).trend).toBe('improving');
  });
});

describe('isGoalIncluded', () => {
  const droppedStanding = buildStanding(buildDailyScores([1]), { status: 'dropped' });

  test('excludes a dropped goal without evaluations in the range', () => {
    expect(isGoalIncluded(droppedStanding, OPTIONS)).toBe(false);
  });

  test('follows the user’s override', () => {
    expect(
      isGoalIncluded(droppedStanding, { ...OPTIONS, goalOverrides: { [goal.id]: true } }),
    ).toBe(true);
  });
});

describe('renderProgressReport', () => {
  test('escapes typed markup in every field', () => {
    const markup = renderReport({ summary: TYPED_MARKUP }, TYPED_MARKUP, GOAL_WITH_MARKUP);
    expect(markup).toContain('&quot;&gt;&lt;img src=x&gt;');
    expect(markup).not.toContain('<img');
  });

  test.each([true, false])('follows includesComments = %s', (includesComments) => {
    expect(renderReport({ includesComments }).includes('Used dimes')).toBe(includesComments);
  });

  test('omits records by default', () => {
    const markup = renderReport({});
    expect(RECORDS.filter(({ text }) => markup.includes(text))).toEqual([]);
  });

  test('includes the records of the chosen categories within the range', () => {
    const markup = renderReport({ recordCategories: ['academic'] });
    expect(RECORDS.filter(({ text }) => markup.includes(text))).toMatchObject([{ id: 'record1' }]);
  });
});

test('reportSchema rejects a reversed range', () => {
  expect(v.safeParse(reportSchema, { ...OPTIONS, endDate: '2026-09-01' }).issues).toMatchObject([
    { path: [{ key: 'endDate' }] },
  ]);
});

test('renderDataSheet escapes typed markup', () => {
  const { markup } = renderDataSheet(buildStudent(), [GOAL_WITH_MARKUP]).body;
  expect(markup).toContain('&lt;img src=x&gt;');
  expect(markup).not.toContain('<img');
});
