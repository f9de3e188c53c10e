import type { StoreApi } from 'zustand/vanilla';

import type { CollectionName } from '@/types/collections';

import type { SyncedCopy } from './copy/syncedCopy';
import type { EditQueue } from './queue/editQueue';
import type { RefusedEdits } from './queue/refusedEdits';
import { listWrites } from './queue/writes';
import type { ScopeManager } from './scopes/scopeManager';
import type { SyncState } from './syncStore';
import { buildTable, COLLECTION_NAMES, EMPTY_TABLES, type Tables } from './tables';

/** Listeners of one commit fire in separate tasks; this delay joins them into one render. */
const BATCH_DELAY_MS = 16;

interface StateSources {
  copy: SyncedCopy;
  queue: EditQueue;
  refusedEdits: RefusedEdits;
  scopeManager: ScopeManager;
}

/** Derives the store's state, rebuilding only the tables of collections that changed. */
export class StatePublisher {
  tables: Tables = EMPTY_TABLES;
  private readonly staleCollections = new Set<CollectionName>(COLLECTION_NAMES);
  private timeout: ReturnType<typeof setTimeout> | undefined;
  private isRunning = false;

  constructor(
    private readonly store: StoreApi<SyncState>,
    private readonly sources: StateSources,
    private readonly onPublish: () => void,
  ) {}

  start(): void {
    this.isRunning = true;
    this.publishState();
  }

  stop(): void {
    this.isRunning = false;
    clearTimeout(this.timeout);
  }

  invalidateCollection(collection: CollectionName): void {
    this.staleCollections.add(collection);
  }

  schedulePublish(): void {
    if (this.isRunning) this.timeout ??= setTimeout(() => this.publishState(), BATCH_DELAY_MS);
  }

  publishState(): void {
    if (!this.isRunning) return;
    const { copy, queue, refusedEdits, scopeManager } = this.sources;
    this.rebuildStaleTables();
    scopeManager.reconcileScopes(this.tables);
    // Reconciling drops the scopes that the user may no longer read.
    this.rebuildStaleTables();
    clearTimeout(this.timeout);
    this.timeout = undefined;
    this.store.setState({
      tables: this.tables,
      edits: queue.edits,
      conflicts: queue.conflicts,
      refusedEdits: refusedEdits.items,
      loadedScopeKeys: new Set(
        copy
          .listEntries()
          .filter(({ isLoaded }) => isLoaded)
          .map(({ key }) => key),
      ),
      isMembershipLoaded: scopeManager.isMembershipLoaded(),
      isCoreLoaded: scopeManager.isCoreLoaded(),
    });
    this.onPublish();
  }

  private rebuildStaleTables(): void {
    const { copy, queue } = this.sources;
    for (const collection of this.staleCollections) {
      const queuedWrites = queue.edits
        .flatMap(listWrites)
        .filter((write) => write.collection === collection);
      this.tables = {
        ...this.tables,
        [collection]: buildTable(copy.listEntries(collection), queuedWrites),
      };
    }
    this.staleCollections.clear();
  }
}
