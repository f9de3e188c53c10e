import { randomUUID } from 'node:crypto';

import { pick } from 'es-toolkit/object/pick';
import type { Transaction } from 'firebase-admin/firestore';

import { getNextRevision, TOMBSTONE_FIELDS } from '@/lib/documents/metadata';
import type { Collections, Fields } from '@/types/collections';
import type { SyncedDocument, Versioned } from '@/types/primitives';

import { encodeFields } from './encoding';
import { getReference, type SchoolCollectionName } from './reads';

function getRevisionFields(document: SyncedDocument, editId: string): Partial<Versioned> {
  const isVersioned = Object.hasOwn(document, 'version');
  return isVersioned ? getNextRevision(document, editId) : {};
}

/** Writes a whole document, replacing any document or tombstone with that `id`. */
export function setDocument<Name extends SchoolCollectionName>(
  transaction: Transaction,
  name: Name,
  id: string,
  fields: Omit<Collections[Name], keyof SyncedDocument>,
): void {
  transaction.set(getReference(name, id), encodeFields({ ...fields, deleted: false }));
}

/** Also advances the revision of a versioned document. */
export function updateDocument<Name extends SchoolCollectionName>(
  transaction: Transaction,
  name: Name,
  document: Collections[Name],
  changes: Partial<Fields<Name>>,
  editId: string = randomUUID(),
): void {
  const fields = { ...changes, ...getRevisionFields(document, editId) };
  transaction.update(getReference(name, document.id), encodeFields(fields));
}

/** Keeps the revision, so that a change to server-only fields never conflicts with a user's edit. */
export function updateServerFields<Name extends 'schools' | 'announcements' | 'staff'>(
  transaction: Transaction,
  name: Name,
  id: string,
  changes: Partial<Fields<Name>>,
): void {
  transaction.update(getReference(name, id), encodeFields(changes));
}

export function writeTombstone<Name extends SchoolCollectionName>(
  transaction: Transaction,
  name: Name,
  document: Collections[Name],
): void {
  const tombstone = {
    ...pick(document, TOMBSTONE_FIELDS[name] ?? []),
    ...getRevisionFields(document, randomUUID()),
    schoolId: document.schoolId,
    deleted: true,
  };
  transaction.set(getReference(name, document.id), encodeFields(tombstone));
}
