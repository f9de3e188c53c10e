import { chunk } from 'es-toolkit/array';
import { Timestamp } from 'firebase-admin/firestore';

import { encodeFields } from '@/backend/src/database/encoding';
import type { CollectionName, SchoolData } from '@/types/collections';
import type { SyncedDocument } from '@/types/primitives';

import { getAdminAuth, getAdminFirestore } from './adminApp';
import type { SeedAccount, SeededSchool } from './types';

const BATCH_SIZE = 500;
const CONCURRENT_BATCH_COUNT = 4;

interface DocumentWrite {
  collectionName: string;
  document: SyncedDocument;
}

async function commitBatch(writes: readonly DocumentWrite[]): Promise<void> {
  const firestore = getAdminFirestore();
  const batch = firestore.batch();
  for (const { collectionName, document } of writes) {
    const { id, updatedAt, ...fields } = document;
    batch.set(firestore.collection(collectionName).doc(id), {
      ...encodeFields(fields),
      updatedAt: Timestamp.fromMillis(updatedAt),
    });
  }
  await batch.commit();
}

/** Keeps each `updatedAt`, so a client that has already synced receives only newer documents. */
export async function writeDocuments(data: Partial<SchoolData<CollectionName>>): Promise<void> {
  const writes = Object.entries(data).flatMap(([collectionName, documents]) =>
    documents.map((document): DocumentWrite => ({ collectionName, document })),
  );
  for (const batches of chunk(chunk(writes, BATCH_SIZE), CONCURRENT_BATCH_COUNT)) {
    await Promise.all(batches.map(commitBatch));
  }
}

export async function writeAccounts(accounts: readonly Omit<SeedAccount, 'role'>[]): Promise<void> {
  const auth = getAdminAuth();
  await Promise.all(
    accounts.map(({ userId, email, password, displayName }) =>
      auth.createUser({ uid: userId, email, password, displayName, emailVerified: true }),
    ),
  );
}

export async function writeSchool({ accounts, data }: SeededSchool): Promise<void> {
  await Promise.all([writeAccounts(Object.values(accounts)), writeDocuments(data)]);
}
