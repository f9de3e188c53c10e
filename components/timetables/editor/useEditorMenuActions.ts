import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit/array/compact';
import Columns2 from 'lucide-react-native/icons/columns-2';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Eraser from 'lucide-react-native/icons/eraser';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';

import type { MenuAction } from '@/components/ui/ActionMenu';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import { useMember } from '@/hooks/session/useSession';
import { useCanManageDocument } from '@/hooks/data/useCanManageDocument';
import type { TimetableEditor } from '@/hooks/timetables/useTimetableEditor';
import { isSchoolClass, type TimetableOwner } from '@/lib/timetables/timetableOwners';
import { translate } from '@/locales/translate';

export type EditorSheetName = 'menu' | 'export' | 'startFrom' | 'teachers';

/** The actions of the editor's menu that the user may take. */
export function useEditorMenuActions(
  { state, dispatch }: TimetableEditor,
  owner: TimetableOwner,
  openSheet: (name: EditorSheetName) => void,
): MenuAction[] {
  const navigation = useNavigation();
  const { role } = useMember();
  const { canWrite } = useWriteAccess(owner);
  const canManageTeachers = useCanManageDocument(owner);
  if (role === 'staff') return [];

  const { semesterId } = state.base.key;
  const isClass = isSchoolClass(owner);
  return compact([
    canWrite && {
      icon: CopyPlus,
      label: translate('timetables.startFrom.title'),
      onPress: () => openSheet('startFrom'),
    },
    !isClass && {
      icon: Columns2,
      label: translate('timetables.compare'),
      onPress: () => navigation.navigate('Compare', { studentId: owner.id, semesterId }),
    },
    !isClass && {
      icon: UserRound,
      label: translate('timetables.editor.studentProfile'),
      onPress: () => navigation.navigate('StudentProfile', { studentId: owner.id }),
    },
    isClass &&
      canWrite && {
        icon: Pencil,
        label: translate('classes.edit'),
        onPress: () => navigation.navigate('ClassEditor', { classId: owner.id }),
      },
    canManageTeachers && {
      icon: Users,
      label: translate('classes.share'),
      onPress: () => openSheet('teachers'),
    },
    canWrite &&
      state.slots.length > 0 && {
        icon: Eraser,
        label: translate('timetables.editor.clear'),
        description: translate('timetables.editor.clearHint'),
        onPress: () => dispatch({ type: 'replaceSlots', slots: [] }),
      },
  ]);
}
