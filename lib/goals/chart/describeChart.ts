import { compact } from 'es-toolkit/array/compact';

import { formatDate, formatDateRange } from '@/lib/format/dates';
import { translate } from '@/locales/translate';
import type { Goal } from '@/types/teaching';

import { getAimLine } from '../aimLine';
import { formatLevel } from '../levels';
import type { ChartData, ChartGeometry } from './geometry';
import type { ChartPoint } from './points';

function describePoints(goal: Goal, points: readonly ChartPoint[]): string {
  const first = points[0]?.evaluation;
  const latest = points.at(-1)?.evaluation;
  if (!first || !latest) return translate('goals.chart.emptyRange');
  return translate('goals.chart.pointDescription', {
    count: points.length,
    first: formatLevel(goal, first.level),
    firstDate: formatDate(first.date),
    latest: formatLevel(goal, latest.level),
    latestDate: formatDate(latest.date),
  });
}

/** The chart's text alternative. */
export function describeChart(
  { goal, evaluations, range }: ChartData,
  { points, changeMarkers }: ChartGeometry,
): string {
  const aimLine = getAimLine(goal, evaluations);
  return compact([
    translate('goals.chart.description', { range: formatDateRange(range) }),
    describePoints(goal, points),
    aimLine &&
      translate('goals.chart.aimDescription', {
        level: aimLine.startLevel,
        startDate: formatDate(aimLine.startDate),
        targetDate: formatDate(aimLine.targetDate),
      }),
    ...changeMarkers.map(({ change }) =>
      translate('goals.chart.changeDescription', {
        date: formatDate(change.date),
        note: change.note,
      }),
    ),
  ]).join(' ');
}
