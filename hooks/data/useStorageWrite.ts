import { useCallback } from 'react';

import { reportError } from '@/services/errorReporting';

/** Returns a function that awaits a write to device storage and resolves to whether it succeeded. */
export function useStorageWrite(): (write: Promise<void>) => Promise<boolean> {
  return useCallback(async (write: Promise<void>): Promise<boolean> => {
    try {
      await write;
      return true;
    } catch (error) {
      reportError(error);
      return false;
    }
  }, []);
}
