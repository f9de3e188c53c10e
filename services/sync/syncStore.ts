import { createStore } from 'zustand/vanilla';

import type { CollectionName, SchoolData } from '@/types/collections';

import type { Transfer } from './attachments/types';
import type { Conflict } from './queue/conflicts';
import { EMPTY_TABLES, type Tables } from './tables';
import type { Edit, RefusedEdit } from './types';

export interface SyncState {
  tables: Tables;
  /** Includes the edits that a conflict holds back. */
  edits: readonly Edit[];
  conflicts: readonly Conflict[];
  refusedEdits: readonly RefusedEdit[];
  /** The attachment uploads and downloads in progress, by attachment id. */
  transfers: Readonly<Record<string, Transfer>>;
  loadedScopeKeys: ReadonlySet<string>;
  isMembershipLoaded: boolean;
  isCoreLoaded: boolean;
  isOffline: boolean;
  /** False until the user is authenticated and the Firestore client is loaded. */
  hasServer: boolean;
}

export const INITIAL_SYNC_STATE: SyncState = {
  tables: EMPTY_TABLES,
  edits: [],
  conflicts: [],
  refusedEdits: [],
  transfers: {},
  loadedScopeKeys: new Set(),
  isMembershipLoaded: false,
  isCoreLoaded: false,
  isOffline: false,
  hasServer: false,
};

/** The one store that screens read, through hooks. */
export const syncStore = createStore<SyncState>(() => INITIAL_SYNC_STATE);

export function selectSchoolData<Name extends CollectionName>(
  state: SyncState,
  names: readonly Name[],
): SchoolData<Name> {
  return Object.fromEntries(
    names.map((name) => [name, state.tables[name].documents]),
  ) as SchoolData<Name>;
}
