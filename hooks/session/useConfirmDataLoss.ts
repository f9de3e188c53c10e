import { useSyncStatus } from '@/hooks/data/useSyncStatus';
import { useDialog } from '@/hooks/ui/useDialog';
import { translate } from '@/locales/translate';
import { getSyncEngine } from '@/services/session/sessionStore';

type ErasingAction = 'signOut' | 'leaveSchool' | 'deleteAccount';

/**
 * Returns a function that asks whether `action` may erase the unsynced edits and drafts. When there
 * are none, it resolves to true without asking.
 */
export function useConfirmDataLoss(action: ErasingAction): () => Promise<boolean> {
  const { queuedCount, conflictCount, refusedCount } = useSyncStatus();
  const { confirm } = useDialog();

  return async () => {
    const draftCount = await getSyncEngine().drafts.countStoredDrafts();
    const unsyncedCount = queuedCount + conflictCount + refusedCount + draftCount;
    if (unsyncedCount === 0) return true;
    return confirm({
      title: translate(`account.unsynced.${action}.title`),
      message: translate('account.unsynced.message', { count: unsyncedCount }),
      confirmLabel: translate(`account.unsynced.${action}.confirm`),
      isDestructive: true,
    });
  };
}
