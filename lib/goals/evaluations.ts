import { HIGHEST_LEVEL } from '@/constants/enums';
import type { GoalEvaluation } from '@/types/teaching';

/** The fields of an evaluation that the goal rules read. */
export type EvaluationPoint = Pick<GoalEvaluation, 'id' | 'date' | 'createdAt' | 'level'>;

// Several times faster than `sortBy`, which matters because each goal rule sorts its input.
function compareEvaluations(first: EvaluationPoint, second: EvaluationPoint): number {
  if (first.date !== second.date) return first.date < second.date ? -1 : 1;
  if (first.createdAt !== second.createdAt) return first.createdAt - second.createdAt;
  if (first.id !== second.id) return first.id < second.id ? -1 : 1;
  return 0;
}

/** Oldest first: by date, then by time of entry. `id` breaks a tie equally on every device. */
export function sortEvaluations<Item extends EvaluationPoint>(
  evaluations: readonly Item[],
): Item[] {
  return [...evaluations].sort(compareEvaluations);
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
