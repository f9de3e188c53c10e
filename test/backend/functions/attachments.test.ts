import { randomUUID } from 'node:crypto';

import { createBackend } from '@/backend/src/createBackend';
import { getAttachmentChunkId } from '@/lib/documents/ids';
import { buildRecord } from '@/test/support/builders';

import { firestore, readSnapshot, writeDocument } from './support/backend';

const CHUNK_INDEXES = [0, 1];

/** Applies `changes` to a record that has an attachment, then runs the trigger. */
async function countChunksAfterUpdate(changes, chunkFields = {}) {
  const attachmentId = randomUUID();
  const record = buildRecord({ id: randomUUID(), attachment: { id: attachmentId } });
  const { schoolId, authorId } = record;
  for (const index of CHUNK_INDEXES) {
    const id = getAttachmentChunkId(attachmentId, index);
    await writeDocument('attachmentChunks', {
      id,
      schoolId,
      authorId,
      attachmentId,
      index,
      ...chunkFields,
    });
  }
  const before = await readSnapshot('records', await writeDocument('records', record));
  const after = await readSnapshot(
    'records',
    await writeDocument('records', { ...record, ...changes }),
  );

  await createBackend({}).onRecordUpdate.run({ data: { before, after } });

  return (
    await firestore.collection('attachmentChunks').where('attachmentId', '==', attachmentId).get()
  ).size;
}

test.each([
  ['the record is deleted', { deleted: true }],
  ['the attachment is removed', { attachment: null }],
  ['the attachment is replaced', { attachment: { id: 'other' } }],
])('deletes the chunks when %s', async (_description, changes) => {
  expect(await countChunksAfterUpdate(changes)).toBe(0);
});

test('keeps the chunks when only the text changes', async () => {
  expect(await countChunksAfterUpdate({ text: 'Corrected' })).toBe(CHUNK_INDEXES.length);
});

test.each(['schoolId', 'authorId'])('keeps chunks that have another %s', async (field) => {
  expect(await countChunksAfterUpdate({ deleted: true }, { [field]: 'other' })).toBe(
    CHUNK_INDEXES.length,
  );
});
