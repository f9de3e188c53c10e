import type { ReactElement } from 'react';

import { CELL_GAP, GRID_MAX_FONT_SCALE } from '@/components/timetables/gridMetrics';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Layout';
import { WEEKDAYS } from '@/constants/enums';
import { SPACING } from '@/constants/theme';
import { useSchoolDate } from '@/hooks/schedule/useSchoolClock';
import { createStyles } from '@/hooks/ui/createStyles';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { formatWeekday } from '@/lib/format/dates';
import { getWeekday } from '@/lib/time/dates';

import { NAME_COLUMN_WIDTH, ROW_PADDING } from './rowMetrics';

export function WeekdayHeader(): ReactElement {
  const styles = useStyles();
  const isWide = useIsWide();
  const currentWeekday = getWeekday(useSchoolDate());
  return (
    <Row aria-hidden gap={CELL_GAP} style={[styles.header, isWide && styles.wideHeader]}>
      {WEEKDAYS.map((weekday) => (
        <AppText
          key={weekday}
          flex
          variant="small"
          align="center"
          color={weekday === currentWeekday ? 'primary' : 'caption'}
          weight={weekday === currentWeekday ? 'heavy' : 'semibold'}
          maxFontSizeMultiplier={GRID_MAX_FONT_SCALE}
        >
          {formatWeekday(weekday, isWide ? 'long' : 'short')}
        </AppText>
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    paddingHorizontal: ROW_PADDING,
    paddingVertical: SPACING.small,
    backgroundColor: colors.page,
  },
  wideHeader: { paddingLeft: NAME_COLUMN_WIDTH + ROW_PADDING },
}));
