import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit/array/compact';
import Archive from 'lucide-react-native/icons/archive';
import Pencil from 'lucide-react-native/icons/pencil';
import UserCog from 'lucide-react-native/icons/user-cog';
import type { ReactElement } from 'react';

import { ActionMenu } from '@/components/ui/ActionMenu';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import { useCanManageDocument } from '@/hooks/data/useCanManageDocument';
import { useStudentActions } from '@/hooks/students/useStudentActions';
import { translate } from '@/locales/translate';
import type { Student } from '@/types/roster';

interface StudentMenuProps {
  student: Student;
  onOpenTeachers: () => void;
  onClose: () => void;
}

export function StudentMenu({ student, onOpenTeachers, onClose }: StudentMenuProps): ReactElement {
  const navigation = useNavigation();
  const { canWrite } = useWriteAccess(student);
  const canManageTeachers = useCanManageDocument(student);
  const { archiveStudent } = useStudentActions();
  const actions = compact([
    canWrite && {
      icon: Pencil,
      label: translate('students.edit'),
      onPress: () => navigation.navigate('StudentEditor', { studentId: student.id }),
    },
    canManageTeachers && {
      icon: UserCog,
      label: translate('students.teachers.title'),
      description: translate('students.teachers.description'),
      onPress: onOpenTeachers,
    },
    canWrite &&
      !student.archived && {
        icon: Archive,
        label: translate('students.archive.action'),
        description: translate('students.archive.description'),
        onPress: () => archiveStudent(student),
      },
  ]);
  return <ActionMenu title={student.name} actions={actions} onClose={onClose} />;
}
