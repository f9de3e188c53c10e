import { compact } from 'es-toolkit/array';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { useMemberName } from '@/hooks/data/useMembers';
import { useSchedule } from '@/hooks/schedule/useSchedule';
import { getSubjectTone } from '@/lib/subjectTone';
import type { SlotContent } from '@/lib/timetables/slotDrafts';
import { translate } from '@/locales/translate';

export function SlotDetails({ slot }: { slot: SlotContent }): ReactElement {
  const getMemberName = useMemberName();
  const { getStaff } = useSchedule();
  const staffNames = compact(slot.staffIds.map((staffId) => getStaff(staffId)?.name));
  const details = [
    {
      label: translate('timetables.slot.location'),
      value: translate(`timetables.locations.${slot.location}`),
    },
    { label: translate('timetables.slot.room'), value: slot.room },
    { label: translate('timetables.slot.teacher'), value: getMemberName(slot.teacherId) },
    { label: translate('timetables.slot.staff'), value: staffNames.join(', ') },
    { label: translate('timetables.slot.note'), value: slot.note },
  ].filter(({ value }) => value !== '');

  return (
    <Card tone={getSubjectTone(slot.subject)}>
      <AppText variant="cardTitle">{slot.subject}</AppText>
      {details.map(({ label, value }) => (
        <Column key={label} gap={0}>
          <AppText variant="caption" color="body">
            {label}
          </AppText>
          <AppText selectable variant="strong">
            {value}
          </AppText>
        </Column>
      ))}
    </Card>
  );
}
