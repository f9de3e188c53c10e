import { range } from 'es-toolkit/math';

import { PAGE_SIZE } from '@/services/firebase/firestoreRequests';
import { resolveScopeRequest } from '@/services/sync/scopes/scopes';
import { buildMembership, buildRecord, buildSchool } from '@/test/support/builders';

import {
  getServerFirestore,
  startSyncedClient,
  waitUntil,
  waitUntilQueueSettles,
  writeServerDocuments,
} from './emulatorClients';

let client;

beforeEach(async () => {
  client = await startSyncedClient();
});

async function readServerDocument(path) {
  return (await getServerFirestore().doc(path).get()).data();
}

test('the loser of a version race gets a conflict, not a refusal', async () => {
  const clients = [client, await startSyncedClient('teacher2')];
  await Promise.all(clients.map((each) => each.updateGoal({ text: each.userId })));
  await Promise.all(clients.map(waitUntilQueueSettles));
  expect(clients.flatMap(({ state }) => state.conflicts)).toHaveLength(1);
  expect(clients.flatMap(({ state }) => state.refusedEdits)).toEqual([]);
});

test('an edit with a lost acknowledgement is applied once', async () => {
  client.connection.nextCommitFault = 'lostAcknowledgement';
  await client.updateGoal({ text: 'Edited' });
  await waitUntilQueueSettles(client);
  expect(client.state.edits).toEqual([]);
  expect(await readServerDocument('goals/goal1')).toMatchObject({ text: 'Edited', version: 2 });
});

test('the empty cache snapshots of an offline cold start do not erase the copy', async () => {
  await client.engine.stop();
  await client.start({ isOnline: false });
  await waitUntil(() => client.state.isOffline);
  expect(client.getDocument('memberships', 'teacher1').status).toBe('active');
  expect(client.state.tables.students.documents).toHaveLength(1);
});

test('an edit that the rules refuse keeps its text', async () => {
  await writeServerDocuments([['schools', buildSchool({ subscriptionStatus: 'expired' })]]);
  await client.updateGoal({ text: 'Too late' });
  await waitUntilQueueSettles(client);
  expect(client.state.refusedEdits).toMatchObject([
    { text: 'Too late', reason: 'permissionDenied' },
  ]);
});

test('a deletion leaves a tombstone without the text', async () => {
  await client.saveRecord('record1', 'Private');
  await client.saveRecord('record1', null);
  await waitUntilQueueSettles(client);
  expect(Object.keys(await readServerDocument('records/record1')).sort()).toEqual([
    'authorId',
    'deleted',
    'editIds',
    'schoolId',
    'studentId',
    'updatedAt',
    'version',
  ]);
});

test('a removed member’s data is dropped as soon as their membership changes', async () => {
  await writeServerDocuments([['memberships', buildMembership({ status: 'removed' })]]);
  await waitUntil(() => client.getDocument('memberships', 'teacher1').status === 'removed');
  expect(client.state.tables.students.documents).toEqual([]);
});

test('paging returns every document when they share one timestamp', async () => {
  const records = range(PAGE_SIZE + 1).map((index) =>
    buildRecord({ id: `record${index}`, studentId: 'student2' }),
  );
  await writeServerDocuments(records.map((record) => ['records', record]));
  const scope = resolveScopeRequest({ collection: 'records', studentId: 'student2' }, 'school1');
  const documents = await client.connection.fetchScope(scope);
  expect(new Set(documents.map(({ id }) => id)).size).toBe(PAGE_SIZE + 1);
});
