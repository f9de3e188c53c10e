import {
  collection,
  doc,
  getDoc,
  getDocs,
  limit,
  orderBy,
  query,
  runTransaction,
  startAfter,
  where,
  type Firestore,
  type QueryDocumentSnapshot,
} from 'firebase/firestore/lite';

import { isTransientError } from '../serverError';
import { planCommit } from '../sync/queue/commitPlan';
import type { DocumentAddress, Edit, QueryScope, StoredDocument } from '../sync/types';
import { decodeDocument, encodeDocument } from './documentCodec';
import { runRequest } from './firestoreErrors';

// One-off requests use the Lite SDK. It has no cache and no write queue of its own, so it fails at
// once offline, and it decodes a large first load without indexing it.

export const PAGE_SIZE = 2_000;

export async function fetchScope(
  firestore: Firestore,
  scope: QueryScope,
): Promise<StoredDocument[]> {
  const filters = scope.filters.map((filter) => where(...filter));
  const firstPageQuery = query(
    collection(firestore, scope.collection),
    ...filters,
    orderBy('updatedAt'),
    limit(PAGE_SIZE),
  );
  const documents: StoredDocument[] = [];
  let lastSnapshot: QueryDocumentSnapshot | undefined;
  do {
    const pageQuery = lastSnapshot
      ? query(firstPageQuery, startAfter(lastSnapshot))
      : firstPageQuery;
    const { docs: snapshots } = await runRequest(() => getDocs(pageQuery));
    documents.push(...snapshots.map(decodeDocument));
    lastSnapshot = snapshots[PAGE_SIZE - 1];
  } while (lastSnapshot);
  return documents;
}

export async function fetchDocument(
  firestore: Firestore,
  address: DocumentAddress,
): Promise<StoredDocument | null> {
  const snapshot = await runRequest(() => getDoc(doc(firestore, address.collection, address.id)));
  return snapshot.exists() ? decodeDocument(snapshot) : null;
}

function runEditTransaction(firestore: Firestore, edit: Edit): Promise<'applied' | 'conflict'> {
  return runTransaction(
    firestore,
    async (transaction) => {
      const rootReference = doc(firestore, edit.root.collection, edit.root.id);
      const snapshot = await transaction.get(rootReference);
      const plan = planCommit(edit, snapshot.exists() ? decodeDocument(snapshot) : null);
      if (plan.action === 'write') {
        transaction.set(rootReference, encodeDocument(plan.root));
        for (const write of edit.children) {
          transaction.set(doc(firestore, write.collection, write.id), encodeDocument(write.after));
        }
      }
      return plan.action === 'conflict' ? 'conflict' : 'applied';
    },
    { maxAttempts: 1 },
  );
}

/**
 * The loser of a version race gets `permission-denied`, so an edit counts as refused only when two
 * consecutive attempts are. A second attempt shows a conflict as a conflict.
 */
export async function commitEdit(
  firestore: Firestore,
  edit: Edit,
): Promise<'applied' | 'conflict'> {
  try {
    return await runRequest(() => runEditTransaction(firestore, edit));
  } catch (firstError) {
    try {
      return await runRequest(() => runEditTransaction(firestore, edit));
    } catch (secondError) {
      throw isTransientError(firstError) ? firstError : secondError;
    }
  }
}
