import { groupBy } from 'es-toolkit/array/groupBy';
import { minBy } from 'es-toolkit/array/minBy';

import type { GoalEvaluation } from '@/types/teaching';

import type { ChartScale, Position } from './scale';

export interface ChartPoint extends Position {
  evaluation: GoalEvaluation;
}

/** The share of the distance between two levels that one stack of points may occupy. */
const MAX_STACK_FRACTION = 0.4;

const MIN_ROW_SPACING = 3.5;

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
  const maxStackHeight = MAX_STACK_FRACTION * scale.levelHeight;
  const maxRowCount = Math.floor(maxStackHeight / MIN_ROW_SPACING) + 1;
  const evaluationsByDate = groupBy(sortedEvaluations, ({ date }) => date);
  return Object.values(evaluationsByDate).flatMap((dayEvaluations) => {
    const xSpacing = Math.min(2 * clearance, scale.dayWidth / dayEvaluations.length);
    return dayEvaluations.map((evaluation, index) => {
      const stack =
        xSpacing < clearance
          ? dayEvaluations.filter(({ level }) => level === evaluation.level)
          : [evaluation];
      const rowCount = Math.min(stack.length, maxRowCount);
      const rowSpacing = Math.min(clearance, maxStackHeight / Math.max(rowCount - 1, 1));
      const rowIndex = stack.indexOf(evaluation) % rowCount;
      return {
        evaluation,
        x: scale.getX(evaluation.date) + getCenteredOffset(index, dayEvaluations.length, xSpacing),
        y: scale.getY(evaluation.level) - getCenteredOffset(rowIndex, rowCount, rowSpacing),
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
