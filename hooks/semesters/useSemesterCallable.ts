import { useCallable } from '@/hooks/data/useCallable';
import { usePendingChanges } from '@/hooks/data/usePendingChanges';
import { useIsOffline } from '@/hooks/data/useSyncStatus';
import { useToast } from '@/hooks/ui/useToast';
import { translate } from '@/locales/translate';
import type { Semester } from '@/types/calendar';

interface SemesterCallable {
  /** Resolves to false after showing why the call failed. */
  invokeCallable: () => Promise<boolean>;
  /** Also true while queued edits of the semester are being sent. */
  isPending: boolean;
}

/**
 * A callable that changes `semester`. It is not invoked while the semester has queued edits: the
 * server might not have the semester yet, and the new version would put the edits in conflict.
 */
export function useSemesterCallable(
  name: 'activateSemester' | 'deleteSemester',
  semester: Semester,
): SemesterCallable {
  const { call, isPending } = useCallable(name);
  const { queued, conflicts } = usePendingChanges();
  const isOffline = useIsOffline();
  const { showToast } = useToast();
  const hasQueuedEdit = queued.some(({ root }) => root.id === semester.id);
  const hasConflict = conflicts.some(({ root }) => root.id === semester.id);

  function showError(message: string): void {
    showToast(message, { tone: 'error' });
  }

  async function invokeCallable(): Promise<boolean> {
    if (hasQueuedEdit || hasConflict) {
      showError(translate('semesters.unsynced', { name: semester.name }));
      return false;
    }
    return (await call({ semesterId: semester.id }, showError)) !== null;
  }

  return { invokeCallable, isPending: isPending || (hasQueuedEdit && !isOffline) };
}
