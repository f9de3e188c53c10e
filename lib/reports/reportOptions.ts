import * as v from 'valibot';

import { RECORD_CATEGORIES } from '@/constants/enums';
import { LIMITS } from '@/constants/limits';
import type { GoalStanding } from '@/lib/goals/standing';
import { isDateInRange } from '@/lib/time/dates';
import { createDateSchema, createOptionalTextSchema } from '@/lib/validation/fields';
import { translate } from '@/locales/translate';

export const reportSchema = v.pipe(
  v.object({
    startDate: createDateSchema(),
    endDate: createDateSchema(),
    /** By goal id: whether the user included or excluded the goal. */
    goalOverrides: v.record(v.string(), v.boolean()),
    includesComments: v.boolean(),
    recordCategories: v.array(v.picklist(RECORD_CATEGORIES)),
    summary: createOptionalTextSchema(LIMITS.longTextLength),
  }),
  v.forward(
    v.check(
      ({ startDate, endDate }) => startDate <= endDate,
      translate('reports.form.endBeforeStart'),
    ),
    ['endDate'],
  ),
);

export type ReportFormValues = v.InferInput<typeof reportSchema>;

export type ReportOptions = v.InferOutput<typeof reportSchema>;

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
