import type { CollectionName, Collections, Fields } from '@/types/collections';
import type { SyncedDocument } from '@/types/primitives';

/** A requested change to one document. */
export interface DocumentChange {
  collection: CollectionName;
  id: string;
  /** The document as the user saw it when editing began; the version check compares against it. */
  base: SyncedDocument | null;
  /** The fields to overwrite, or null to delete the document. */
  fields: object | null;
}

export function buildCreate<Name extends CollectionName>(
  collection: Name,
  id: string,
  fields: Fields<Name>,
): DocumentChange {
  return { collection, id, base: null, fields };
}

export function buildUpdate<Name extends CollectionName>(
  collection: Name,
  base: Collections[Name],
  fields: Partial<Fields<Name>>,
): DocumentChange {
  return { collection, id: base.id, base, fields };
}

export function buildDelete<Name extends CollectionName>(
  collection: Name,
  base: Collections[Name],
): DocumentChange {
  return { collection, id: base.id, base, fields: null };
}

/**
 * Deletes `id` although the user saw no such document, so that one created concurrently is part of
 * the conflict. `retainedFields` are the collection's `TOMBSTONE_FIELDS`.
 */
export function buildTombstone<Name extends CollectionName>(
  collection: Name,
  id: string,
  retainedFields: Partial<Fields<Name>>,
): DocumentChange {
  const base = { ...retainedFields, id, updatedAt: 0, deleted: true };
  return { collection, id, base, fields: null };
}
