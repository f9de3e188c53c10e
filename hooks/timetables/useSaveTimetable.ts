import { getTimetableId } from '@/lib/documents/ids';
import { findTimetableStaffClashes } from '@/lib/schedule/staffWeek';
import { buildPreviewSlots } from '@/lib/timetables/slotDrafts';
import { formatStaffClashWarning } from '@/lib/timetables/staffClashWarning';
import { buildTimetableEdit, type TimetableSave } from '@/lib/timetables/timetableChanges';
import { translate } from '@/locales/translate';

import { useEdits } from '../data/useEdits';
import { useSchedule } from '../schedule/useSchedule';
import { useMember } from '../session/useSession';
import { useDialog } from '../ui/useDialog';

/**
 * Returns a function that queues the changed slots as one transaction, after a warning about staff
 * clashes. It resolves to false when the user cancels or the edit cannot be stored.
 */
export function useSaveTimetable(): (save: TimetableSave) => Promise<boolean> {
  const schedule = useSchedule();
  const { userId } = useMember();
  const { saveEdit } = useEdits();
  const { confirm } = useDialog();

  async function confirmStaffClashes({ base: { key }, slots }: TimetableSave): Promise<boolean> {
    const previewSchedule = schedule.replaceTimetableSlots(
      getTimetableId(key),
      buildPreviewSlots(key, slots),
    );
    const clashes = findTimetableStaffClashes(previewSchedule, key);
    if (clashes.length === 0) return true;
    return confirm({
      title: translate('timetables.staffClash.title', { count: clashes.length }),
      message: formatStaffClashWarning(previewSchedule, clashes),
      confirmLabel: translate('timetables.staffClash.confirm'),
      cancelLabel: translate('timetables.staffClash.cancel'),
    });
  }

  return async (save) => {
    const edit = buildTimetableEdit(save, userId);
    if (edit.children.length === 0) return true;
    return (await confirmStaffClashes(save)) && saveEdit(edit);
  };
}
