import { useCallable } from '@/hooks/data/useCallable';
import { useEdits } from '@/hooks/data/useEdits';
import { useMember } from '@/hooks/session/useSession';
import { buildUpdate } from '@/lib/documents/changes';
import { translate } from '@/locales/translate';
import type { TeacherOwned } from '@/types/primitives';
import type { SchoolClass, Student } from '@/types/roster';

export interface TeachersTarget {
  collection: 'students' | 'schoolClasses';
  document: Student | SchoolClass;
}

interface SaveTeachersState {
  saveTeachers: (teachers: TeacherOwned) => Promise<boolean>;
  isPending: boolean;
  errorMessage: string | null;
}

/** The owner's change of co-teachers is queued. Any other change is a callable, so needs a connection. */
export function useSaveTeachers({ collection, document }: TeachersTarget): SaveTeachersState {
  const { userId } = useMember();
  const { saveEdit } = useEdits();
  const { call, isPending, errorMessage } = useCallable('setTeachers');

  async function saveTeachers(teachers: TeacherOwned): Promise<boolean> {
    const remainsOwner = document.ownerTeacherId === userId && teachers.ownerTeacherId === userId;
    if (!remainsOwner) return (await call({ collection, id: document.id, ...teachers })) !== null;
    return saveEdit({
      summary: translate('students.teachers.editSummary', { name: document.name }),
      change: buildUpdate(collection, document, teachers),
    });
  }

  return { saveTeachers, isPending, errorMessage };
}
