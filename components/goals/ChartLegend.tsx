import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Layout';
import { createStyles } from '@/hooks/ui/createStyles';
import type { ChartGeometry } from '@/lib/goals/chart/geometry';
import { translate } from '@/locales/translate';

/** Names the chart's symbols. It is hidden from screen readers, which get `describeChart`. */
export function ChartLegend({ geometry }: { geometry: ChartGeometry }): ReactElement {
  const { square, dash, ring } = useStyles();
  return (
    <Row aria-hidden wrap justify="center">
      {geometry.baseline && <LegendEntry name="baseline" shapes={[square]} />}
      {geometry.paths.aim ? <LegendEntry name="aim" shapes={[dash, dash]} /> : null}
      {geometry.target && <LegendEntry name="target" shapes={[ring]} />}
    </Row>
  );
}

interface LegendEntryProps {
  name: 'baseline' | 'aim' | 'target';
  shapes: ViewStyle[];
}

function LegendEntry({ name, shapes }: LegendEntryProps): ReactElement {
  return (
    <Row gap={4}>
      {shapes.map((shape, index) => (
        <View key={index} style={shape} />
      ))}
      <AppText variant="small" weight="regular">
        {translate(`goals.chart.legend.${name}`)}
      </AppText>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  square: { width: 11, height: 11, borderRadius: 3, borderWidth: 1.5, borderColor: colors.caption },
  dash: { width: 5, height: 1.5, backgroundColor: colors.caption },
  ring: { width: 11, height: 11, borderRadius: 6, borderWidth: 2, borderColor: colors.success },
}));
