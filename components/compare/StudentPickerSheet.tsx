import { compact, partition } from 'es-toolkit/array';
import type { ReactElement } from 'react';

import { OptionSheet } from '@/components/fields/OptionSheet';
import { useDocuments } from '@/hooks/data/useDocuments';
import { useSchedule } from '@/hooks/schedule/useSchedule';
import { useMember } from '@/hooks/session/useSession';
import { isTaughtBy } from '@/lib/access';
import { formatGrade } from '@/lib/format/names';
import { sortByName } from '@/lib/text/search';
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
  const { getClass } = useSchedule();
  const students = sortByName(useDocuments('students').filter(({ archived }) => !archived));
  const [ownStudents, otherStudents] = partition(students, (student) =>
    isTaughtBy(student, userId),
  );
  const options = [...ownStudents, ...otherStudents].map((student) => ({
    value: student.id,
    label: student.name,
    description: compact([
      formatGrade(student.grade),
      getClass(student.inclusiveClassId)?.name,
      getClass(student.specialClassId)?.name,
    ]).join(' · '),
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
