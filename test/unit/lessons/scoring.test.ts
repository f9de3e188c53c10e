import { isRecordable } from '@/lib/lessons/datedLesson';
import { findPreviousEvaluation } from '@/lib/lessons/previousEvaluation';
import { countScores, listStudentScores } from '@/lib/lessons/scoring';
import {
  buildGoal,
  buildGoalEvaluation,
  buildLessonLog,
  buildLessonPlan,
  buildStudent,
} from '@/test/support/builders';
import { indexById } from '@/test/support/planning';

type ScoringOverrides = Partial<Parameters<typeof listStudentScores>[0]>;

const DATE = '2026-09-14';
const lesson = {
  date: DATE,
  period: 2,
  subject: 'Math',
  studentIds: ['student1'],
  scheduled: null,
};
const goals = [
  buildGoal({ id: 'coins' }),
  buildGoal({ id: 'help' }),
  buildGoal({ id: 'words', status: 'achieved' }),
];

function listScores(overrides: ScoringOverrides) {
  return listStudentScores({
    lesson,
    plan: null,
    log: null,
    userId: 'teacher1',
    studentsById: indexById([buildStudent()]),
    goalsByStudentId: { student1: goals },
    evaluationsById: new Map(),
    ...overrides,
  });
}

function listGoalIds(overrides: ScoringOverrides) {
  return listScores(overrides).flatMap(({ scores }) => scores.map(({ goal }) => goal.id));
}

function indexEvaluation(id: string) {
  return indexById([buildGoalEvaluation({ id })]);
}

describe('listStudentScores', () => {
  test('lists all active goals without a plan', () => {
    expect(listGoalIds({})).toEqual(['coins', 'help']);
  });

  test("lists only the plan's active goals", () => {
    expect(listGoalIds({ plan: buildLessonPlan({ goalIds: ['help', 'words'] }) })).toEqual([
      'help',
    ]);
  });

  test('lists unlinked goals on request', () => {
    expect(listGoalIds({ plan: buildLessonPlan(), includesUnlinkedGoals: true })).toEqual([
      'coins',
      'help',
    ]);
  });

  test('keeps an achieved goal that was scored in this lesson', () => {
    expect(listGoalIds({ evaluationsById: indexEvaluation(`words_${DATE}_2_teacher1`) })).toContain(
      'words',
    );
  });
});

describe('an archived student whom the plan still lists', () => {
  const overrides = {
    lesson: { ...lesson, studentIds: [] },
    plan: buildLessonPlan({ studentIds: ['student1'], goalIds: ['coins'] }),
    studentsById: indexById([buildStudent({ archived: true })]),
  };

  test('is not offered for scoring', () => {
    expect(listScores(overrides)).toEqual([]);
  });

  test('stays listed in a lesson in which they were scored', () => {
    const evaluationsById = indexEvaluation(`coins_${DATE}_2_teacher1`);
    expect(listGoalIds({ ...overrides, evaluationsById })).toEqual(['coins']);
  });
});

describe('countScores', () => {
  test.each([
    ['this lesson', `coins_${DATE}_2_teacher1`, 1],
    ['another period', `coins_${DATE}_1_teacher1`, 0],
    ['a co-teacher', `coins_${DATE}_2_teacher2`, 0],
  ])('with a score from %s', (_description, evaluationId, expectedCount) => {
    const scores = listScores({ evaluationsById: indexEvaluation(evaluationId) });
    expect(countScores(scores)).toEqual({ goalCount: 2, scoredCount: expectedCount });
  });

  test("excludes an absent student's goals", () => {
    expect(
      countScores(listScores({ log: buildLessonLog({ absentStudentIds: ['student1'] }) }))
        .goalCount,
    ).toBe(0);
  });
});

test('the previous evaluation excludes this lesson and later ones', () => {
  const evaluations = [1, 2, 3].map((period) =>
    buildGoalEvaluation({ id: `period${period}`, date: DATE, period }),
  );
  expect(findPreviousEvaluation(evaluations, lesson)?.id).toBe('period1');
});

test.each([
  ['2026-09-13', false],
  [DATE, true],
  ['2026-09-15', true],
])('on %s, isRecordable is %s for a lesson of September 14', (today, expected) => {
  expect(isRecordable(lesson, today)).toBe(expected);
});
