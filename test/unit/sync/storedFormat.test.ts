import { CALLABLE_SCHEMAS } from '@/lib/callableSchemas';
import { COLLECTION_NAMES } from '@/services/sync/tables';
import {
  ATTACHMENT_BYTES,
  DEVICE_ENTRIES,
  SERVER_DOCUMENTS,
  USER_ID,
} from '@/test/fixtures/format1';
import { getFieldErrors } from '@/test/support/fieldErrors';
import { createClient, setOnline, settleSync } from '@/test/support/sync/fakeSchool';
import { FakeDatabase } from '@/test/support/sync/fakeServer';
import { FakeStorage } from '@/test/support/sync/fakeStorage';

async function startOfflineClient(entries = DEVICE_ENTRIES, database = new FakeDatabase()) {
  const client = createClient(database, USER_ID);
  client.storage = new FakeStorage(new Map(entries));
  for (const attachmentId of ['attachment1', 'attachment2', 'attachment3', 'unreferenced'])
    await client.attachmentStorage.writeFile(attachmentId, ATTACHMENT_BYTES);
  await client.start({ isOnline: false });
  await settleSync();
  return client;
}

describe('a device in storage format 1', () => {
  test.each(COLLECTION_NAMES)('opens its copy of %s', async (name) => {
    const { document } = SERVER_DOCUMENTS.find(({ collection }) => collection === name);
    const client = await startOfflineClient(
      DEVICE_ENTRIES.filter(([key]) => !key.includes(':edit:')),
    );
    expect(client.state.tables[name].documents).toEqual([document]);
  });

  test('counts its copy as loaded', async () => {
    const client = await startOfflineClient();
    expect(client.state).toMatchObject({ isMembershipLoaded: true, isCoreLoaded: true });
  });

  test('shows its queued edits', async () => {
    const client = await startOfflineClient();
    expect(client.getDocument('records', 'record2').text).toBe('Queued text');
    expect(client.state.tables.slots.documents).toMatchObject([{ subject: 'Queued subject' }]);
    expect(client.state.tables.goalEvaluations.documents).toEqual([]);
    expect(client.getDocument('staff', 'staff1').studentIds).toEqual(['student1']);
  });

  test('holds a queued call whose input is valid', async () => {
    const client = await startOfflineClient();
    const { id, call } = client.state.edits.find((edit) => edit.call);
    expect(getFieldErrors(CALLABLE_SCHEMAS[call.name], { ...call.input, editId: id })).toEqual({});
  });

  test('opens its "Not saved" entry and reports nothing as damaged', async () => {
    const client = await startOfflineClient();
    expect(client.state.refusedEdits).toMatchObject([
      { text: 'Refused text', reason: 'permissionDenied' },
    ]);
  });

  test('keeps the files of its record, queued edit and draft', async () => {
    const client = await startOfflineClient();
    expect(client.attachmentStorage.listIds()).toEqual([
      'attachment1',
      'attachment2',
      'attachment3',
    ]);
  });

  test('resumes its upload after the acknowledged chunk', async () => {
    const database = new FakeDatabase();
    for (const { collection, document } of SERVER_DOCUMENTS)
      database.writeDocument(collection, document);
    const client = await startOfflineClient(DEVICE_ENTRIES, database);

    await setOnline(client, true);

    expect(database.getDocument({ collection: 'records', id: 'record2' })).not.toBeNull();
    expect(database.chunks.size).toBe(0);
  });
});
