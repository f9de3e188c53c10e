import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { SPACING } from '@/constants/theme';
import type { SchoolDayCounts } from '@/lib/calendar/schoolDays';
import { formatDate } from '@/lib/format/dates';
import { getMonthRange, type IsoMonth } from '@/lib/time/dates';
import { translate } from '@/locales/translate';
import type { Semester } from '@/types/calendar';
import type { IsoDate } from '@/types/primitives';

import { DAY_OFF_APPEARANCE, OTHER_BELLS_APPEARANCE } from './entryAppearance';
import { MonthGrid } from './MonthGrid';

interface MonthCardProps {
  semester: Semester;
  month: IsoMonth;
  /** The school day count of each month of the semester, in order. */
  monthCounts: SchoolDayCounts['months'];
  onChangeMonth: (month: IsoMonth) => void;
  onSelectDate: (date: IsoDate) => void;
}

export function MonthCard({
  semester,
  month,
  monthCounts,
  onChangeMonth,
  onSelectDate,
}: MonthCardProps): ReactElement {
  const monthIndex = monthCounts.findIndex((entry) => entry.month === month);

  function renderArrow(icon: LucideIcon, label: string, monthOffset: number): ReactElement {
    const target = monthCounts[monthIndex + monthOffset];
    return (
      <IconButton
        variant={target ? 'tinted' : 'plain'}
        icon={icon}
        label={label}
        disabled={!target}
        onPress={() => target && onChangeMonth(target.month)}
      />
    );
  }

  return (
    <Card style={styles.card}>
      <Row gap={SPACING.tiny}>
        {renderArrow(ChevronLeft, translate('semesters.calendar.previousMonth'), -1)}
        <Column flex gap={0} aria-live="polite">
          <AppText role="heading" aria-level={2} variant="cardTitle" align="center">
            {formatDate(getMonthRange(month).startDate, 'month')}
          </AppText>
          <AppText variant="caption" align="center">
            {translate('semesters.schoolDayCount', { count: monthCounts[monthIndex]?.count ?? 0 })}
          </AppText>
        </Column>
        {renderArrow(ChevronRight, translate('semesters.calendar.nextMonth'), 1)}
      </Row>
      <MonthGrid semester={semester} month={month} onSelectDate={onSelectDate} />
      <Row wrap justify="center" gap={SPACING.small}>
        <Badge {...DAY_OFF_APPEARANCE} label={translate('semesters.entry.dayOff')} />
        <Badge {...OTHER_BELLS_APPEARANCE} label={translate('semesters.calendar.otherBells')} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: SPACING.gap } });
