import { HIGHEST_LEVEL } from '@/constants/enums';
import { isTaughtBy } from '@/lib/access';
import type { TeacherOwned } from '@/types/primitives';
import type { Goal } from '@/types/teaching';

import { getLatestEvaluation, type EvaluationPoint } from './evaluations';

interface EvaluationSave {
  goal: Pick<Goal, 'status'>;
  student: TeacherOwned;
  userId: string;
  savedEvaluation: EvaluationPoint;
  /** The goal's evaluations, from either before or after the save. */
  evaluations: readonly EvaluationPoint[];
}

export function isReadyToMarkAchieved(
  goal: Pick<Goal, 'status'>,
  evaluations: readonly EvaluationPoint[],
): boolean {
  return goal.status === 'active' && getLatestEvaluation(evaluations)?.level === HIGHEST_LEVEL;
}

/** True when one of the student's teachers saves a 4 that is an active goal's latest evaluation. */
export function shouldPromptAchieved({
  goal,
  student,
  userId,
  savedEvaluation,
  evaluations,
}: EvaluationSave): boolean {
  const otherEvaluations = evaluations.filter(({ id }) => id !== savedEvaluation.id);
  const isLatest = getLatestEvaluation([...otherEvaluations, savedEvaluation]) === savedEvaluation;
  return isLatest && isTaughtBy(student, userId) && isReadyToMarkAchieved(goal, [savedEvaluation]);
}
