import { useCallback } from 'react';

import { useToast } from '@/hooks/ui/useToast';
import { translate } from '@/locales/translate';
import { reportError } from '@/services/errorReporting';

/** Returns a function that awaits a write to device storage and resolves to whether it succeeded. */
export function useStorageWrite(): (write: Promise<void>) => Promise<boolean> {
  const { showToast } = useToast();
  return useCallback(
    async (write: Promise<void>): Promise<boolean> => {
      try {
        await write;
        return true;
      } catch (error) {
        reportError(error);
        showToast(translate('refusals.storageFull'), { tone: 'error' });
        return false;
      }
    },
    [showToast],
  );
}
