import * as v from 'valibot';

import { LIMITS } from '@/constants/limits';
import { getPeriodSelection } from '@/lib/plans/periodOptions';
import { getPlanFormValues, isLessonOccupied, planSchema } from '@/lib/plans/planForm';
import { buildMathPlan, buildMathSlot, buildPlanningData } from '@/test/support/planning';

const plan = buildMathPlan('2026-09-14');

test.each([
  ['Enter a subject.', { subject: '  ' }],
  ['Monday to Friday', { date: '2026-09-19' }],
  ['20,000', { activities: 'a'.repeat(LIMITS.longTextLength + 1) }],
  ['up to 40 students', { studentIds: Array(LIMITS.planStudentCount + 1).fill('student1') }],
  ['up to 120 goals', { goalIds: Array(LIMITS.planGoalCount + 1).fill('goal1') }],
])('the schema reports "%s"', (expectedText, overrides) => {
  const { issues } = v.safeParse(planSchema, { ...getPlanFormValues(plan), ...overrides });
  expect(issues).toMatchObject([{ message: expect.stringContaining(expectedText) }]);
});

describe('isLessonOccupied', () => {
  test('is true for a second plan for one lesson', () => {
    expect(isLessonOccupied(buildPlanningData({ plans: [plan] }), plan, null)).toBe(true);
  });

  test('is false for the plan that is being edited', () => {
    expect(isLessonOccupied(buildPlanningData({ plans: [plan] }), plan, plan)).toBe(false);
  });

  test("is false when the existing plan is a co-teacher's", () => {
    const data = buildPlanningData({ plans: [{ ...plan, authorId: 'teacher2' }] });
    expect(isLessonOccupied(data, plan, null)).toBe(false);
  });
});

describe('getPeriodSelection', () => {
  test("lists the day's lessons and free periods", () => {
    const { options } = getPeriodSelection(buildPlanningData(), plan);
    expect(options.map(({ label }) => label)).toEqual(['Period 1 · Math', 'Period 2', 'Period 3']);
  });

  test("selects the plan's own period when another subject holds its slot", () => {
    const data = buildPlanningData({ slots: [buildMathSlot({ subject: 'Art' })] });
    const { options, selectedValue } = getPeriodSelection(data, plan);
    expect(options.find(({ value }) => value === selectedValue)?.label).toBe('Period 1');
  });
});
