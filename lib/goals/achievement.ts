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

export function isAtHighestLevel(evaluation: EvaluationPoint | null): boolean {
  return evaluation?.level === HIGHEST_LEVEL;
}

export function isReadyToMarkAchieved(
  goal: Pick<Goal, 'status'>,
  evaluations: readonly EvaluationPoint[],
): boolean {
  return goal.status === 'active' && isAtHighestLevel(getLatestEvaluation(evaluations));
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

/** True when an edit takes away an achieved goal's 4: its latest one, or its only one. */
export function shouldOfferReopening(
  goal: Pick<Goal, 'status'>,
  evaluationsBefore: readonly EvaluationPoint[],
  evaluationsAfter: readonly EvaluationPoint[],
): boolean {
  if (goal.status !== 'achieved') return false;
  const isLatestLost =
    isAtHighestLevel(getLatestEvaluation(evaluationsBefore)) &&
    !isAtHighestLevel(getLatestEvaluation(evaluationsAfter));
  const areAllLost =
    evaluationsBefore.some(isAtHighestLevel) && !evaluationsAfter.some(isAtHighestLevel);
  return isLatestLost || areAllLost;
}
