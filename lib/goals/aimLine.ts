import { HIGHEST_LEVEL } from '@/constants/enums';
import { getDaysBetween } from '@/lib/time/dates';
import type { IsoDate, Level } from '@/types/primitives';
import type { Goal } from '@/types/teaching';

import { sortEvaluations, type EvaluationPoint } from './evaluations';

/** Runs from `startLevel` on `startDate` to the highest level on `targetDate`. */
export interface AimLine {
  startDate: IsoDate;
  startLevel: Level;
  targetDate: IsoDate;
}

/** Starts at the baseline, or else at the first evaluation. Null when the goal has neither. */
export function getAimLine(
  goal: Pick<Goal, 'baseline' | 'targetDate'>,
  evaluations: readonly EvaluationPoint[],
): AimLine | null {
  const start = goal.baseline ?? sortEvaluations(evaluations)[0];
  if (!start) return null;
  return { startDate: start.date, startLevel: start.level, targetDate: goal.targetDate };
}

/** The unrounded value on `date`. The line is flat before its start and after its target. */
export function getAimValue({ startDate, startLevel, targetDate }: AimLine, date: IsoDate): number {
  if (date >= targetDate) return HIGHEST_LEVEL;
  if (date <= startDate) return startLevel;
  const elapsedDays = getDaysBetween(startDate, date);
  const totalDays = getDaysBetween(startDate, targetDate);
  // Dividing last keeps whole levels exact, which rounding down depends on.
  return startLevel + ((HIGHEST_LEVEL - startLevel) * elapsedDays) / totalDays;
}

export function isBehindAim(
  aimLine: AimLine,
  evaluation: Pick<EvaluationPoint, 'date' | 'level'>,
): boolean {
  return evaluation.level < Math.floor(getAimValue(aimLine, evaluation.date));
}
