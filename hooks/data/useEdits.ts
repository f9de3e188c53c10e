import { useMemo } from 'react';

import { createId } from '@/services/device/randomId';
import { getSyncEngine } from '@/services/session/sessionStore';
import type { EditRequest } from '@/services/sync/queue/writes';

import { useStorageWrite } from './useStorageWrite';

export type { EditRequest };

export interface EditActions {
  /** Shows the edit at once. Resolves to true when it is stored in the queue, online or not. */
  saveEdit: (request: EditRequest) => Promise<boolean>;
  saveEdits: (requests: readonly EditRequest[]) => Promise<boolean>;
  createId: () => string;
}

export function useEdits(): EditActions {
  const awaitWrite = useStorageWrite();
  return useMemo<EditActions>(
    () => ({
      saveEdit: (request) => awaitWrite(getSyncEngine().saveEdits([request])),
      saveEdits: (requests) => awaitWrite(getSyncEngine().saveEdits(requests)),
      createId,
    }),
    [awaitWrite],
  );
}
