import { type ReactElement, useState } from 'react';

import { SetUpState } from '@/components/timetables/SetUpState';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import { useSchedule } from '@/hooks/schedule/useSchedule';
import { useStaffWeek } from '@/hooks/staff/useStaffWeek';
import { formatShortNames, getShortName } from '@/lib/format/shortNames';
import { listUnassignedStudents } from '@/lib/staff/slotAssignment';
import type { CellPosition } from '@/lib/timetables/cellPosition';
import { translate } from '@/locales/translate';
import type { Semester } from '@/types/calendar';
import type { Staff } from '@/types/roster';

import { StaffWeekGrid } from '../StaffWeekGrid';
import { AssignSlotsSheet } from './AssignSlotsSheet';

interface WeekSectionProps {
  staff: Staff;
  semester: Semester;
}

export function WeekSection({ staff, semester }: WeekSectionProps): ReactElement {
  const schedule = useSchedule();
  const week = useStaffWeek(staff.id, semester.id);
  const { canWrite } = useWriteAccess();
  const [editedPosition, setEditedPosition] = useState<CellPosition | null>(null);
  if (schedule.getSemesterSettings(semester.id).periods.length === 0)
    return <SetUpState semesterId={semester.id} />;

  const unassignedStudents = listUnassignedStudents(schedule, staff, week);
  return (
    <>
      <StaffWeekGrid
        label={translate('staff.lessons.gridLabel', { name: staff.name })}
        week={week}
        semester={semester}
        onEditCell={canWrite ? setEditedPosition : undefined}
      />
      {canWrite && (
        <AppText variant="caption" align="center">
          {translate('staff.lessons.hint')}
        </AppText>
      )}
      {staff.membershipId !== null && unassignedStudents.length > 0 && (
        <Banner
          tone="warning"
          message={translate('staff.students.unassigned', {
            count: unassignedStudents.length,
            name: getShortName(staff.name),
            students: formatShortNames(unassignedStudents),
          })}
        />
      )}
      {editedPosition && (
        <AssignSlotsSheet
          staff={staff}
          cell={{ ...editedPosition, semesterId: semester.id }}
          onClose={() => setEditedPosition(null)}
        />
      )}
    </>
  );
}
