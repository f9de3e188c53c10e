import { difference } from 'es-toolkit/array/difference';
import { xor } from 'es-toolkit/array/xor';
import { type ReactElement, useMemo, useState } from 'react';

import { OptionSheet } from '@/components/fields/OptionSheet';
import { ReadOnlyLine } from '@/components/ui/ReadOnlyLine';
import { LIMITS } from '@/constants/limits';
import { useDocuments } from '@/hooks/data/useDocuments';
import { useSchedule } from '@/hooks/schedule/useSchedule';
import { useMember } from '@/hooks/session/useSession';
import { useStaffEdits } from '@/hooks/staff/useStaffEdits';
import { useToast } from '@/hooks/ui/useToast';
import { listAssignableStudents } from '@/lib/staff/assignedOwners';
import { describeOwner } from '@/lib/timetables/timetableOwners';
import { translate } from '@/locales/translate';
import type { Staff } from '@/types/roster';

import { EditFooter } from '../EditFooter';

interface AssignStudentsSheetProps {
  staff: Staff;
  onClose: () => void;
}

export function AssignStudentsSheet({ staff, onClose }: AssignStudentsSheetProps): ReactElement {
  const schedule = useSchedule();
  const member = useMember();
  const students = useDocuments('students');
  const { assignStudents } = useStaffEdits();
  const { showToast } = useToast();
  const [initialIds] = useState(staff.studentIds);
  const [selectedIds, setSelectedIds] = useState(initialIds);
  const options = useMemo(
    () =>
      listAssignableStudents(students, member).map((student) => ({
        value: student.id,
        label: student.name,
        description: describeOwner(schedule, student),
      })),
    [schedule, students, member],
  );
  const isDirty = xor(initialIds, selectedIds).length > 0;
  const selectedCount = options.filter(({ value }) => selectedIds.includes(value)).length;
  const isAtLimit = selectedCount >= LIMITS.assignedStudentCount;

  async function submitSelection(): Promise<void> {
    const changes = {
      addedStudentIds: difference(selectedIds, initialIds),
      removedStudentIds: difference(initialIds, selectedIds),
    };
    if (isDirty && !(await assignStudents(staff, changes))) return;
    showToast(translate('common.saved'));
    onClose();
  }

  return (
    <OptionSheet
      role="checkbox"
      title={translate('staff.students.assign')}
      subtitle={translate(isAtLimit ? 'fields.selectionLimit' : 'fields.selectedCount', {
        count: selectedCount,
      })}
      options={options}
      selectedValues={selectedIds}
      isAtLimit={isAtLimit}
      isDirty={isDirty}
      onSelect={(studentId) => setSelectedIds(xor(selectedIds, [studentId]))}
      onClose={onClose}
      footer={
        <>
          {member.role !== 'admin' && (
            <ReadOnlyLine message={translate('staff.students.ownOnly')} />
          )}
          <EditFooter label={translate('staff.students.save')} onPress={submitSelection} />
        </>
      }
    />
  );
}
