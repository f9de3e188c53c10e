import * as v from 'valibot';

import { createGoalSchema, getGoalFormValues, type GoalFormValues } from '@/lib/goals/goalForm';
import { createEvaluationSchema } from '@/lib/goals/historyForms';

const TODAY = '2026-10-14';

function parseGoal(overrides: Partial<GoalFormValues>, storedTargetDate?: string) {
  const values = getGoalFormValues({ text: 'Counts coins', targetDate: '2026-12-18' }, TODAY);
  return v.safeParse(createGoalSchema(TODAY, storedTargetDate), { ...values, ...overrides });
}

function parseEvaluation(overrides: object) {
  return v.safeParse(createEvaluationSchema(TODAY), {
    level: 0,
    comment: '',
    date: TODAY,
    ...overrides,
  });
}

describe('goal schema', () => {
  test('stores blank wording as null', () => {
    expect(parseGoal({ levelLabels: ['', ' ', '', '', ''] }).output).toHaveProperty(
      'levelLabels',
      null,
    );
  });

  test('keeps a baseline of level 0', () => {
    expect(parseGoal({ baselineLevel: 0 }).output).toHaveProperty('baseline', {
      date: TODAY,
      level: 0,
    });
  });

  test('accepts a past target date that is already stored', () => {
    expect(parseGoal({ targetDate: '2026-10-01' }, '2026-10-01').success).toBe(true);
  });

  test.each<[string, Partial<GoalFormValues>, string]>([
    ['blank text', { text: '  ' }, 'text'],
    ['text over the limit', { text: 'a'.repeat(2001) }, 'text'],
    ['a new target date in the past', { targetDate: '2026-10-13' }, 'targetDate'],
    ['a target on the baseline date', { baselineLevel: 1, targetDate: TODAY }, 'targetDate'],
    ['a future baseline', { baselineLevel: 1, baselineDate: '2026-10-15' }, 'baselineDate'],
  ])('rejects %s', (_description, overrides, expectedField) => {
    expect(parseGoal(overrides).issues).toMatchObject([{ path: [{ key: expectedField }] }]);
  });
});

describe('evaluation schema', () => {
  test('accepts level 0 dated today', () => {
    expect(parseEvaluation({}).success).toBe(true);
  });

  test('requires a level', () => {
    expect(parseEvaluation({ level: null }).issues).toMatchObject([{ message: 'Choose a level.' }]);
  });

  test('rejects a future date', () => {
    expect(parseEvaluation({ date: '2026-10-15' }).issues).toMatchObject([
      { message: 'Choose today or an earlier date.' },
    ]);
  });
});
