import { HIGHEST_LEVEL } from '@/constants/enums';
import { getDaysBetween, type DateRange } from '@/lib/time/dates';
import type { IsoDate } from '@/types/primitives';

export interface Position {
  x: number;
  y: number;
}

/** Coordinates of the plot's edges. Level 4 is at `top` and level 0 at `bottom`. */
export interface PlotBounds {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export interface ChartScale {
  range: DateRange;
  bounds: PlotBounds;
  dayWidth: number;
  levelHeight: number;
  getX: (date: IsoDate) => number;
  getY: (level: number) => number;
}

/** Keeps the markers of the first and last dates inside the bounds. */
const HORIZONTAL_PADDING = 6;

/** Each date occupies a band of `dayWidth`, and `getX` returns the band's center. */
export function createChartScale(range: DateRange, bounds: PlotBounds): ChartScale {
  const dayCount = getDaysBetween(range.startDate, range.endDate) + 1;
  const dayWidth = (bounds.right - bounds.left - 2 * HORIZONTAL_PADDING) / dayCount;
  const levelHeight = (bounds.bottom - bounds.top) / HIGHEST_LEVEL;
  return {
    range,
    bounds,
    dayWidth,
    levelHeight,
    getX: (date) =>
      bounds.left + HORIZONTAL_PADDING + (getDaysBetween(range.startDate, date) + 0.5) * dayWidth,
    getY: (level) => bounds.bottom - level * levelHeight,
  };
}
