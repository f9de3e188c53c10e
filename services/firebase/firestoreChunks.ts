import {
  Bytes,
  deleteDoc,
  doc,
  getDoc,
  serverTimestamp,
  setDoc,
  type DocumentReference,
  type Firestore,
} from 'firebase/firestore/lite';

import { getAttachmentChunkId } from '@/lib/documents/ids';
import type { AttachmentChunk } from '@/types/teaching';

import { ServerError } from '../serverError';
import { runRequest } from './firestoreErrors';

function getChunkReference(
  firestore: Firestore,
  attachmentId: string,
  index: number,
): DocumentReference {
  return doc(firestore, 'attachmentChunks', getAttachmentChunkId(attachmentId, index));
}

export function writeChunk(firestore: Firestore, chunk: AttachmentChunk): Promise<void> {
  const reference = getChunkReference(firestore, chunk.attachmentId, chunk.index);
  const fields = {
    ...chunk,
    bytes: Bytes.fromUint8Array(chunk.bytes),
    updatedAt: serverTimestamp(),
  };
  return runRequest(() => setDoc(reference, fields));
}

export async function fetchChunk(
  firestore: Firestore,
  attachmentId: string,
  index: number,
): Promise<Uint8Array> {
  const snapshot = await runRequest(() =>
    getDoc(getChunkReference(firestore, attachmentId, index)),
  );
  if (!snapshot.exists()) throw new ServerError('notFound');
  return (snapshot.get('bytes') as Bytes).toUint8Array();
}

export function deleteChunk(
  firestore: Firestore,
  attachmentId: string,
  index: number,
): Promise<void> {
  return runRequest(() => deleteDoc(getChunkReference(firestore, attachmentId, index)));
}
