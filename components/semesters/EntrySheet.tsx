import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useEdits } from '@/hooks/data/useEdits';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import { useCalendar } from '@/hooks/schedule/useCalendar';
import { useEntryActions } from '@/hooks/semesters/useEntryActions';
import { useCrossFieldForm } from '@/hooks/ui/useCrossFieldForm';
import { createEntrySchema, getEntryValues, getNewEntryValues } from '@/lib/semesters/entryForm';
import { translate } from '@/locales/translate';
import type { CalendarDay, Semester } from '@/types/calendar';
import type { IsoDate } from '@/types/primitives';

import { EntryFields } from './EntryFields';
import { SettingsSaveButton } from './SettingsSaveButton';

interface EntrySheetProps {
  semester: Semester;
  /** The entry to edit, as it was when the sheet opened. Undefined creates an entry on `date`. */
  entry: CalendarDay | undefined;
  date: IsoDate;
  onClose: () => void;
}

export function EntrySheet({ semester, entry, date, onClose }: EntrySheetProps): ReactElement {
  const settings = useCalendar().getSemesterSettings(semester.id);
  const { canWrite } = useWriteAccess('admin');
  const { createId } = useEdits();
  const { createEntry, updateEntry, deleteEntry } = useEntryActions(semester.id);
  const [entryId] = useState(() => entry?.id ?? createId());
  const form = useCrossFieldForm(
    createEntrySchema(entryId, semester, settings),
    entry ? getEntryValues(entry) : getNewEntryValues(date),
  );

  const submitForm = form.handleSubmit(async (values) => {
    if (await (entry ? updateEntry(entry, values) : createEntry(entryId, values))) onClose();
  });

  async function deleteAndClose(base: CalendarDay): Promise<void> {
    if (await deleteEntry(base)) onClose();
  }

  return (
    <Sheet
      title={translate(entry ? 'semesters.entry.editTitle' : 'semesters.calendar.add')}
      subtitle={semester.name}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <SettingsSaveButton
          label={translate('common.save')}
          isLoading={form.formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <EntryFields form={form} semester={semester} bellSchedules={settings.bellSchedules} />
      {entry && canWrite && (
        <Button
          compact
          variant="danger"
          icon={Trash}
          label={translate('semesters.entry.remove')}
          onPress={() => deleteAndClose(entry)}
        />
      )}
    </Sheet>
  );
}
