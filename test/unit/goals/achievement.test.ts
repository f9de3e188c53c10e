import { isReadyToMarkAchieved, shouldPromptAchieved } from '@/lib/goals/achievement';
import { getAchievementRate } from '@/lib/goals/evaluations';
import { getLevelLabel } from '@/lib/goals/levels';
import { buildStudent } from '@/test/support/builders';

import { buildScore, goal } from './fixtures';

const earlierTwo = buildScore('2026-10-01', 2, 1);
const four = buildScore('2026-10-01', 4, 2);
const laterDatedThree = buildScore('2026-10-05', 3, 1);

describe('getAchievementRate', () => {
  test.each([
    ['no evaluations', [], null],
    ['a 0', [buildScore('2026-10-01', 0)], 0],
    ['a 2 and then a 4 on one day', [four, earlierTwo], 100],
    ['a 3 and then a backdated 4', [laterDatedThree, four], 75],
  ])('with %s', (_description, evaluations, expected) => {
    expect(getAchievementRate(evaluations)).toBe(expected);
  });
});

describe('shouldPromptAchieved', () => {
  const save = {
    goal,
    student: buildStudent({ coTeacherIds: ['coTeacher'] }),
    userId: 'teacher1',
    savedEvaluation: four,
    evaluations: [earlierTwo],
  };

  test.each<[string, Partial<typeof save>]>([
    ["an owner's latest 4", {}],
    ["a co-teacher's latest 4", { userId: 'coTeacher' }],
    ['a correction of the latest evaluation to 4', { evaluations: [{ ...four, level: 3 }] }],
  ])('is true for %s', (_description, overrides) => {
    expect(shouldPromptAchieved({ ...save, ...overrides })).toBe(true);
  });

  test.each<[string, Partial<typeof save>]>([
    ['a lower level', { savedEvaluation: { ...four, level: 3 } }],
    ['a backdated 4', { evaluations: [laterDatedThree] }],
    ['a backdated 4 before another 4', { evaluations: [{ ...laterDatedThree, level: 4 }] }],
    ["another teacher's 4", { userId: 'otherTeacher' }],
    ['an achieved goal', { goal: { ...goal, status: 'achieved' } }],
    ['a dropped goal', { goal: { ...goal, status: 'dropped' } }],
  ])('is false for %s', (_description, overrides) => {
    expect(shouldPromptAchieved({ ...save, ...overrides })).toBe(false);
  });
});

test("another teacher's latest 4 makes a goal ready to mark achieved", () => {
  expect(isReadyToMarkAchieved(goal, [{ ...four, authorId: 'otherTeacher' }, earlierTwo])).toBe(
    true,
  );
});

test.each([
  [null, 'Physical help'],
  [['', ' ', '', '', ''], 'Physical help'],
  [['', '1 of 4 trials', '', '', ''], '1 of 4 trials'],
])('with labels %j, level 1 reads %j', (levelLabels, expected) => {
  expect(getLevelLabel({ levelLabels }, 1)).toBe(expected);
});
