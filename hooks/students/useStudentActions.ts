import { useDocuments } from '@/hooks/data/useDocuments';
import { useEdits } from '@/hooks/data/useEdits';
import { useMember } from '@/hooks/session/useSession';
import { useDialog } from '@/hooks/ui/useDialog';
import { useToast } from '@/hooks/ui/useToast';
import { buildCreate, buildUpdate, type DocumentChange } from '@/lib/documents/changes';
import { hasStudentNamed, type StudentFormValues } from '@/lib/students/studentForm';
import { translate, type TranslationKey } from '@/locales/translate';
import type { Student } from '@/types/roster';

/** Each action resolves to false when the user cancels or the edit cannot be stored. */
interface StudentActions {
  /** Resolves to the new student's id, or to null when nothing was saved. */
  createStudent: (values: StudentFormValues) => Promise<string | null>;
  updateStudent: (base: Student, values: StudentFormValues) => Promise<boolean>;
  archiveStudent: (student: Student) => Promise<boolean>;
  restoreStudent: (student: Student) => Promise<boolean>;
}

export function useStudentActions(): StudentActions {
  const { userId } = useMember();
  const students = useDocuments('students');
  const { saveEdit, createId } = useEdits();
  const { confirm } = useDialog();
  const { showToast } = useToast();

  async function saveChange(
    name: string,
    change: DocumentChange,
    toastKey: TranslationKey,
  ): Promise<boolean> {
    const isSaved = await saveEdit({
      summary: translate('students.editSummary', { name }),
      change,
    });
    if (isSaved) showToast(translate(toastKey, { name }));
    return isSaved;
  }

  function confirmDuplicateName(name: string): Promise<boolean> {
    return confirm({
      title: translate('students.editor.duplicateTitle', { name }),
      message: translate('students.editor.duplicateMessage'),
      confirmLabel: translate('students.editor.duplicateConfirm'),
    });
  }

  return {
    async createStudent(values) {
      const { name } = values;
      if (hasStudentNamed(students, name) && !(await confirmDuplicateName(name))) return null;
      const fields = { ...values, ownerTeacherId: userId, coTeacherIds: [], archived: false };
      const change = buildCreate('students', createId(), fields);
      return (await saveChange(name, change, 'students.editor.added')) ? change.id : null;
    },
    updateStudent(base, values) {
      return saveChange(values.name, buildUpdate('students', base, values), 'common.saved');
    },
    async archiveStudent(student) {
      const isConfirmed = await confirm({
        title: translate('students.archive.title', { name: student.name }),
        message: translate('students.archive.message'),
        confirmLabel: translate('students.archive.confirm'),
      });
      if (!isConfirmed) return false;
      const change = buildUpdate('students', student, { archived: true });
      return saveChange(student.name, change, 'students.archive.done');
    },
    restoreStudent(student) {
      const change = buildUpdate('students', student, { archived: false });
      return saveChange(student.name, change, 'students.archive.restored');
    },
  };
}
