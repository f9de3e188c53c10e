import { groupBy } from 'es-toolkit/array/groupBy';
import { uniq } from 'es-toolkit/array/uniq';

import { HIGHEST_LEVEL, LEVELS } from '@/constants/enums';
import { isDateInRange, type DateRange } from '@/lib/time/dates';
import type { IsoDate, Level } from '@/types/primitives';
import type { Goal, GoalEvaluation, TeachingChange } from '@/types/teaching';

import { getAimLine, getAimValue, type AimLine } from '../aimLine';
import { sortEvaluations } from '../evaluations';
import { listTeachingChanges } from '../history';
import { layOutChangeMarkers, layOutDateLabels, type ChangeMarker, type DateLabel } from './labels';
import { buildCirclesPath, buildLinePath } from './paths';
import { layOutPoints, type ChartPoint } from './points';
import { createChartScale, type ChartScale, type PlotBounds, type Position } from './scale';

export interface ChartData {
  goal: Goal;
  /** All of the goal's evaluations: the aim line may start at one outside `range`. */
  evaluations: readonly GoalEvaluation[];
  range: DateRange;
}

interface SeriesStyle {
  pointRadius: number;
  lineWidth: number;
  lineOpacity: number;
}

export interface ChartGeometry extends SeriesStyle {
  bounds: PlotBounds;
  levelLines: { level: Level; y: number }[];
  dateLabels: DateLabel[];
  changeMarkers: ChangeMarker[];
  /** Oldest first. */
  points: ChartPoint[];
  baseline: Position | null;
  target: Position | null;
  /** SVG path data. */
  paths: Record<'grid' | 'aim' | 'changes' | 'line' | 'points', string>;
}

const CHANGE_LINE_OVERHANG = 9;

/** A crowded series gets smaller points and a fainter line, so that its shape stays readable. */
function getSeriesStyle(pointCount: number, { left, right }: PlotBounds): SeriesStyle {
  const widthPerPoint = (right - left) / pointCount;
  if (widthPerPoint >= 12) return { pointRadius: 4, lineWidth: 2.25, lineOpacity: 1 };
  if (widthPerPoint >= 4) return { pointRadius: 2.75, lineWidth: 1.25, lineOpacity: 0.6 };
  return { pointRadius: 1.5, lineWidth: 0.75, lineOpacity: 0.12 };
}

/** The line breaks at each teaching change, as is the convention for progress charts. */
function buildSeriesPath(
  points: readonly ChartPoint[],
  changes: readonly TeachingChange[],
): string {
  const pointsByPhase = groupBy(
    points,
    ({ evaluation }) => changes.filter(({ date }) => date <= evaluation.date).length,
  );
  return Object.values(pointsByPhase).map(buildLinePath).join('');
}

function buildAimPath(aimLine: AimLine | null, { range, getX, getY }: ChartScale): string {
  if (!aimLine) return '';
  const vertexDates = uniq([range.startDate, aimLine.startDate, aimLine.targetDate, range.endDate])
    .filter((date) => date >= aimLine.startDate && isDateInRange(date, range))
    .sort();
  return buildLinePath(
    vertexDates.map((date) => ({ x: getX(date), y: getY(getAimValue(aimLine, date)) })),
  );
}

function locateMarker(scale: ChartScale, date: IsoDate, level: Level): Position | null {
  return isDateInRange(date, scale.range) ? { x: scale.getX(date), y: scale.getY(level) } : null;
}

/** The one layout of a goal's chart, for the screen and for print. */
export function getChartGeometry(
  { goal, evaluations, range }: ChartData,
  bounds: PlotBounds,
): ChartGeometry {
  const scale = createChartScale(range, bounds);
  const { left, right, top, bottom } = bounds;
  const visibleEvaluations = sortEvaluations(
    evaluations.filter(({ date }) => isDateInRange(date, range)),
  );
  const visibleChanges = listTeachingChanges(goal).filter(({ date }) => isDateInRange(date, range));
  const seriesStyle = getSeriesStyle(visibleEvaluations.length, bounds);
  const points = layOutPoints(visibleEvaluations, scale, seriesStyle.pointRadius);
  const levelLines = LEVELS.map((level) => ({ level, y: scale.getY(level) }));
  const changeMarkers = layOutChangeMarkers(scale, visibleChanges);
  return {
    ...seriesStyle,
    bounds,
    levelLines,
    dateLabels: layOutDateLabels(scale, goal.targetDate),
    changeMarkers,
    points,
    baseline: goal.baseline && locateMarker(scale, goal.baseline.date, goal.baseline.level),
    target: locateMarker(scale, goal.targetDate, HIGHEST_LEVEL),
    paths: {
      grid: levelLines.map(({ y }) => `M${left} ${y}H${right}`).join(''),
      aim: buildAimPath(getAimLine(goal, evaluations), scale),
      changes: changeMarkers
        .map(({ x }) => `M${x} ${top - CHANGE_LINE_OVERHANG}V${bottom}`)
        .join(''),
      line: buildSeriesPath(points, visibleChanges),
      points: buildCirclesPath(points, seriesStyle.pointRadius),
    },
  };
}
