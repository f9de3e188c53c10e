import { buildMembership } from '@/test/support/builders';
import { createDatabase, settleSync, startSyncedClient } from '@/test/support/sync/fakeSchool';

let database;
let client;

async function updateMembership(fields) {
  database.writeDocument('memberships', buildMembership(fields));
  await settleSync();
}

beforeEach(async () => {
  database = createDatabase();
  client = await startSyncedClient(database);
  client.attachmentStorage.hasTemporaryFiles = true;
});

test.each([
  ['a removal', { status: 'removed' }],
  ['a role change', { role: 'staff' }],
])('%s deletes the temporary files', async (_event, fields) => {
  await updateMembership(fields);
  expect(client.attachmentStorage.hasTemporaryFiles).toBe(false);
});

test('a revoked session deletes the temporary files', async () => {
  await client.engine.stop();
  await client.engine.eraseCopy();
  expect(client.attachmentStorage.hasTemporaryFiles).toBe(false);
});

test('a name change keeps the temporary files', async () => {
  await updateMembership({ displayName: 'Dana Whitfield' });
  expect(client.attachmentStorage.hasTemporaryFiles).toBe(true);
});
