import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SIZES } from '@/constants/theme';
import { describeChart } from '@/lib/goals/chart/describeChart';
import { getChartGeometry, type ChartData } from '@/lib/goals/chart/geometry';
import { findNearestPoint } from '@/lib/goals/chart/points';
import { getShortLevelLabel } from '@/lib/goals/levels';
import { translate } from '@/locales/translate';

import { ChartCanvas } from './ChartCanvas';
import { ChartLegend } from './ChartLegend';
import { PointDetails } from './PointDetails';

const HEIGHT = 214;
const LEVEL_LABEL_WIDTH = 78;
const LEVEL_LABEL_HEIGHT = 38;
const INSETS = { left: LEVEL_LABEL_WIDTH + 6, right: 2, top: 28, bottom: 30 };

/** The achievement history chart. Tapping near a point shows that evaluation below it. */
export function GoalChart({ goal, evaluations, range }: ChartData): ReactElement {
  const [width, setWidth] = useState(0);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const geometry = useMemo(() => {
    const bounds = { ...INSETS, right: width - INSETS.right, bottom: HEIGHT - INSETS.bottom };
    return width > 0 ? getChartGeometry({ goal, evaluations, range }, bounds) : null;
  }, [goal, evaluations, range, width]);
  const points = geometry?.points ?? [];
  const selectedIndex = points.findIndex(({ evaluation }) => evaluation.id === selectedId);
  const selectedPoint = points[selectedIndex];

  function selectNearestPoint({ nativeEvent }: GestureResponderEvent): void {
    const position = { x: nativeEvent.locationX, y: nativeEvent.locationY };
    setSelectedId(findNearestPoint(points, position, SIZES.touchTarget)?.evaluation.id ?? null);
  }

  return (
    <>
      <View
        testID="goal-chart"
        style={styles.chart}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {geometry && (
          <>
            <ChartCanvas
              geometry={geometry}
              width={width}
              height={HEIGHT}
              selectedPoint={selectedPoint}
            />
            {geometry.levelLines.map(({ level, y }) => (
              <View
                key={level}
                aria-hidden
                style={[styles.levelLabel, { top: y - LEVEL_LABEL_HEIGHT / 2 }]}
              >
                <AppText
                  variant="small"
                  weight="regular"
                  align="right"
                  numberOfLines={2}
                  allowFontScaling={false}
                >
                  {getShortLevelLabel(goal, level)}
                </AppText>
              </View>
            ))}
            {/* This view has no children, so touch locations are always relative to the chart. */}
            <View
              accessible
              role="img"
              aria-label={describeChart({ goal, evaluations, range }, geometry)}
              style={StyleSheet.absoluteFill}
              onStartShouldSetResponder={() => true}
              onResponderRelease={selectNearestPoint}
            />
          </>
        )}
      </View>
      {geometry && <ChartLegend geometry={geometry} />}
      {geometry?.points.length === 0 && evaluations.length > 0 && (
        <AppText variant="caption" align="center">
          {translate('goals.chart.emptyRange')}
        </AppText>
      )}
      {selectedPoint && (
        <PointDetails
          goal={goal}
          evaluation={selectedPoint.evaluation}
          previousId={points[selectedIndex - 1]?.evaluation.id ?? null}
          nextId={points[selectedIndex + 1]?.evaluation.id ?? null}
          onSelect={setSelectedId}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT },
  levelLabel: {
    position: 'absolute',
    left: 0,
    width: LEVEL_LABEL_WIDTH,
    height: LEVEL_LABEL_HEIGHT,
    justifyContent: 'center',
  },
});
