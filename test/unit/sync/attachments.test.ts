import { randomBytes } from 'node:crypto';

import { range } from 'es-toolkit/math';

import { LIMITS } from '@/constants/limits';
import { buildCreate, buildUpdate } from '@/lib/documents/changes';
import { ServerError } from '@/services/serverError';
import {
  ATTACHMENT_CACHE_BYTES,
  AttachmentFiles,
} from '@/services/sync/attachments/attachmentFiles';
import { getContent } from '@/services/sync/queue/writes';
import { buildMembership, buildRecord } from '@/test/support/builders';
import { FakeAttachmentStorage } from '@/test/support/sync/fakeAttachmentStorage';
import {
  createDatabase,
  setOnline,
  settleSync,
  startSyncedClient,
} from '@/test/support/sync/fakeSchool';

const RECORD = { collection: 'records', id: 'record1' };
const CHUNK_COUNT = 3;
const FILE_BYTES = randomBytes(2 * LIMITS.attachmentChunkBytes + 1);
const ATTACHMENT = {
  id: 'attachment1',
  kind: 'document',
  name: 'Plan.pdf',
  mimeType: 'application/pdf',
  byteCount: FILE_BYTES.length,
};

let database;
let client;

beforeEach(async () => {
  database = createDatabase();
  client = await startSyncedClient(database);
});

async function saveRecordWithAttachment() {
  await client.engine.stageAttachment(ATTACHMENT.id, FILE_BYTES);
  const base = client.getDocument('records', RECORD.id);
  const change = base
    ? buildUpdate('records', base, { attachment: ATTACHMENT })
    : buildCreate(
        'records',
        RECORD.id,
        getContent(buildRecord({ text: 'Typed text', attachment: ATTACHMENT })),
      );
  await client.engine.saveEdits([{ summary: 'Record', change }]);
  await settleSync();
}

/** The server stores the chunk at `failingIndex`, but the connection drops before its acknowledgement. */
function disconnectAtChunk(failingIndex) {
  const { connection } = client;
  const writeChunk = connection.writeChunk.bind(connection);
  jest.spyOn(connection, 'writeChunk').mockImplementation(async (chunk) => {
    await writeChunk(chunk);
    if (chunk.index !== failingIndex) return;
    connection.setOnline(false);
    throw new ServerError('unreachable');
  });
}

function countLeftovers() {
  return { chunkCount: database.chunks.size, fileCount: client.attachmentStorage.files.size };
}

describe('an upload', () => {
  test('reports its progress chunk by chunk', async () => {
    const fractions = new Set();
    client.store.subscribe(({ transfers }) => fractions.add(transfers[ATTACHMENT.id]?.fraction));
    await saveRecordWithAttachment();
    expect([...fractions]).toEqual([undefined, 0, 1 / 3, 2 / 3]);
  });

  test('that was queued offline survives a restart', async () => {
    await setOnline(client, false);
    await saveRecordWithAttachment();
    await client.restart();
    await setOnline(client, true);
    expect(Buffer.concat([...database.chunks.values()]).equals(FILE_BYTES)).toBe(true);
    expect(database.getDocument(RECORD).attachment).toEqual(ATTACHMENT);
  });

  test('whose file is missing moves the text to "Not saved"', async () => {
    await setOnline(client, false);
    await saveRecordWithAttachment();
    await client.attachmentStorage.removeAllFiles();
    await setOnline(client, true);
    expect(client.state.refusedEdits).toMatchObject([
      { text: 'Typed text', reason: 'fileMissing' },
    ]);
  });

  test('is not repeated when only the text changes', async () => {
    await saveRecordWithAttachment();
    const writeChunk = jest.spyOn(client.connection, 'writeChunk');
    await client.saveRecord(RECORD.id, 'Edited');
    await settleSync();
    expect(writeChunk).not.toHaveBeenCalled();
    expect(database.chunks.size).toBe(CHUNK_COUNT);
  });
});

describe('an interrupted upload', () => {
  beforeEach(async () => {
    disconnectAtChunk(1);
    await saveRecordWithAttachment();
  });

  test('does not write its record', () => {
    expect(database.getDocument(RECORD)).toBeNull();
  });

  test('resumes at the first unacknowledged chunk after a restart', async () => {
    await client.restart();
    const writeChunk = jest.spyOn(client.connection, 'writeChunk');
    await setOnline(client, true);
    expect(writeChunk.mock.calls.map(([chunk]) => chunk.index)).toEqual([1, 2]);
  });

  test('leaves nothing behind after a sign-out', async () => {
    client.connection.isOnline = true;
    await client.engine.abortUploads();
    await client.engine.stop();
    await client.engine.eraseAllData();
    expect(countLeftovers()).toEqual({ chunkCount: 0, fileCount: 0 });
  });

  describe('after an offline sign-out', () => {
    beforeEach(async () => {
      await expect(client.engine.abortUploads()).rejects.toThrow('unreachable');
      await client.engine.stop();
      await client.engine.eraseAllData();
    });

    test('leaves only its id and chunk count on the device', () => {
      expect([...client.storage.entries.values()].map((text) => JSON.parse(text))).toEqual([
        { id: ATTACHMENT.id, acknowledgedChunkCount: 1 },
      ]);
    });

    test('leaves no key that names the user', () => {
      expect([...client.storage.entries.keys()].join()).not.toContain(client.userId);
    });

    test('is rolled back at the next sign-in', async () => {
      await client.start();
      await settleSync();
      expect(countLeftovers()).toEqual({ chunkCount: 0, fileCount: 0 });
    });
  });

  test('keeps its file when the session ends without a sign-out', async () => {
    await client.engine.stop();
    await client.engine.eraseCopy();
    expect(client.attachmentStorage.listIds()).toEqual([ATTACHMENT.id]);
  });
});

describe('a refused edit', () => {
  beforeEach(async () => {
    client.connection.nextCommitFault = 'refusal';
    await saveRecordWithAttachment();
  });

  test('leaves nothing behind', () => {
    expect(countLeftovers()).toEqual({ chunkCount: 0, fileCount: 0 });
  });

  test('names its attachment in "Not saved"', () => {
    expect(client.state.refusedEdits).toMatchObject([
      { text: 'Typed text', attachmentName: 'Plan.pdf' },
    ]);
  });
});

describe('a conflicting edit', () => {
  let conflictId;

  beforeEach(async () => {
    await client.saveRecord(RECORD.id, 'First version');
    await settleSync();
    await setOnline(client, false);
    await saveRecordWithAttachment();
    database.writeDocument('records', { ...database.getDocument(RECORD), version: 2 });
    await setOnline(client, true);
    conflictId = client.state.conflicts[0].edit.id;
  });

  test('leaves nothing behind when it is discarded', async () => {
    await client.engine.discardEdit(conflictId);
    await settleSync();
    expect(countLeftovers()).toEqual({ chunkCount: 0, fileCount: 0 });
  });

  test('that is discarded offline has its chunks deleted after a restart', async () => {
    await setOnline(client, false);
    await client.engine.discardEdit(conflictId);
    await client.restart();
    await setOnline(client, true);
    expect(database.chunks.size).toBe(0);
  });

  test('keeps its chunks when it is re-applied', async () => {
    await client.engine.reapplyEdit(conflictId, []);
    await settleSync();
    expect(database.getDocument(RECORD).attachment).toEqual(ATTACHMENT);
    expect(database.chunks.size).toBe(CHUNK_COUNT);
  });
});

describe("a draft's file", () => {
  beforeEach(async () => {
    await client.engine.stageAttachment(ATTACHMENT.id, FILE_BYTES);
    await client.engine.drafts.saveDraft(
      'draft1',
      { values: { attachment: ATTACHMENT } },
      buildMembership(),
    );
  });

  test('survives a restart', async () => {
    await client.restart();
    expect(client.attachmentStorage.listIds()).toEqual([ATTACHMENT.id]);
  });

  test('is removed with the draft', async () => {
    await client.engine.drafts.removeDraft('draft1');
    expect(client.attachmentStorage.listIds()).toEqual([]);
  });
});

describe('a downloaded file', () => {
  let reader;

  beforeEach(async () => {
    await saveRecordWithAttachment();
    reader = await startSyncedClient(database, 'teacher2');
    await reader.engine.loadAttachment(ATTACHMENT);
  });

  test('equals the uploaded bytes', async () => {
    expect(FILE_BYTES.equals(await reader.attachmentStorage.readFile(ATTACHMENT.id))).toBe(true);
  });

  test('opens offline after a restart', async () => {
    await reader.restart({ isOnline: false });
    await expect(reader.engine.loadAttachment(ATTACHMENT)).resolves.toBe('file:///attachment1');
  });

  test('is downloaded again when it is truncated', async () => {
    await reader.attachmentStorage.writeFile(ATTACHMENT.id, FILE_BYTES.subarray(0, 10));
    await reader.restart();
    await reader.engine.loadAttachment(ATTACHMENT);
    expect(FILE_BYTES.equals(await reader.attachmentStorage.readFile(ATTACHMENT.id))).toBe(true);
  });

  test('is removed when its author deletes the record', async () => {
    await client.saveRecord(RECORD.id, null);
    await settleSync();
    expect(reader.attachmentStorage.listIds()).toEqual([]);
  });

  test.each([{ status: 'removed' }, { role: 'staff' }])(
    'is removed when the membership changes to %j',
    async (fields) => {
      database.writeDocument('memberships', buildMembership({ userId: 'teacher2', ...fields }));
      await settleSync();
      expect(reader.attachmentStorage.listIds()).toEqual([]);
    },
  );

  test('is removed when the session ends without a sign-out', async () => {
    await reader.engine.stop();
    await reader.engine.eraseCopy();
    expect(reader.attachmentStorage.listIds()).toEqual([]);
  });
});

test('a full cache evicts its oldest unpinned file', async () => {
  const storage = new FakeAttachmentStorage();
  const files = new AttachmentFiles(storage);
  const bytes = new Uint8Array(LIMITS.attachmentBytes);
  const fittingIds = range(ATTACHMENT_CACHE_BYTES / bytes.length).map(String);
  const allIds = ['pinned', 'oldest', ...fittingIds];
  for (const id of allIds) {
    await files.writeFile(id, bytes);
    jest.advanceTimersByTime(1);
  }
  await files.pruneFiles({ pinnedIds: new Set(['pinned']), cacheableIds: new Set(allIds) });
  expect(storage.listIds()).toEqual(['pinned', ...fittingIds]);
});
