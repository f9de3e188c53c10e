import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { CollectionName } from '@/types/collections';
import type { EpochMillis } from '@/types/primitives';

import { getScopeKey, matchesScope } from '../scopes/scopes';
import type { Scope, StoredDocument } from '../types';

export interface ScopeEntry {
  key: string;
  scope: Scope;
  /** Includes tombstones, so that a delayed snapshot cannot restore a deleted document. */
  documents: Map<string, StoredDocument>;
  /** Null until the scope has been fetched whole. */
  cursor: EpochMillis | null;
  isLoaded: boolean;
  lastUsedAt: EpochMillis;
}

export type CopyListener = (entry: ScopeEntry, hasDocumentChanges: boolean) => void;

export function getNewestUpdateTime(documents: readonly StoredDocument[]): EpochMillis {
  return documents.reduce((newest, document) => Math.max(newest, document.updatedAt), 0);
}

export function isOlderDocument(document: StoredDocument, other: StoredDocument): boolean {
  if (document.updatedAt !== other.updatedAt) return document.updatedAt < other.updatedAt;
  return (document.version ?? 0) < (other.version ?? 0);
}

/** Returns true when `entry` changed. */
function storeNewerDocuments(entry: ScopeEntry, documents: StoredDocument[]): boolean {
  const newerDocuments = documents.filter((document) => {
    const current = entry.documents.get(document.id);
    return !current || !(isOlderDocument(document, current) || isEqual(document, current));
  });
  for (const document of newerDocuments) entry.documents.set(document.id, document);
  return newerDocuments.length > 0;
}

/** The server-confirmed documents in memory, by scope. */
export class SyncedCopy {
  private readonly entries = new Map<string, ScopeEntry>();

  constructor(private readonly onChange: CopyListener) {}

  restoreEntries(entries: ScopeEntry[]): void {
    for (const entry of entries) this.entries.set(entry.key, entry);
  }

  getEntry(key: string): ScopeEntry | undefined {
    return this.entries.get(key);
  }

  listEntries(collection?: CollectionName): ScopeEntry[] {
    return [...this.entries.values()].filter(
      ({ scope }) => !collection || scope.collection === collection,
    );
  }

  getCursor(scope: Scope): EpochMillis | null {
    return this.entries.get(getScopeKey(scope))?.cursor ?? null;
  }

  isLoaded(scope: Scope): boolean {
    return this.entries.get(getScopeKey(scope))?.isLoaded ?? false;
  }

  addScope(scope: Scope): ScopeEntry {
    const key = getScopeKey(scope);
    const entry = this.entries.get(key) ?? {
      key,
      scope,
      documents: new Map(),
      cursor: null,
      isLoaded: false,
      lastUsedAt: Date.now(),
    };
    this.entries.set(key, entry);
    return entry;
  }

  removeScope(scope: Scope): void {
    const entry = this.entries.get(getScopeKey(scope));
    if (!entry) return;
    this.entries.delete(entry.key);
    this.onChange(entry, true);
  }

  /** Leaves `scope` loaded and empty. Without a cursor, its next subscription fetches it whole. */
  clearScope(scope: Scope): void {
    const entry = this.addScope(scope);
    entry.documents.clear();
    entry.cursor = null;
    entry.isLoaded = true;
    this.onChange(entry, true);
  }

  markUsed(scope: Scope): void {
    const entry = this.entries.get(getScopeKey(scope));
    if (entry) entry.lastUsedAt = Date.now();
  }

  mergeDocuments(scope: Scope, documents: StoredDocument[]): void {
    const entry = this.addScope(scope);
    const hasChanges = storeNewerDocuments(entry, documents);
    if (entry.isLoaded && !hasChanges) return;
    entry.isLoaded = true;
    this.onChange(entry, hasChanges);
    if (scope.kind !== 'document') this.updateDocumentScopes(entry);
  }

  replaceDocuments(scope: Scope, documents: StoredDocument[]): void {
    const entry = this.addScope(scope);
    const currentIds = new Set(documents.map(({ id }) => id));
    const removedIds = [...entry.documents.keys()].filter((id) => !currentIds.has(id));
    for (const id of removedIds) entry.documents.delete(id);
    if (removedIds.length > 0) this.onChange(entry, true);
    this.mergeDocuments(scope, documents);
  }

  /** Stores an individually fetched document in every scope that it belongs to. */
  mergeFetchedDocument(collection: CollectionName, document: StoredDocument): void {
    for (const entry of this.listEntries(collection)) {
      const hasChanges =
        matchesScope(entry.scope, document) && storeNewerDocuments(entry, [document]);
      if (hasChanges) this.onChange(entry, true);
    }
  }

  advanceCursor(scope: Scope, cursor: EpochMillis): void {
    const entry = this.addScope(scope);
    if (entry.cursor !== null && entry.cursor >= cursor) return;
    entry.cursor = cursor;
    this.onChange(entry, false);
  }

  /**
   * A query can deliver a document before that document's own listener does. Without this update,
   * dropping the query's scope would restore the older version, such as an ended membership.
   */
  private updateDocumentScopes(queryEntry: ScopeEntry): void {
    for (const { scope, documents } of this.listEntries(queryEntry.scope.collection)) {
      const document = scope.kind === 'document' && queryEntry.documents.get(scope.id);
      if (document && documents.has(document.id)) this.mergeDocuments(scope, [document]);
    }
  }
}
