import { mapValues } from 'es-toolkit/object/mapValues';
import {
  type DocumentData,
  type DocumentSnapshot,
  FieldValue,
  Timestamp,
} from 'firebase-admin/firestore';

import { isTimestampField } from '@/lib/documents/metadata';
import type { CollectionName, Collections } from '@/types/collections';

/** Returns null for a missing document and for a tombstone. */
export function decodeSnapshot<Name extends CollectionName>(
  snapshot: DocumentSnapshot,
): Collections[Name] | null {
  const data = snapshot.data();
  if (!data || data.deleted) return null;
  const fields = mapValues(data, (value) =>
    value instanceof Timestamp ? value.toMillis() : value,
  );
  return { ...fields, id: snapshot.id } as Collections[Name];
}

/** Converts `…At` fields to Timestamps and sets `updatedAt`, which clients use as a sync cursor. */
export function encodeFields(fields: DocumentData): DocumentData {
  const encodedFields = mapValues(fields, (value, fieldName) =>
    isTimestampField(String(fieldName)) && value !== null ? Timestamp.fromMillis(value) : value,
  );
  return { ...encodedFields, updatedAt: FieldValue.serverTimestamp() };
}
