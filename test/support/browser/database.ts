import moment from 'moment';
import { randomBytes } from 'node:crypto';

import { decodeSnapshot, encodeFields } from '@/backend/src/database/encoding';
import { mintSubscriptionCode, type SubscriptionTerms } from '@/backend/src/subscriptionCodes';
import { getAdminFirestore } from '@/dev/seed/adminApp';
import type { SeededSchool } from '@/dev/seed/types';
import type { CollectionName, Collections } from '@/types/collections';

import { SCHOOL_TIME_ZONE, TODAY } from './clock';

export function createUniqueId(): string {
  return `t${randomBytes(5).toString('hex')}`;
}

/** Options for the builders of dev/seed that isolate a school from those of other tests. */
export function createSeedOptions() {
  return { today: TODAY, timeZone: SCHOOL_TIME_ZONE, prefix: createUniqueId() };
}

export async function deleteSeededDocuments({ data }: SeededSchool) {
  const firestore = getAdminFirestore();
  const batch = firestore.batch();
  for (const [name, documents] of Object.entries(data)) {
    for (const { id } of documents) batch.delete(firestore.collection(name).doc(id));
  }
  await batch.commit();
}

/** Returns null for a missing document and for a tombstone. */
export async function readDocument<Name extends CollectionName>(name: Name, id: string) {
  return decodeSnapshot<Name>(await getAdminFirestore().collection(name).doc(id).get());
}

/** Returns the live documents whose fields equal those of `filter`. */
export async function queryDocuments<Name extends CollectionName>(
  name: Name,
  filter: Partial<Collections[Name]>,
) {
  let query: FirebaseFirestore.Query = getAdminFirestore().collection(name);
  for (const [field, value] of Object.entries(filter)) query = query.where(field, '==', value);
  const { docs } = await query.get();
  return docs.flatMap((snapshot) => decodeSnapshot<Name>(snapshot) ?? []);
}

/** Merges `fields` and advances `updatedAt`, so that open clients receive the change. */
export async function updateDocument<Name extends CollectionName>(
  name: Name,
  id: string,
  fields: Partial<Collections[Name]>,
) {
  await getAdminFirestore().collection(name).doc(id).update(encodeFields(fields));
}

export function createSubscriptionCode(terms: Partial<SubscriptionTerms> = {}): Promise<string> {
  const endsAt = moment().add(1, 'year').valueOf();
  return mintSubscriptionCode(getAdminFirestore(), {
    schoolName: 'Birch School',
    seatLimit: 10,
    endsAt,
    ...terms,
  });
}
