import {
  collection,
  doc,
  onSnapshot,
  orderBy,
  query,
  Timestamp,
  where,
  type Firestore,
  type QueryConstraint,
} from 'firebase/firestore';

import type { EpochMillis } from '@/types/primitives';

import type { DocumentAddress, QueryScope, Scope, ScopeObserver } from '../sync/types';
import { decodeDocument, splitEpochMillis } from './documentCodec';
import { convertFirestoreError } from './firestoreErrors';

// Offline, the SDK reports its empty session cache as the result. So `fromCache` snapshots are
// never delivered, and metadata changes signal when the server has answered.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

function listenToDocument(
  firestore: Firestore,
  address: DocumentAddress,
  observer: ScopeObserver,
): () => void {
  return onSnapshot(
    doc(firestore, address.collection, address.id),
    LISTEN_OPTIONS,
    (snapshot) => {
      if (snapshot.metadata.fromCache) observer.onDisconnect();
      else observer.onDocuments(snapshot.exists() ? [decodeDocument(snapshot)] : []);
    },
    (error) => observer.onError(convertFirestoreError(error)),
  );
}

function listenToQuery(
  firestore: Firestore,
  scope: QueryScope,
  cursor: EpochMillis | null,
  observer: ScopeObserver,
): () => void {
  const constraints: QueryConstraint[] = scope.filters.map((filter) => where(...filter));
  if (cursor !== null) {
    constraints.push(
      where('updatedAt', '>', new Timestamp(...splitEpochMillis(cursor))),
      orderBy('updatedAt'),
    );
  }
  let hasSkippedSnapshot = false;
  return onSnapshot(
    query(collection(firestore, scope.collection), ...constraints),
    LISTEN_OPTIONS,
    (snapshot) => {
      if (snapshot.metadata.fromCache) {
        hasSkippedSnapshot = true;
        observer.onDisconnect();
        return;
      }
      // `docChanges` omits whatever a skipped snapshot already contained.
      const needsAllDocuments = scope.kind === 'snapshot' || hasSkippedSnapshot;
      const snapshots = needsAllDocuments
        ? snapshot.docs
        : snapshot.docChanges().map((change) => change.doc);
      hasSkippedSnapshot = false;
      observer.onDocuments(snapshots.map(decodeDocument));
    },
    (error) => observer.onError(convertFirestoreError(error)),
  );
}

export function listenToScope(
  firestore: Firestore,
  scope: Scope,
  cursor: EpochMillis | null,
  observer: ScopeObserver,
): () => void {
  return scope.kind === 'document'
    ? listenToDocument(firestore, scope, observer)
    : listenToQuery(firestore, scope, cursor, observer);
}
