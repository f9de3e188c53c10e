import { useCallback, useMemo } from 'react';

import { getSyncEngine } from '@/services/session/sessionStore';

import { useMember } from '../session/useSession';
import { useStorageWrite } from './useStorageWrite';

export interface DraftState<Value> {
  /** The draft that was stored when the component mounted. */
  initialDraft: Value | undefined;
  saveDraft: (value: Value) => void;
  clearDraft: () => void;
}

/** Keeps a JSON value on the device under `key` until it is cleared or the user signs out. */
export function useDraft<Value>(key: string): DraftState<Value> {
  const member = useMember();
  const awaitWrite = useStorageWrite();
  const initialDraft = useMemo(
    () => getSyncEngine().drafts.getDraft(key) as Value | undefined,
    [key],
  );
  const saveDraft = useCallback(
    (value: Value) => void awaitWrite(getSyncEngine().drafts.saveDraft(key, value, member)),
    [key, member, awaitWrite],
  );
  const clearDraft = useCallback(() => void getSyncEngine().drafts.removeDraft(key), [key]);
  return { initialDraft, saveDraft, clearDraft };
}
