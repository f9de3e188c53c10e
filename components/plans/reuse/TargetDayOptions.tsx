import { compact } from 'es-toolkit/array/compact';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { OptionRow } from '@/components/fields/OptionRow';
import { AppText } from '@/components/ui/AppText';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useOwnStudents } from '@/hooks/schedule/useOwnStudents';
import { formatDate } from '@/lib/format/dates';
import { formatShortNames } from '@/lib/format/shortNames';
import { formatTime } from '@/lib/format/times';
import { getEntryKey, type PlannerDay, type PlannerEntry } from '@/lib/plans/planner';
import { formatNoSchoolReason, formatPlannedCount } from '@/lib/plans/plannerLabels';

interface TargetDayOptionsProps {
  day: PlannerDay;
  selectedKeys: readonly string[];
  onToggle: (entry: PlannerEntry) => void;
}

/** The lessons of `day` that have no plan, as checkboxes. */
export function TargetDayOptions({
  day,
  selectedKeys,
  onToggle,
}: TargetDayOptionsProps): ReactElement {
  const ownStudents = useOwnStudents();
  const unplannedEntries = day.entries.filter(({ plan }) => plan === null);
  return (
    <View role="group" aria-label={formatDate(day.date, 'long')}>
      <SectionLabel label={formatDate(day.date, 'withWeekday')} />
      {unplannedEntries.length === 0 && (
        <AppText variant="caption">
          {formatNoSchoolReason(day.status) ?? formatPlannedCount(day.entries)}
        </AppText>
      )}
      {unplannedEntries.map((entry) => {
        const { subject, scheduled } = entry.lesson;
        const details = scheduled
          ? [formatTime(scheduled.start), formatShortNames(scheduled.students, ownStudents)]
          : [];
        return (
          <OptionRow
            key={getEntryKey(entry)}
            role="checkbox"
            label={subject}
            description={compact(details).join(' · ')}
            isSelected={selectedKeys.includes(getEntryKey(entry))}
            onPress={() => onToggle(entry)}
          />
        );
      })}
    </View>
  );
}
