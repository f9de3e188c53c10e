import { useCallable } from '@/hooks/data/useCallable';
import { useToast } from '@/hooks/ui/useToast';
import { translate } from '@/locales/translate';
import type { CallableInput } from '@/types/callables';

import { useAuthActions } from './useAuthActions';
import { useConfirmDataLoss } from './useConfirmDataLoss';

interface DeleteAccountState {
  /** Warns about unsynced edits, deletes the account and then signs out, which erases the device's data. */
  deleteAccount: (input: CallableInput<'deleteAccount'>) => Promise<void>;
  isPending: boolean;
}

export function useDeleteAccount(): DeleteAccountState {
  const { signOut } = useAuthActions();
  const { call, isPending } = useCallable('deleteAccount');
  const confirmDataLoss = useConfirmDataLoss('deleteAccount');
  const { showToast } = useToast();

  async function deleteAccount(input: CallableInput<'deleteAccount'>): Promise<void> {
    if (!(await confirmDataLoss())) return;
    // Errors go to a toast: the membership ends first, which unmounts the caller during the call.
    const result = await call(input, (message) => showToast(message, { tone: 'error' }));
    if (!result) return;
    await signOut();
    showToast(translate('account.delete.done'));
  }

  return { deleteAccount, isPending };
}
