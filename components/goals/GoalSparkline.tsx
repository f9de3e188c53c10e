import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { RADII } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/useTheme';
import { buildCirclesPath, buildLinePath } from '@/lib/goals/chart/paths';
import { layOutPoints } from '@/lib/goals/chart/points';
import { createChartScale } from '@/lib/goals/chart/scale';
import type { GoalStanding } from '@/lib/goals/standing';

import { STATUS_TONES } from './RateRing';

const WIDTH = 100;
const HEIGHT = 36;
const BOUNDS = { left: 1, right: WIDTH - 2, top: 7, bottom: HEIGHT - 6 };
const POINT_RADIUS = 3;
const MAX_POINT_COUNT = 12;

/** A small chart of the most recent evaluations. Null without any. */
export function GoalSparkline({ standing }: { standing: GoalStanding }): ReactElement | null {
  const { colors, tones } = useTheme();
  const recentEvaluations = standing.evaluations.slice(-MAX_POINT_COUNT);
  const startDate = recentEvaluations[0]?.date;
  const endDate = standing.latestEvaluation?.date;
  if (!startDate || !endDate) return null;

  const { accent } = tones[STATUS_TONES[standing.goal.status]];
  const points = layOutPoints(
    recentEvaluations,
    createChartScale({ startDate, endDate }, BOUNDS),
    POINT_RADIUS,
  );
  return (
    <Svg aria-hidden width={WIDTH} height={HEIGHT}>
      <Rect width={WIDTH} height={HEIGHT} rx={RADII.input} fill={colors.fill} />
      <Path
        d={buildLinePath(points)}
        fill="none"
        stroke={accent}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d={buildCirclesPath(points.slice(-1), POINT_RADIUS)} fill={accent} />
    </Svg>
  );
}
