import { findSaveClashes, formatStaffClashWarning } from '@/lib/timetables/staffClashWarning';
import { buildTimetableEdit, type TimetableSave } from '@/lib/timetables/timetableChanges';
import { translate } from '@/locales/translate';

import { useEdits } from '../data/useEdits';
import { useSchedule } from '../schedule/useSchedule';
import { useMember } from '../session/useSession';
import { useDialog } from '../ui/useDialog';

/**
 * Returns a function that queues each timetable's changed slots as one transaction, after a warning
 * about staff clashes. It resolves to false when the user cancels or the edits cannot be stored.
 */
export function useSaveTimetable(): (...saves: TimetableSave[]) => Promise<boolean> {
  const schedule = useSchedule();
  const { userId } = useMember();
  const { saveEdits } = useEdits();
  const { confirm } = useDialog();

  async function confirmStaffClashes(saves: TimetableSave[]): Promise<boolean> {
    const clashes = findSaveClashes(schedule, saves);
    if (clashes.length === 0) return true;
    return confirm({
      title: translate('timetables.staffClash.title', { count: clashes.length }),
      message: formatStaffClashWarning(schedule, clashes),
      confirmLabel: translate('timetables.staffClash.confirm'),
      cancelLabel: translate('timetables.staffClash.cancel'),
    });
  }

  return async (...saves) => {
    const edits = saves
      .map((save) => buildTimetableEdit(save, userId))
      .filter(({ children }) => children.length > 0);
    if (edits.length === 0) return true;
    return (await confirmStaffClashes(saves)) && saveEdits(edits);
  };
}
