import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CELL_GAP, GRID_MAX_FONT_SCALE } from '@/components/timetables/gridMetrics';
import { LabeledGridCell } from '@/components/timetables/LabeledGridCell';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { LOCATION_TYPES } from '@/constants/enums';
import { SPACING } from '@/constants/theme';
import { useCalendar } from '@/hooks/schedule/useCalendar';
import { getWeekdayBells } from '@/lib/calendar/bells';
import { toGridCell } from '@/lib/compare/comparison';
import { formatShortTime } from '@/lib/format/times';
import { isSamePosition } from '@/lib/timetables/cellPosition';
import type { LocationType, Weekday } from '@/types/primitives';

import type { ComparisonGridsProps } from './WeekComparison';

/** One weekday, with a column per location and that weekday's bell times. */
export function DayComparison({
  comparison: { semester, student, grids },
  weekday,
  onClashPress,
}: ComparisonGridsProps & { weekday: Weekday }): ReactElement {
  const { periods } = getWeekdayBells(useCalendar(), semester.id, weekday, student.grade);

  function renderCell(location: LocationType, period: number): ReactElement {
    const position = { weekday, period };
    const { title, cells } = grids[location];
    const cell = cells.find((candidate) => isSamePosition(candidate, position));
    const isPressable = onClashPress && cell?.marker === 'clash';
    return (
      <Row key={location} flex align="stretch" role="group" aria-label={title}>
        <LabeledGridCell
          position={position}
          cell={cell && toGridCell(cell)}
          showsDetail
          onPress={isPressable ? () => onClashPress(position) : undefined}
        />
      </Row>
    );
  }

  return (
    <Card gap={CELL_GAP} style={styles.card}>
      <Row gap={CELL_GAP} style={styles.headerRow}>
        <View style={styles.rowHeader} />
        {LOCATION_TYPES.map((location) => (
          <AppText key={location} variant="strong" align="center" numberOfLines={3} flex>
            {grids[location].title}
          </AppText>
        ))}
      </Row>
      {periods.map(({ number, label, start }) => (
        <Row key={number} gap={CELL_GAP} align="stretch" style={styles.row}>
          <View style={styles.rowHeader}>
            <AppText
              variant="small"
              color="heading"
              weight="heavy"
              numberOfLines={1}
              maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
            >
              {label || number}
            </AppText>
            <AppText variant="small" weight="regular" maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}>
              {formatShortTime(start)}
            </AppText>
          </View>
          {LOCATION_TYPES.map((location) => renderCell(location, number))}
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.small },
  headerRow: { paddingVertical: SPACING.tiny },
  row: { minHeight: 56 },
  rowHeader: { width: 46, alignItems: 'center', justifyContent: 'center' },
});
