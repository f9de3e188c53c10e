import { getLatestEvaluation } from '@/lib/goals/evaluations';
import { getLevelLabel } from '@/lib/goals/levels';
import { translate } from '@/locales/translate';
import type { Level } from '@/types/primitives';
import type { Goal, GoalEvaluation } from '@/types/teaching';

import { isEarlierPosition, type LessonPosition } from './lessonPosition';

/** The goal's latest evaluation before the date and period of `lesson`, by any author. */
export function findPreviousEvaluation(
  evaluations: readonly GoalEvaluation[],
  lesson: LessonPosition,
): GoalEvaluation | null {
  return getLatestEvaluation(
    evaluations.filter((evaluation) => isEarlierPosition(evaluation, lesson)),
  );
}

export function formatPreviousLevel(goal: Goal, level: Level | null): string {
  if (level === null) return translate('lessons.score.none');
  return translate('lessons.score.previous', { level, label: getLevelLabel(goal, level) });
}

export function formatLevelChange(level: Level, previousLevel: Level | null): string {
  if (previousLevel === null) return translate('lessons.score.first');
  if (level === previousLevel) return translate('lessons.score.same');
  return translate(level > previousLevel ? 'lessons.score.up' : 'lessons.score.down', {
    previousLevel,
  });
}
