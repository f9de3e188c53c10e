import { getAchievementRate } from '@/lib/goals/evaluations';
import { listTeachingChanges, type NumberedChange } from '@/lib/goals/history';
import { getTrend, type Trend } from '@/lib/goals/progress';
import type { GoalStanding } from '@/lib/goals/standing';
import { isDateInRange, type DateRange } from '@/lib/time/dates';
import type { GoalEvaluation } from '@/types/teaching';

export interface RangeProgress {
  /** Oldest first. */
  evaluations: GoalEvaluation[];
  teachingChanges: NumberedChange[];
  rate: number | null;
  trend: Trend | null;
}

/** A goal's progress within `range`. Nothing dated outside the range affects the result. */
export function getRangeProgress(standing: GoalStanding, range: DateRange): RangeProgress {
  const evaluations = standing.evaluations.filter(({ date }) => isDateInRange(date, range));
  const teachingChanges = listTeachingChanges(standing.goal).filter(({ date }) =>
    isDateInRange(date, range),
  );
  return {
    evaluations,
    teachingChanges,
    rate: getAchievementRate(evaluations),
    trend: getTrend({ teachingChanges }, evaluations),
  };
}
