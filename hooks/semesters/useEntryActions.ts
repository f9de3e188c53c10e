import { useEdits } from '@/hooks/data/useEdits';
import { useCalendar } from '@/hooks/schedule/useCalendar';
import { useToast } from '@/hooks/ui/useToast';
import {
  buildCreate,
  buildDelete,
  buildUpdate,
  type DocumentChange,
} from '@/lib/documents/changes';
import { formatEntryName } from '@/lib/semesters/calendarEntries';
import { type EntryValues, getEntryValues } from '@/lib/semesters/entryForm';
import { translate } from '@/locales/translate';
import type { CalendarDay } from '@/types/calendar';

/** Each resolves to false when the edit was not stored. */
interface EntryActions {
  createEntry: (id: string, values: EntryValues) => Promise<boolean>;
  updateEntry: (base: CalendarDay, values: EntryValues) => Promise<boolean>;
  deleteEntry: (base: CalendarDay) => Promise<boolean>;
}

export function useEntryActions(semesterId: string): EntryActions {
  const { bellSchedules } = useCalendar().getSemesterSettings(semesterId);
  const { saveEdit, createId } = useEdits();
  const { showToast } = useToast();

  function formatSummary(values: EntryValues): string {
    return translate('semesters.entry.summary', { name: formatEntryName(values, bellSchedules) });
  }

  async function saveChange(change: DocumentChange, values: EntryValues): Promise<boolean> {
    const isSaved = await saveEdit({ summary: formatSummary(values), change });
    if (isSaved) showToast(translate('semesters.entry.saved'));
    return isSaved;
  }

  function createEntry(id: string, values: EntryValues): Promise<boolean> {
    return saveChange(buildCreate('calendarDays', id, { ...values, semesterId }), values);
  }

  function updateEntry(base: CalendarDay, values: EntryValues): Promise<boolean> {
    return saveChange(buildUpdate('calendarDays', base, values), values);
  }

  async function deleteEntry(base: CalendarDay): Promise<boolean> {
    const change = buildDelete('calendarDays', base);
    if (!(await saveEdit({ summary: formatSummary(base), change }))) return false;
    showToast(
      translate('semesters.entry.removed', { name: formatEntryName(base, bellSchedules) }),
      {
        action: {
          label: translate('common.undo'),
          onPress: () => createEntry(createId(), getEntryValues(base)),
        },
      },
    );
    return true;
  }

  return { createEntry, updateEntry, deleteEntry };
}
