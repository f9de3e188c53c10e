import { compact } from 'es-toolkit/array/compact';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { SPACING } from '@/constants/theme';
import { useMemberName } from '@/hooks/data/useMembers';
import { useSchedule } from '@/hooks/schedule/useSchedule';
import type { Placement, ResolvedSlot } from '@/lib/schedule/types';
import { getSubjectTone } from '@/lib/subjectTone';
import { formatCellPosition } from '@/lib/timetables/cellPosition';
import { translate } from '@/locales/translate';

interface PlacementSheetProps {
  placement: Pick<Placement, 'weekday' | 'period' | 'slots'>;
  onClose: () => void;
}

/** The read-only details of one cell of a week. */
export function PlacementSheet({ placement, onClose }: PlacementSheetProps): ReactElement {
  return (
    <Sheet title={formatCellPosition(placement)} onClose={onClose}>
      {placement.slots.length > 1 && (
        <Banner tone="error" message={translate('students.profile.clash')} />
      )}
      {placement.slots.map((slot) => (
        <SlotCard key={slot.id} slot={slot} />
      ))}
    </Sheet>
  );
}

function SlotCard({ slot }: { slot: ResolvedSlot }): ReactElement {
  const schedule = useSchedule();
  const getMemberName = useMemberName();
  const names = compact(slot.staffIds.map((id) => schedule.getStaff(id)?.name)).join(', ');
  const details = compact([
    schedule.getClass(slot.classId)?.name,
    slot.room,
    getMemberName(slot.teacherId),
    names && translate('students.now.withStaff', { names }),
  ]);
  return (
    <Card tone={getSubjectTone(slot.subject)} gap={SPACING.tiny}>
      <Row wrap justify="space-between">
        <AppText variant="cardTitle">{slot.subject}</AppText>
        <Badge variant="surface" label={translate(`timetables.locations.${slot.location}`)} />
      </Row>
      {details.length > 0 && <AppText>{details.join(' · ')}</AppText>}
      {slot.note !== '' && <AppText color="heading">{slot.note}</AppText>}
    </Card>
  );
}
