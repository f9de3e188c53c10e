import { sortBy } from 'es-toolkit/array';

import { HIGHEST_LEVEL } from '@/constants/enums';
import type { GoalEvaluation } from '@/types/teaching';

/** The fields of an evaluation that the goal rules read. */
export type EvaluationPoint = Pick<GoalEvaluation, 'id' | 'date' | 'createdAt' | 'level'>;

/** Oldest first: by date, then by time of entry. `id` breaks a tie equally on every device. */
export function sortEvaluations<Item extends EvaluationPoint>(
  evaluations: readonly Item[],
): Item[] {
  return sortBy(evaluations, ['date', 'createdAt', 'id']);
}

export function getLatestEvaluation<Item extends EvaluationPoint>(
  evaluations: readonly Item[],
): Item | null {
  return sortEvaluations(evaluations).at(-1) ?? null;
}

/** The latest level as a percentage from 0 to 100. Null without evaluations. */
export function getAchievementRate(evaluations: readonly EvaluationPoint[]): number | null {
  const latest = getLatestEvaluation(evaluations);
  return latest ? (latest.level / HIGHEST_LEVEL) * 100 : null;
}
