import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { syncStore, type SyncState } from '@/services/sync/syncStore';

export interface SyncStatus {
  isOffline: boolean;
  /** Excludes the edits that are part of a conflict. */
  queuedCount: number;
  conflictCount: number;
  refusedCount: number;
}

function selectSyncStatus({ isOffline, edits, conflicts, refusedEdits }: SyncState): SyncStatus {
  return {
    isOffline,
    queuedCount: edits.length - conflicts.flatMap(({ editIds }) => editIds).length,
    conflictCount: conflicts.length,
    refusedCount: refusedEdits.length,
  };
}

export function useSyncStatus(): SyncStatus {
  return useStore(syncStore, useShallow(selectSyncStatus));
}

export function useIsOffline(): boolean {
  return useStore(syncStore, (state) => state.isOffline);
}
