import { shouldOfferReopening } from '@/lib/goals/achievement';
import { groupCaseload } from '@/lib/goals/caseload';
import { describeDeadline, getAchievementEvidence } from '@/lib/goals/descriptions';
import { listGoalHistory } from '@/lib/goals/history';
import { getGoalStanding } from '@/lib/goals/standing';
import type { Level } from '@/types/primitives';
import type { Goal, GoalEvaluation } from '@/types/teaching';

import { buildDailyScores, buildScore, goal } from './fixtures';

const BEHIND_SCORES = ['21', '23', '25', '28'].map((day) => buildScore(`2026-09-${day}`, 1));

function buildStanding(today: string, evaluations: GoalEvaluation[], overrides?: Partial<Goal>) {
  return getGoalStanding({ ...goal, ...overrides }, evaluations, {
    today,
    timeZone: 'America/Chicago',
  });
}

describe('attention reason', () => {
  test.each([
    ['a latest 4', '2026-09-02', buildDailyScores([3, 4]), 'readyToAchieve'],
    ['a latest 4 after the target date', '2026-12-01', buildDailyScores([4]), 'readyToAchieve'],
    ['four evaluations behind aim', '2026-09-28', BEHIND_SCORES, 'reviewTeaching'],
    ['the target date', '2026-10-31', [buildScore('2026-10-30', 3)], null],
    ['the day after the target date', '2026-11-01', [buildScore('2026-10-30', 3)], 'pastTarget'],
    ['13 unscored days', '2026-09-14', buildDailyScores([2]), null],
    ['14 unscored days', '2026-09-15', buildDailyScores([2]), 'unscored'],
  ])('for %s', (_description, today, evaluations, expectedReason) => {
    expect(buildStanding(today, evaluations).attention).toBe(expectedReason);
  });

  test('is null for a dropped goal', () => {
    expect(buildStanding('2026-12-01', BEHIND_SCORES, { status: 'dropped' }).attention).toBeNull();
  });
});

test('a goal without evaluations counts unscored days from its creation in the school’s zone', () => {
  const createdAt = Date.parse('2026-09-02T03:00:00Z');
  expect(buildStanding('2026-09-15', [], { createdAt }).unscoredDayCount).toBe(14);
});

test('groupCaseload lists the goals that need attention first', () => {
  const standings = [
    buildStanding('2026-09-28', [], { status: 'dropped' }),
    buildStanding('2026-09-28', [buildScore('2026-09-28', 3)]),
    buildStanding('2026-09-28', BEHIND_SCORES),
    buildStanding('2026-09-28', buildDailyScores([4])),
  ];
  expect(groupCaseload(standings).map(({ key }) => key)).toEqual([
    'readyToAchieve',
    'reviewTeaching',
    'active',
    'dropped',
  ]);
});

test.each([
  ['2026-10-14', 'Target Oct 31 · 17 days left'],
  ['2026-10-31', 'Target Oct 31 · due today'],
  ['2026-11-01', 'Target Oct 31 · 1 day past'],
  ['2027-01-01', 'Target Oct 31, 2026 · 62 days past'],
])('describeDeadline on %s is "%s"', (today, expectedText) => {
  expect(describeDeadline(buildStanding(today, []), today)).toBe(expectedText);
});

test.each<[Level[], string]>([
  [[4], 'First evaluation at Independent'],
  [[2, 4], '1 of the last 2 at Independent'],
  [[4, 4, 3, 4], '2 of the last 3 at Independent'],
])('the evidence for %j is "%s"', (levels, expectedSummary) => {
  expect(getAchievementEvidence(goal, buildDailyScores(levels)).summary).toBe(expectedSummary);
});

test.each<[Goal['status'], Level[], Level[], boolean]>([
  ['achieved', [3, 4], [3], true],
  ['achieved', [4], [], true],
  ['achieved', [4, 4], [4, 3], true],
  ['achieved', [4, 3], [2, 3], true],
  ['achieved', [4, 4], [4], false],
  ['achieved', [2, 3], [2], false],
  ['active', [3, 4], [3], false],
])(
  'shouldOfferReopening for an %s goal going from %j to %j is %s',
  (status, before, after, expected) => {
    expect(
      shouldOfferReopening({ status }, buildDailyScores(before), buildDailyScores(after)),
    ).toBe(expected);
  },
);

test('listGoalHistory puts a teaching change below the evaluations of its date', () => {
  const changedGoal = { ...goal, teachingChanges: [{ date: '2026-09-02', note: 'Real coins' }] };
  expect(listGoalHistory(changedGoal, buildDailyScores([1, 2]))).toMatchObject([
    { evaluation: { level: 2 } },
    { kind: 'teachingChange' },
    { evaluation: { level: 1 } },
  ]);
});
