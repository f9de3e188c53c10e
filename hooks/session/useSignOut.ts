import { useAuthActions } from './useAuthActions';
import { useConfirmDataLoss } from './useConfirmDataLoss';

/** Returns a function that signs out, after confirmation if that would erase unsynced edits. */
export function useSignOut(): () => Promise<void> {
  const { signOut } = useAuthActions();
  const confirmDataLoss = useConfirmDataLoss('signOut');
  return async () => {
    if (await confirmDataLoss()) await signOut();
  };
}
