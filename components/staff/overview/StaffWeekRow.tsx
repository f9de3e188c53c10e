import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CELL_GAP } from '@/components/timetables/gridMetrics';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { WEEKDAYS } from '@/constants/enums';
import { SPACING } from '@/constants/theme';
import { useStaffWeek } from '@/hooks/staff/useStaffWeek';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { buildLessonCell, formatWeeklyHours } from '@/lib/staff/weekSummary';
import { describeCell } from '@/lib/timetables/gridCells';
import { translate } from '@/locales/translate';
import type { Staff } from '@/types/roster';

import { DayColumn } from './DayColumn';
import { NAME_COLUMN_WIDTH, ROW_PADDING } from './rowMetrics';

interface StaffWeekRowProps {
  staff: Staff;
  semesterId: string;
}

/** Computes its own week, so that rows outside the viewport cost nothing. */
export const StaffWeekRow = memo(function StaffWeekRow({
  staff,
  semesterId,
}: StaffWeekRowProps): ReactElement {
  const navigation = useNavigation();
  const isWide = useIsWide();
  const week = useStaffWeek(staff.id, semesterId);
  const cells = week.lessons.map((lesson) => buildLessonCell(week, lesson));
  const weeklyHours = formatWeeklyHours(week);
  const clashCount = week.clashes.length;
  return (
    <Card
      aria-label={[staff.name, weeklyHours, ...cells.map((cell) => describeCell(cell, cell))].join(
        '. ',
      )}
      gap={0}
      style={[styles.card, isWide && styles.wideCard]}
      onPress={() => navigation.navigate('StaffDetail', { staffId: staff.id })}
    >
      <Row wrap gap={SPACING.small} style={[styles.heading, isWide && styles.wideHeading]}>
        <Avatar name={staff.name} size={36} />
        <Column gap={0} style={styles.name}>
          <AppText variant="cardTitle" numberOfLines={2}>
            {staff.name}
          </AppText>
          <AppText variant="caption">{weeklyHours}</AppText>
        </Column>
        {clashCount > 0 && (
          <Badge
            tone="error"
            icon={TriangleAlert}
            label={translate('staff.clashCount', { count: clashCount })}
          />
        )}
      </Row>
      <Row flex={isWide} align="stretch" gap={CELL_GAP}>
        {WEEKDAYS.map((weekday) => (
          <DayColumn
            key={weekday}
            cells={cells.filter((cell) => cell.weekday === weekday)}
            showsDetail={isWide}
          />
        ))}
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: ROW_PADDING, paddingVertical: 10, marginBottom: SPACING.small },
  wideCard: { flexDirection: 'row' },
  heading: { paddingHorizontal: SPACING.tiny, paddingBottom: SPACING.small },
  wideHeading: { width: NAME_COLUMN_WIDTH, alignSelf: 'flex-start' },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});
