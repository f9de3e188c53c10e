import { useMemo } from 'react';

import { useDocuments } from '@/hooks/data/useDocuments';
import { useMember } from '@/hooks/session/useSession';
import { formatGrade } from '@/lib/format/names';
import { sortOwnStudentsFirst } from '@/lib/students/studentFilter';

/** The user's students, then all others. Archived students appear only when in `selectedIds`. */
export function usePlanStudentOptions(
  selectedIds: readonly string[],
): { value: string; label: string; description: string }[] {
  const students = useDocuments('students');
  const { userId } = useMember();
  return useMemo(() => {
    const selectableStudents = students.filter(
      ({ id, archived }) => !archived || selectedIds.includes(id),
    );
    return sortOwnStudentsFirst(selectableStudents, userId).map(({ id, name, grade }) => ({
      value: id,
      label: name,
      description: formatGrade(grade),
    }));
  }, [students, selectedIds, userId]);
}
