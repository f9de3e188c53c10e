import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect, Text } from 'react-native-svg';

import { FONTS } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/useTheme';
import type { ChartGeometry } from '@/lib/goals/chart/geometry';
import type { Position } from '@/lib/goals/chart/scale';

interface ChartCanvasProps {
  geometry: ChartGeometry;
  width: number;
  height: number;
  selectedPoint?: Position;
}

export function ChartCanvas({
  geometry,
  width,
  height,
  selectedPoint,
}: ChartCanvasProps): ReactElement {
  const { colors, tones } = useTheme();
  const { bounds, paths, points, baseline, target, dateLabels, changeMarkers } = geometry;
  const emphasizedPoint = selectedPoint ?? points.at(-1);
  return (
    <Svg aria-hidden width={width} height={height}>
      <G fill="none" strokeWidth={1.5}>
        <Path d={paths.grid} stroke={colors.border} strokeWidth={1} />
        <Path d={paths.aim} stroke={colors.caption} strokeDasharray={[5, 4]} />
        <Path d={paths.changes} stroke={tones.orange.accent} />
        {baseline && (
          <Rect
            x={baseline.x - 6}
            y={baseline.y - 6}
            width={12}
            height={12}
            rx={3}
            fill={colors.card}
            stroke={colors.caption}
          />
        )}
        {target && (
          <Circle
            cx={target.x}
            cy={target.y}
            r={6}
            fill={colors.card}
            stroke={colors.success}
            strokeWidth={2.5}
          />
        )}
        <Path
          d={paths.line}
          stroke={colors.primary}
          strokeWidth={geometry.lineWidth}
          strokeOpacity={geometry.lineOpacity}
          strokeLinejoin="round"
        />
      </G>
      <Path d={paths.points} fill={colors.card} stroke={colors.card} strokeWidth={3} />
      <G fill={colors.primary}>
        {selectedPoint && (
          <Circle cx={selectedPoint.x} cy={selectedPoint.y} r={13} fillOpacity={0.2} />
        )}
        <Path testID="chart-points" d={paths.points} />
        {emphasizedPoint && (
          <Circle
            testID="chart-emphasized-point"
            cx={emphasizedPoint.x}
            cy={emphasizedPoint.y}
            r={geometry.pointRadius + 2}
            stroke={colors.card}
          />
        )}
      </G>
      <G fontSize={12} fontFamily={FONTS.semibold} textAnchor="middle">
        {dateLabels.map(({ text, x, isTarget }) => (
          <Text
            key={x}
            x={x}
            y={bounds.bottom + 26}
            fill={isTarget ? colors.success : colors.caption}
            fontFamily={isTarget ? FONTS.semibold : FONTS.regular}
          >
            {text}
          </Text>
        ))}
        {changeMarkers.map(
          ({ change, label }) =>
            label && (
              <Text key={change.index} x={label.x} y={bounds.top - 15} fill={tones.orange.accent}>
                {label.text}
              </Text>
            ),
        )}
      </G>
    </Svg>
  );
}
