import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Layout';
import { ListCard } from '@/components/ui/ListCard';
import { SPACING } from '@/constants/theme';
import type { BellPeriod } from '@/lib/calendar/bells';
import { formatTimeRange } from '@/lib/format/times';
import { getPeriodTitle } from '@/lib/periods/periodTitle';

/** The read-only rows of a day's periods. */
export function PeriodList({ periods }: { periods: readonly BellPeriod[] }): ReactElement {
  return (
    <ListCard>
      {periods.map((period) => (
        <Row key={period.number} wrap justify="space-between" gap={SPACING.tiny} style={styles.row}>
          <AppText>{getPeriodTitle(period)}</AppText>
          <AppText variant="strong">{formatTimeRange(period)}</AppText>
        </Row>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.gap } });
