import type { CallableInput } from '@/types/callables';
import type { CollectionName } from '@/types/collections';
import type { EpochMillis, SyncedDocument, Versioned } from '@/types/primitives';
import type { AttachmentChunk } from '@/types/teaching';

import type { FailureReason } from '../serverError';

export type StoredDocument = SyncedDocument & Partial<Versioned> & Record<string, unknown>;

export interface DocumentAddress {
  collection: CollectionName;
  id: string;
}

export type ScopeFilter = [
  field: string,
  operator: '==' | '>=' | '<=' | 'array-contains',
  value: string,
];

/** A set of documents that is loaded, stored and dropped as a unit. */
export type Scope =
  | { kind: 'document'; collection: CollectionName; id: string }
  /** Filters on immutable fields, so only documents newer than the cursor are requested. */
  | { kind: 'incremental'; collection: CollectionName; filters: ScopeFilter[] }
  /** Filters on mutable fields, so each snapshot replaces the whole set. */
  | { kind: 'snapshot'; collection: CollectionName; filters: ScopeFilter[] };

export type QueryScope = Exclude<Scope, { kind: 'document' }>;

export interface DocumentWrite extends DocumentAddress {
  before: StoredDocument | null;
  /** A tombstone when the write deletes the document. */
  after: StoredDocument;
}

export interface QueuedCall {
  name: 'assignStudents';
  input: Omit<CallableInput<'assignStudents'>, 'editId'>;
}

/** One atomic save: a versioned root document and the child documents that share its version. */
export interface Edit {
  id: string;
  /** Sort key of the queue. */
  sequence: number;
  /** Names the edit to the user. */
  summary: string;
  root: DocumentWrite;
  children: DocumentWrite[];
  /** When set, the server makes the change, and `root` is only its local prediction. */
  call: QueuedCall | null;
}

/** What remains of an edit that the server refused: the text that the user typed. */
export interface RefusedEdit {
  id: string;
  sequence: number;
  summary: string;
  text: string;
  reason: FailureReason | 'damaged' | 'fileMissing' | 'roleChanged';
  /** A more specific cause, found by the device, because the rules give none for a denial. */
  inferredReason?: 'subscriptionExpired';
  /** The name of the attachment that was removed from the device with the edit. */
  attachmentName?: string;
}

export interface ScopeObserver {
  /** Receives server-confirmed documents: the changed ones of an incremental scope, else all. */
  onDocuments(documents: StoredDocument[]): void;
  onDisconnect(): void;
  onError(error: unknown): void;
}

/** The sync layer's view of the server. Methods reject with `ServerError`. */
export interface SyncServer {
  fetchScope(scope: QueryScope): Promise<StoredDocument[]>;
  fetchDocument(address: DocumentAddress): Promise<StoredDocument | null>;
  /** Returns a function that removes the listener. */
  listenToScope(scope: Scope, cursor: EpochMillis | null, observer: ScopeObserver): () => void;
  commitEdit(edit: Edit): Promise<'applied' | 'conflict'>;
  writeChunk(chunk: AttachmentChunk): Promise<void>;
  fetchChunk(attachmentId: string, index: number): Promise<Uint8Array>;
  deleteChunk(attachmentId: string, index: number): Promise<void>;
  /** Reopens the listener connection without waiting for its backoff. */
  resetConnection(): Promise<void>;
  closeConnection(): Promise<void>;
}

/** The subset of AsyncStorage that the sync layer uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}
