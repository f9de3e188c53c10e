import { Fragment, memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

import { AppText, type AppTextProps } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { WEEKDAYS } from '@/constants/enums';
import { SIZES, SPACING } from '@/constants/theme';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { formatWeekday } from '@/lib/format/dates';
import { formatShortTime } from '@/lib/format/times';
import type { CellPosition } from '@/lib/timetables/cellPosition';
import type { PeriodTime } from '@/types/calendar';

import { CELL_GAP, GRID_MAX_FONT_SCALE } from './gridMetrics';

export type GridPeriod = Pick<PeriodTime, 'number' | 'label' | 'start'>;

export interface WeekGridLayoutProps {
  /** The accessible name of the grid. */
  label: string;
  /** Renders `label` as the card's title. */
  showsTitle?: boolean;
  /** Renders each period's start time, on screens that are wide enough. */
  showsTimes?: boolean;
  periods: readonly GridPeriod[];
  minRowHeight?: number;
  /** Each cell must have `flex: 1`. */
  renderCell: (position: CellPosition) => ReactNode;
}

const MIN_WINDOW_WIDTH_FOR_TIMES = 360;
const WIDE_ROW_HEIGHT = 58;

/** A card with weekday columns and period rows. `renderCell` supplies each cell. */
export const WeekGridLayout = memo(function WeekGridLayout({
  label,
  showsTitle,
  showsTimes,
  periods,
  minRowHeight = SIZES.touchTarget,
  renderCell,
}: WeekGridLayoutProps): ReactElement {
  const isWide = useIsWide();
  const { width: windowWidth } = useWindowDimensions();
  const hasTimes = showsTimes && windowWidth >= MIN_WINDOW_WIDTH_FOR_TIMES;
  const rowHeaderStyle = [
    styles.rowHeader,
    hasTimes && styles.rowHeaderWithTime,
    isWide && styles.wideRowHeader,
  ];
  const minHeight = isWide ? Math.max(minRowHeight, WIDE_ROW_HEIGHT) : minRowHeight;
  return (
    <Card role="group" aria-label={label} gap={CELL_GAP} style={!isWide && styles.narrowCard}>
      {showsTitle && (
        <AppText role="heading" aria-level={2} variant="cardTitle" style={styles.title}>
          {label}
        </AppText>
      )}
      <View aria-hidden style={[styles.row, styles.headerRow]}>
        <View style={rowHeaderStyle} />
        {WEEKDAYS.map((weekday) => (
          <HeaderText key={weekday} flex>
            {formatWeekday(weekday, 'short')}
          </HeaderText>
        ))}
      </View>
      {periods.map((period) => (
        <View key={period.number} style={[styles.row, { minHeight }]}>
          <PeriodHeader period={period} showsTime={hasTimes} style={rowHeaderStyle} />
          {WEEKDAYS.map((weekday) => (
            <Fragment key={weekday}>{renderCell({ weekday, period: period.number })}</Fragment>
          ))}
        </View>
      ))}
    </Card>
  );
});

interface PeriodHeaderProps extends Pick<ViewProps, 'style'> {
  period: GridPeriod;
  showsTime: boolean | undefined;
}

function PeriodHeader({ period, showsTime, style }: PeriodHeaderProps): ReactElement {
  return (
    <View style={style}>
      <HeaderText color="heading" weight="heavy">
        {period.label || period.number}
      </HeaderText>
      {showsTime && <HeaderText weight="regular">{formatShortTime(period.start)}</HeaderText>}
    </View>
  );
}

function HeaderText(props: AppTextProps): ReactElement {
  return (
    <AppText
      variant="small"
      align="center"
      numberOfLines={1}
      maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  narrowCard: { paddingLeft: SPACING.tiny, paddingRight: 7, paddingVertical: SPACING.small },
  title: { paddingHorizontal: SPACING.gap, paddingTop: SPACING.tiny },
  row: { flexDirection: 'row', gap: CELL_GAP },
  headerRow: { paddingVertical: SPACING.tiny },
  rowHeader: { width: 20, justifyContent: 'center' },
  rowHeaderWithTime: { width: 36 },
  wideRowHeader: { width: 60 },
});
