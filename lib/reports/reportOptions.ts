import * as z from 'zod/mini';

import { RECORD_CATEGORIES } from '@/constants/enums';
import { LIMITS } from '@/constants/limits';
import type { GoalStanding } from '@/lib/goals/standing';
import { isDateInRange } from '@/lib/time/dates';
import { createDateSchema, createOptionalTextSchema } from '@/lib/validation/fields';
import { translate } from '@/locales/translate';

export const reportSchema = z
  .object({
    startDate: createDateSchema(),
    endDate: createDateSchema(),
    /** By goal id: whether the user included or excluded the goal. */
    goalOverrides: z.record(z.string(), z.boolean()),
    includesComments: z.boolean(),
    recordCategories: z.array(z.enum(RECORD_CATEGORIES)),
    summary: createOptionalTextSchema(LIMITS.longTextLength),
  })
  .check(
    z.refine(({ startDate, endDate }) => startDate <= endDate, {
      path: ['endDate'],
      error: translate('reports.form.endBeforeStart'),
    }),
  );

export type ReportFormValues = z.input<typeof reportSchema>;

export type ReportOptions = z.output<typeof reportSchema>;

/** Without an override, a goal is included if it is active, or was scored or achieved in the range. */
export function isGoalIncluded(
  { goal, evaluations }: GoalStanding,
  options: Pick<ReportOptions, 'startDate' | 'endDate' | 'goalOverrides'>,
): boolean {
  const isScoredInRange = evaluations.some(({ date }) => isDateInRange(date, options));
  const isAchievedInRange = goal.achievedDate !== null && isDateInRange(goal.achievedDate, options);
  return (
    options.goalOverrides[goal.id] ??
    (goal.status === 'active' || isScoredInRange || isAchievedInRange)
  );
}
