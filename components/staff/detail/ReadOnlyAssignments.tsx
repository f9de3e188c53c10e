import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';
import type { ReactElement } from 'react';

import { ReadOnlyLine } from '@/components/ui/ReadOnlyLine';
import { useMemberName } from '@/hooks/data/useMembers';
import { useSchedule } from '@/hooks/schedule/useSchedule';
import { useMember } from '@/hooks/session/useSession';
import { useStaffWeek } from '@/hooks/staff/useStaffWeek';
import { isTaughtBy } from '@/lib/access';
import type { Cell } from '@/lib/schedule/types';
import { listAssignedSlots } from '@/lib/staff/slotAssignment';
import { isSamePosition } from '@/lib/timetables/cellPosition';
import { findTimetableOwner } from '@/lib/timetables/timetableOwners';
import { translate } from '@/locales/translate';

interface ReadOnlyAssignmentsProps {
  staffId: string;
  cell: Cell;
}

/** The assignments in `cell` that are in other teachers' timetables. */
export function ReadOnlyAssignments({ staffId, cell }: ReadOnlyAssignmentsProps): ReactElement {
  const schedule = useSchedule();
  const week = useStaffWeek(staffId, cell.semesterId);
  const { userId } = useMember();
  const getMemberName = useMemberName();
  const slots = listAssignedSlots(week).filter((slot) => isSamePosition(slot, cell));
  const owners = uniq(compact(slots.map((slot) => findTimetableOwner(schedule, slot))));
  return (
    <>
      {owners
        .filter((owner) => !isTaughtBy(owner, userId))
        .map(({ id, name, ownerTeacherId }) => (
          <ReadOnlyLine
            key={id}
            message={translate('staff.lessons.otherTeacher', {
              name,
              teacher: getMemberName(ownerTeacherId),
            })}
          />
        ))}
    </>
  );
}
