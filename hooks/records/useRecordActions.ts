import { useEdits } from '@/hooks/data/useEdits';
import { useMember } from '@/hooks/session/useSession';
import { useDialog } from '@/hooks/ui/useDialog';
import { useToast } from '@/hooks/ui/useToast';
import { buildCreate, buildDelete, buildUpdate } from '@/lib/documents/changes';
import { getRecordDraftKey, type RecordFormValues } from '@/lib/records/recordForm';
import { translate } from '@/locales/translate';
import { getSyncEngine } from '@/services/session/sessionStore';
import type { Student } from '@/types/roster';
import type { StudentRecord } from '@/types/teaching';

interface RecordActions {
  /** Creates a record when `base` is null. Resolves to false when the edit cannot be stored. */
  saveRecord: (base: StudentRecord | null, values: RecordFormValues) => Promise<boolean>;
  /** Asks for confirmation first. */
  deleteRecord: (record: StudentRecord) => Promise<void>;
}

export function useRecordActions({ id: studentId, name }: Student): RecordActions {
  const { userId: authorId } = useMember();
  const { saveEdit, createId } = useEdits();
  const { confirm } = useDialog();
  const { showToast } = useToast();

  return {
    async saveRecord(base, values) {
      const change = base
        ? buildUpdate('records', base, values)
        : buildCreate('records', createId(), {
            ...values,
            studentId,
            authorId,
            createdAt: Date.now(),
          });
      const isSaved = await saveEdit({
        summary: translate('records.editSummary', { name }),
        change,
      });
      if (isSaved) showToast(translate('records.saved'));
      return isSaved;
    },
    async deleteRecord(record) {
      const isConfirmed = await confirm({
        title: translate('records.delete.title'),
        message: translate('records.delete.message'),
        confirmLabel: translate('common.delete'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      const summary = translate('records.deleteSummary', { name });
      if (!(await saveEdit({ summary, change: buildDelete('records', record) }))) return;
      await getSyncEngine().drafts.removeDraft(getRecordDraftKey(studentId, record.id));
      showToast(translate('records.delete.done'));
    },
  };
}
