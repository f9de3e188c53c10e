import { buildUpdate } from '@/lib/documents/changes';
import { COLLECTION_NAMES } from '@/services/sync/tables';
import {
  ATTACHMENT_BYTES,
  DEVICE_ENTRIES,
  SERVER_DOCUMENTS,
  USER_ID,
} from '@/test/fixtures/format1';

import {
  getServerFirestore,
  startSyncedClient,
  waitUntil,
  waitUntilQueueSettles,
} from './emulatorClients';

/** An edit for each collection that clients write. A `parent` holds the document's version. */
const EDITS = [
  { collection: 'schools', fields: { name: 'Edited' } },
  { collection: 'semesters', fields: { name: 'Edited' } },
  { collection: 'periodTimes', fields: { label: 'Edited' }, parent: 'semesters' },
  { collection: 'bellSchedules', fields: { name: 'Edited' }, parent: 'semesters' },
  { collection: 'calendarDays', fields: { name: 'Edited' } },
  { collection: 'schoolClasses', fields: { name: 'Edited' } },
  { collection: 'students', fields: { name: 'Edited' } },
  { collection: 'staff', fields: { name: 'Edited' } },
  { collection: 'slots', fields: { note: 'Edited' }, parent: 'timetables' },
  { collection: 'goals', fields: { text: 'Edited' } },
  { collection: 'goalEvaluations', fields: { comment: 'Edited' } },
  { collection: 'lessonPlans', fields: { activities: 'Edited' } },
  { collection: 'lessonLogs', fields: { reflection: 'Edited' } },
  { collection: 'records', fields: { text: 'Edited' } },
  { collection: 'announcements', fields: { pinned: true } },
  { collection: 'announcementReads', fields: {} },
  { collection: 'notificationPrefs', fields: { leadMinutes: 5 } },
];

let client;

function findFixture(collectionName: string) {
  return SERVER_DOCUMENTS.find(({ collection }) => collection === collectionName);
}

function getClientDocument(collection: string) {
  return client.getDocument(collection, findFixture(collection).id);
}

function buildChange(collection, fields = {}) {
  return buildUpdate(collection, getClientDocument(collection), fields);
}

async function readServerFields(path: string) {
  return (await getServerFirestore().doc(path).get()).data();
}

beforeEach(async () => {
  const firestore = getServerFirestore();
  const batch = firestore.batch();
  for (const { path, fields } of SERVER_DOCUMENTS) batch.set(firestore.doc(path), fields);
  await batch.commit();
  client = await startSyncedClient(USER_ID);
  await waitUntil(() => COLLECTION_NAMES.every(getClientDocument));
});

describe('a server with documents in format 1', () => {
  test('syncs each document whole', () => {
    expect(COLLECTION_NAMES.map(getClientDocument)).toEqual(
      COLLECTION_NAMES.map((name) => findFixture(name).document),
    );
  });

  test('serves the attachment', async () => {
    await client.engine.loadAttachment(getClientDocument('records').attachment);
    const bytes = await client.attachmentStorage.readFile('attachment1');
    expect([...bytes]).toEqual([...ATTACHMENT_BYTES]);
  });

  test('accepts an edit of each document that clients write', async () => {
    for (const { collection, fields, parent } of EDITS) {
      const change = buildChange(collection, fields);
      const changes = parent ? { change: buildChange(parent), children: [change] } : { change };
      await client.engine.saveEdits([{ summary: collection, ...changes }]);
    }
    await waitUntilQueueSettles(client);

    expect(client.state).toMatchObject({ edits: [], refusedEdits: [] });
    for (const { collection, fields } of EDITS)
      expect(await readServerFields(findFixture(collection).path)).toMatchObject(fields);
  });

  test('accepts the writes that a device queued in format 1', async () => {
    // This project has no Functions emulator, so the queued call is left out.
    const queueEntries = DEVICE_ENTRIES.filter(
      ([key, value]) => /:(edit|upload):/.test(key) && !JSON.parse(value).call,
    );
    for (const [key, value] of queueEntries) await client.storage.setItem(key, value);

    await client.restart();
    await waitUntilQueueSettles(client);

    expect(await readServerFields('records/record2')).toMatchObject({
      attachment: { id: 'attachment2' },
    });
    expect(await readServerFields(findFixture('slots').path)).toMatchObject({
      subject: 'Queued subject',
    });
    expect(await readServerFields('goalEvaluations/evaluation1')).toMatchObject({ deleted: true });
  });
});
