import { minBy } from 'es-toolkit/array/minBy';

import type { CellPosition } from './cellPosition';

export interface Point {
  x: number;
  y: number;
}

/** A cell's rectangle, in points from the top left corner of its grid. */
export interface CellFrame extends Point {
  width: number;
  height: number;
  position: CellPosition;
  isDraggable: boolean;
}

/** Covers the gaps between cells. */
const HIT_SLOP = 6;

function getDistance({ x, y, width, height }: CellFrame, point: Point): number {
  return Math.hypot(
    Math.max(x - point.x, 0, point.x - (x + width)),
    Math.max(y - point.y, 0, point.y - (y + height)),
  );
}

/** Returns null when `point` is outside the grid's cells. */
export function findFrameAtPoint(frames: readonly CellFrame[], point: Point): CellFrame | null {
  const nearestFrame = minBy(frames, (frame) => getDistance(frame, point));
  return nearestFrame && getDistance(nearestFrame, point) <= HIT_SLOP ? nearestFrame : null;
}
