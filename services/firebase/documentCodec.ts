import { mapValues } from 'es-toolkit/object/mapValues';
import { omit } from 'es-toolkit/object/omit';
import { serverTimestamp, Timestamp, type DocumentData } from 'firebase/firestore/lite';

import { isTimestampField } from '@/lib/documents/metadata';
import type { EpochMillis } from '@/types/primitives';

import type { StoredDocument } from '../sync/types';

/** Rounds to Firestore's microsecond precision, so a decoded timestamp converts back exactly. */
export function splitEpochMillis(time: EpochMillis): [seconds: number, nanoseconds: number] {
  const seconds = Math.floor(time / 1_000);
  return [seconds, Math.round((time - seconds * 1_000) * 1_000) * 1_000];
}

export function decodeDocument(snapshot: { id: string; data(): DocumentData }): StoredDocument {
  const document = snapshot.data();
  for (const field of Object.keys(document)) {
    if (isTimestampField(field) && document[field])
      document[field] = (document[field] as Timestamp).toMillis();
  }
  document.id = snapshot.id;
  return document as StoredDocument;
}

export function encodeDocument(document: StoredDocument): DocumentData {
  const fields = mapValues(omit(document, ['id']), (value, field) =>
    isTimestampField(String(field)) && typeof value === 'number'
      ? new Timestamp(...splitEpochMillis(value))
      : value,
  );
  return { ...fields, updatedAt: serverTimestamp() };
}
