import { findOverlaps } from '@/services/sync/queue/conflicts';
import {
  createDatabase,
  setOnline,
  settleSync,
  startSyncedClient,
} from '@/test/support/sync/fakeSchool';

const GOAL = { collection: 'goals', id: 'goal1' };

let database;
let client;
let colleague;

beforeEach(async () => {
  database = createDatabase();
  client = await startSyncedClient(database);
  colleague = await startSyncedClient(database, 'teacher2');
  await setOnline(client, false);
});

async function getConflict() {
  await setOnline(client, true);
  return client.state.conflicts[0];
}

async function reapplyConflict(conflict, keysToKeepTheirs = []) {
  await client.engine.reapplyEdit(conflict.edit.id, keysToKeepTheirs);
  await settleSync();
}

function getServerSubjects() {
  const slots = database.listDocuments('slots').filter(({ deleted }) => !deleted);
  return Object.fromEntries(slots.map(({ period, subject }) => [period, subject]));
}

test('a conflicting edit stays visible and does not overwrite the server', async () => {
  await client.updateGoal({ text: 'Mine' });
  await colleague.updateGoal({ text: 'Theirs' });
  await getConflict();
  expect(client.getDocument('goals', 'goal1').text).toBe('Mine');
  expect(database.getDocument(GOAL).text).toBe('Theirs');
});

test('a conflict does not block other documents', async () => {
  await client.updateGoal({ text: 'Mine' });
  await client.saveSlots({ 1: 'Math' });
  await colleague.updateGoal({ text: 'Theirs' });
  await getConflict();
  expect(getServerSubjects()).toEqual({ 1: 'Math' });
});

test('re-applying merges changes to different fields', async () => {
  await client.updateGoal({ text: 'Mine' });
  await colleague.updateGoal({ area: 'motor' });
  await reapplyConflict(await getConflict());
  expect(database.getDocument(GOAL)).toMatchObject({ text: 'Mine', area: 'motor', version: 3 });
});

test('only a field that both sides changed differently is an overlap', async () => {
  await client.updateGoal({ text: 'Mine', area: 'motor', targetDate: '2027-01-01' });
  await colleague.updateGoal({ text: 'Theirs', area: 'motor' });
  expect(findOverlaps(await getConflict())).toMatchObject([
    { field: 'text', mine: 'Mine', theirs: 'Theirs' },
  ]);
});

test('keeping their slot in an overlap still applies the other slots', async () => {
  await client.saveSlots({ 1: 'Math' });
  await client.saveSlots({ 2: 'Art' });
  await colleague.saveSlots({ 2: 'Music', 3: 'PE' });
  const conflict = await getConflict();
  await reapplyConflict(
    conflict,
    findOverlaps(conflict).map(({ key }) => key),
  );
  expect(getServerSubjects()).toEqual({ 1: 'Math', 2: 'Music', 3: 'PE' });
});

test('a re-applied timetable save names the user who made it', async () => {
  await client.saveSlots({ 1: 'Math' });
  await colleague.saveSlots({ 2: 'Music' });
  await reapplyConflict(await getConflict());
  expect(database.listDocuments('timetables')).toMatchObject([
    { updatedBy: 'teacher1', version: 3 },
  ]);
});

test('re-applying twice at once applies the edit once', async () => {
  await client.updateGoal({ text: 'Mine' });
  await colleague.updateGoal({ area: 'motor' });
  const conflict = await getConflict();
  void client.engine.reapplyEdit(conflict.edit.id, []);
  await reapplyConflict(conflict);
  expect(client.state.edits).toEqual([]);
  expect(database.getDocument(GOAL).version).toBe(3);
});

test('discarding a conflict shows the server version', async () => {
  await client.updateGoal({ text: 'Mine' });
  await colleague.updateGoal({ text: 'Theirs' });
  await client.engine.discardEdit((await getConflict()).edit.id);
  expect(client.getDocument('goals', 'goal1').text).toBe('Theirs');
});

test('an edit of a document deleted on another device can restore it', async () => {
  const otherDevice = await startSyncedClient(database);
  await otherDevice.saveRecord('record1', 'Original');
  await setOnline(client, true);
  await setOnline(client, false);
  await client.saveRecord('record1', 'Edited');
  await otherDevice.saveRecord('record1', null);
  await reapplyConflict(await getConflict());
  expect(otherDevice.getDocument('records', 'record1').text).toBe('Edited');
});
