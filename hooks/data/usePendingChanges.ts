import { useMemo } from 'react';
import { useStore } from 'zustand';

import { getSyncEngine } from '@/services/session/sessionStore';
import { findOverlaps, type Overlap } from '@/services/sync/queue/conflicts';
import { syncStore } from '@/services/sync/syncStore';
import type { DocumentAddress, RefusedEdit } from '@/services/sync/types';

import { useStorageWrite } from './useStorageWrite';

export type { Overlap, RefusedEdit };

export interface QueuedChange {
  id: string;
  summary: string;
  root: DocumentAddress;
}

export interface ConflictingChange extends QueuedChange {
  overlaps: Overlap[];
}

export interface PendingChanges {
  queued: readonly QueuedChange[];
  conflicts: readonly ConflictingChange[];
  refused: readonly RefusedEdit[];
  /** Re-applies a conflict's edits, except at the overlaps whose keys are given. */
  reapplyEdit: (id: string, keysToKeepTheirs: readonly string[]) => Promise<boolean>;
  discardEdit: (id: string) => Promise<void>;
}

export function usePendingChanges(): PendingChanges {
  const edits = useStore(syncStore, (state) => state.edits);
  const conflicts = useStore(syncStore, (state) => state.conflicts);
  const refused = useStore(syncStore, (state) => state.refusedEdits);
  const awaitWrite = useStorageWrite();

  return useMemo<PendingChanges>(
    () => ({
      queued: edits.filter(({ id }) => !conflicts.some(({ editIds }) => editIds.includes(id))),
      conflicts: conflicts.map((conflict) => ({
        ...conflict.edit,
        overlaps: findOverlaps(conflict),
      })),
      refused,
      reapplyEdit: (id, keysToKeepTheirs) =>
        awaitWrite(getSyncEngine().reapplyEdit(id, keysToKeepTheirs)),
      discardEdit: (id) => getSyncEngine().discardEdit(id),
    }),
    [edits, conflicts, refused, awaitWrite],
  );
}
