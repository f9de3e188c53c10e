import { medianBy } from 'es-toolkit/math/medianBy';

import type { Goal } from '@/types/teaching';

import { getAimLine, isBehindAim } from './aimLine';
import { sortEvaluations, type EvaluationPoint } from './evaluations';

export type Pace = 'onTrack' | 'behindAim' | 'reviewTeaching';

export type Trend = 'improving' | 'steady' | 'declining';

/** The number of consecutive evaluations behind the aim line that yields `reviewTeaching`. */
const REVIEW_EVALUATION_COUNT = 4;

const MIN_TREND_EVALUATION_COUNT = 6;

/** The evaluations dated on or after the last teaching change, oldest first. */
function listEvaluationsSinceLastChange(
  goal: Pick<Goal, 'teachingChanges'>,
  evaluations: readonly EvaluationPoint[],
): EvaluationPoint[] {
  return sortEvaluations(
    evaluations.filter(({ date }) => goal.teachingChanges.every((change) => change.date <= date)),
  );
}

/** Null when there is no evaluation since the last teaching change. */
export function getPace(
  goal: Pick<Goal, 'baseline' | 'targetDate' | 'teachingChanges'>,
  evaluations: readonly EvaluationPoint[],
): Pace | null {
  const aimLine = getAimLine(goal, evaluations);
  const recentEvaluations = listEvaluationsSinceLastChange(goal, evaluations).slice(
    -REVIEW_EVALUATION_COUNT,
  );
  const latest = recentEvaluations.at(-1);
  if (!aimLine || !latest) return null;
  if (!isBehindAim(aimLine, latest)) return 'onTrack';

  const behindCount = recentEvaluations.filter((evaluation) =>
    isBehindAim(aimLine, evaluation),
  ).length;
  return behindCount === REVIEW_EVALUATION_COUNT ? 'reviewTeaching' : 'behindAim';
}

/** Compares the medians of the earlier and later halves, skipping a middle evaluation. */
export function getTrend(
  goal: Pick<Goal, 'teachingChanges'>,
  evaluations: readonly EvaluationPoint[],
): Trend | null {
  const series = listEvaluationsSinceLastChange(goal, evaluations);
  if (series.length < MIN_TREND_EVALUATION_COUNT) return null;

  const halfLength = Math.floor(series.length / 2);
  const earlierMedian = medianBy(series.slice(0, halfLength), ({ level }) => level);
  const laterMedian = medianBy(series.slice(-halfLength), ({ level }) => level);
  if (laterMedian === earlierMedian) return 'steady';
  return laterMedian > earlierMedian ? 'improving' : 'declining';
}
