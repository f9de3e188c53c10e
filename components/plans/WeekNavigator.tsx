import { compact } from 'es-toolkit/array/compact';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { SPACING } from '@/constants/theme';
import { useCalendar } from '@/hooks/schedule/useCalendar';
import { useSchoolDate } from '@/hooks/schedule/useSchoolClock';
import { formatWeekName, formatWeekRange } from '@/lib/plans/plannerLabels';
import { addWeeks } from '@/lib/time/dates';
import { translate } from '@/locales/translate';
import type { IsoDate } from '@/types/primitives';

export interface WeekSelectionProps {
  /** Any date of the selected week. */
  date: IsoDate;
  onDateChange: (date: IsoDate) => void;
}

export function WeekNavigator({
  date,
  onDateChange,
  summary,
}: WeekSelectionProps & { summary?: string }): ReactElement {
  const weekName = formatWeekName(useCalendar(), date, useSchoolDate());
  return (
    <Row gap={SPACING.tiny}>
      <IconButton
        variant="tinted"
        icon={ChevronLeft}
        label={translate('plans.week.previous')}
        onPress={() => onDateChange(addWeeks(date, -1))}
      />
      <Column flex gap={0} aria-live="polite">
        <AppText variant="cardTitle" align="center">
          {formatWeekRange(date)}
        </AppText>
        <AppText variant="caption" align="center">
          {compact([weekName, summary]).join(' · ')}
        </AppText>
      </Column>
      <IconButton
        variant="tinted"
        icon={ChevronRight}
        label={translate('plans.week.next')}
        onPress={() => onDateChange(addWeeks(date, 1))}
      />
    </Row>
  );
}
