import { groupBy, minBy } from 'es-toolkit/array';

import type { GoalEvaluation } from '@/types/teaching';

import type { ChartScale, Position } from './scale';

export interface ChartPoint extends Position {
  evaluation: GoalEvaluation;
}

/** The share of the distance between two levels that one stack of points may occupy. */
const MAX_STACK_FRACTION = 0.7;

function getCenteredOffset(index: number, count: number, spacing: number): number {
  return (index - (count - 1) / 2) * spacing;
}

/**
 * Spreads the evaluations of one date across its band, in order of entry. When the band is too
 * narrow to separate them, those that share a level are also stacked around that level's line.
 */
export function layOutPoints(
  sortedEvaluations: readonly GoalEvaluation[],
  scale: ChartScale,
  pointRadius: number,
): ChartPoint[] {
  const clearance = 2 * pointRadius + 1;
  const evaluationsByDate = groupBy(sortedEvaluations, ({ date }) => date);
  return Object.values(evaluationsByDate).flatMap((dayEvaluations) => {
    const xSpacing = Math.min(2 * clearance, scale.dayWidth / dayEvaluations.length);
    return dayEvaluations.map((evaluation, index) => {
      const stack =
        xSpacing < clearance
          ? dayEvaluations.filter(({ level }) => level === evaluation.level)
          : [evaluation];
      const ySpacing = Math.min(clearance, (MAX_STACK_FRACTION * scale.levelHeight) / stack.length);
      return {
        evaluation,
        x: scale.getX(evaluation.date) + getCenteredOffset(index, dayEvaluations.length, xSpacing),
        y:
          scale.getY(evaluation.level) -
          getCenteredOffset(stack.indexOf(evaluation), stack.length, ySpacing),
      };
    });
  });
}

/** Null when no point is within `maxDistance` of `position`. */
export function findNearestPoint(
  points: readonly ChartPoint[],
  position: Position,
  maxDistance: number,
): ChartPoint | null {
  const getDistance = ({ x, y }: Position): number => Math.hypot(x - position.x, y - position.y);
  const nearestPoint = minBy(points, getDistance);
  return nearestPoint && getDistance(nearestPoint) <= maxDistance ? nearestPoint : null;
}
