import { compact } from 'es-toolkit/array/compact';
import type { ReactElement } from 'react';

import { OptionSheet } from '@/components/fields/OptionSheet';
import { useDocuments } from '@/hooks/data/useDocuments';
import { useSchedule } from '@/hooks/schedule/useSchedule';
import { useMember } from '@/hooks/session/useSession';
import { sortOwnStudentsFirst } from '@/lib/students/studentFilter';
import { describeOwner } from '@/lib/timetables/timetableOwners';
import { translate } from '@/locales/translate';

interface StudentPickerSheetProps {
  studentId: string | undefined;
  onSelect: (studentId: string) => void;
  onClose: () => void;
}

/** Lists the user's own students first, and excludes archived students. */
export function StudentPickerSheet({
  studentId,
  onSelect,
  onClose,
}: StudentPickerSheetProps): ReactElement {
  const { userId } = useMember();
  const schedule = useSchedule();
  const students = useDocuments('students').filter(({ archived }) => !archived);
  const options = sortOwnStudentsFirst(students, userId).map((student) => ({
    value: student.id,
    label: student.name,
    description: describeOwner(schedule, student),
  }));
  return (
    <OptionSheet
      role="radio"
      title={translate('compare.pickStudent')}
      options={options}
      selectedValues={compact([studentId])}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}
