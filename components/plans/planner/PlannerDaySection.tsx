import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { memo, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SPACING } from '@/constants/theme';
import { useSchoolDate } from '@/hooks/schedule/useSchoolClock';
import { formatDate } from '@/lib/format/dates';
import { getEntryKey, type PlannerDay } from '@/lib/plans/planner';
import { formatNoSchoolReason } from '@/lib/plans/plannerLabels';
import { formatBellScheduleNames } from '@/lib/today/headings';
import { translate } from '@/locales/translate';

import { PlannerEntryCard } from './PlannerEntryCard';
import { PrintDayButton } from './PrintDayButton';

export const PlannerDaySection = memo(function PlannerDaySection({
  day,
}: {
  day: PlannerDay;
}): ReactElement {
  const { date, status, entries, bellScheduleNames } = day;
  const isToday = useSchoolDate() === date;
  const dayName = isToday ? translate('common.today') : formatDate(date, 'weekdayLong');
  const noSchoolReason = formatNoSchoolReason(status);
  const hasLessons = !noSchoolReason && entries.length > 0;
  return (
    <Column role="group" aria-label={formatDate(date, 'long')} gap={SPACING.small}>
      <Row gap={SPACING.tiny}>
        <Column flex gap={0}>
          <SectionLabel label={`${dayName} · ${formatDate(date)}`} />
          {bellScheduleNames.length > 0 && (
            <AppText variant="caption">{formatBellScheduleNames(bellScheduleNames)}</AppText>
          )}
        </Column>
        {hasLessons && <PrintDayButton date={date} />}
      </Row>
      {!hasLessons && (
        <Row gap={SPACING.small}>
          <Icon icon={CalendarOff} size={18} />
          <AppText flex>{noSchoolReason ?? translate('plans.planner.noLessons')}</AppText>
        </Row>
      )}
      {entries.map((entry) => (
        <PlannerEntryCard key={getEntryKey(entry)} entry={entry} />
      ))}
    </Column>
  );
});
