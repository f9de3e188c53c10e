import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { WeekGridCell } from '@/components/timetables/WeekGridCell';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Layout';
import { toGridCell } from '@/lib/compare/comparison';
import { translate } from '@/locales/translate';

const LEGEND_MARKERS = ['shaded', 'faint', 'clash'] as const;

export const Legend = memo(function Legend(): ReactElement {
  return (
    <Row wrap justify="center" gap={10}>
      {LEGEND_MARKERS.map((marker) => (
        <Row key={marker} gap={4}>
          <View aria-hidden style={styles.swatch}>
            <WeekGridCell cell={toGridCell({ weekday: 1, period: 1, slot: null, marker })} />
          </View>
          <AppText variant="small">{translate(`exporting.legend.${marker}`)}</AppText>
        </Row>
      ))}
    </Row>
  );
});

const styles = StyleSheet.create({ swatch: { width: 26, height: 24 } });
