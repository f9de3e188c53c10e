import { isNotNil } from 'es-toolkit/predicate/isNotNil';
import {
  type DocumentReference,
  type Filter,
  getFirestore,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';

import type { CollectionName, Collections } from '@/types/collections';

import { RefusalError } from '../refusal';
import { decodeSnapshot } from './encoding';

export type SchoolCollectionName = Exclude<CollectionName, 'notificationPrefs'>;

/** A transaction whose reads are restricted to one school. */
export interface SchoolScope {
  transaction: Transaction;
  schoolId: string;
}

export function getReference(name: CollectionName, id: string): DocumentReference {
  return getFirestore().collection(name).doc(id);
}

export function createSchoolQuery(collectionName: string, schoolId: string): Query {
  return getFirestore().collection(collectionName).where('schoolId', '==', schoolId);
}

/** Reads a live document of any school. */
export async function findDocument<Name extends CollectionName>(
  transaction: Transaction,
  name: Name,
  id: string,
): Promise<Collections[Name] | null> {
  return decodeSnapshot<Name>(await transaction.get(getReference(name, id)));
}

/** Treats another school's document as missing, so that a caller cannot probe for its id. */
export async function findSchoolDocument<Name extends SchoolCollectionName>(
  { transaction, schoolId }: SchoolScope,
  name: Name,
  id: string | null,
): Promise<Collections[Name] | null> {
  if (id === null) return null;
  const document = await findDocument(transaction, name, id);
  return document?.schoolId === schoolId ? document : null;
}

export async function requireSchoolDocument<Name extends SchoolCollectionName>(
  scope: SchoolScope,
  name: Name,
  id: string,
): Promise<Collections[Name]> {
  const document = await findSchoolDocument(scope, name, id);
  if (!document) throw new RefusalError('notFound');
  return document;
}

/** Equality and `array-contains` filters need no composite index. */
export async function querySchoolDocuments<Name extends SchoolCollectionName>(
  { transaction, schoolId }: SchoolScope,
  name: Name,
  filter?: Filter,
): Promise<Collections[Name][]> {
  const query = createSchoolQuery(name, schoolId);
  const { docs } = await transaction.get(filter ? query.where(filter) : query);
  return docs.map((snapshot) => decodeSnapshot<Name>(snapshot)).filter(isNotNil);
}
