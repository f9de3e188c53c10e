import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import type { LabeledAction } from '@/components/ui/Button';
import { ReadOnlyLine } from '@/components/ui/ReadOnlyLine';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import { useStudentActions } from '@/hooks/students/useStudentActions';
import { translate } from '@/locales/translate';
import type { Student } from '@/types/roster';

/** States that the student is archived, or why the user cannot edit them. */
export function StudentAccessNotice({ student }: { student: Student }): ReactElement | null {
  const { canWrite, readOnlyReason } = useWriteAccess(student);
  const { restoreStudent } = useStudentActions();

  if (student.archived) {
    const restoreAction: LabeledAction = {
      label: translate('students.archive.restore'),
      onPress: () => restoreStudent(student),
    };
    return (
      <Banner
        icon={Archive}
        message={translate('students.archive.banner')}
        action={canWrite ? restoreAction : undefined}
      />
    );
  }
  return (
    readOnlyReason && <ReadOnlyLine message={translate(`students.readOnly.${readOnlyReason}`)} />
  );
}
