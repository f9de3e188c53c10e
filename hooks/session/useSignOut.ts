import { useSyncStatus } from '@/hooks/data/useSyncStatus';
import { useDialog } from '@/hooks/ui/useDialog';
import { translate } from '@/locales/translate';

import { useAuthActions } from './useAuthActions';

/** Returns a function that signs out, after confirmation if that would erase unsynced edits. */
export function useSignOut(): () => Promise<void> {
  const { signOut } = useAuthActions();
  const { queuedCount, conflictCount, refusedCount } = useSyncStatus();
  const { confirm } = useDialog();
  const unsyncedCount = queuedCount + conflictCount + refusedCount;

  function confirmDataLoss(): Promise<boolean> {
    return confirm({
      title: translate('auth.signOut.unsyncedTitle'),
      message: translate('auth.signOut.unsyncedMessage', { count: unsyncedCount }),
      confirmLabel: translate('auth.signOut.confirm'),
      isDestructive: true,
    });
  }

  return async () => {
    if (unsyncedCount === 0 || (await confirmDataLoss())) await signOut();
  };
}
