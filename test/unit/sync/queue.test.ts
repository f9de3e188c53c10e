import { ServerError } from '@/services/serverError';
import { buildSchool } from '@/test/support/builders';
import {
  createClient,
  createDatabase,
  errorReporter,
  setOnline,
  settleSync,
  startSyncedClient,
} from '@/test/support/sync/fakeSchool';

const GOAL = { collection: 'goals', id: 'goal1' };

let database;
let client;

beforeEach(async () => {
  database = createDatabase();
  client = await startSyncedClient(database);
});

describe('offline', () => {
  beforeEach(() => setOnline(client, false));

  test('an edit is visible before it is stored or sent', () => {
    void client.updateGoal({ text: 'Edited' });
    expect(client.getDocument('goals', 'goal1').text).toBe('Edited');
  });

  test('an edit survives a restart and is applied once', async () => {
    await client.updateGoal({ text: 'Edited' });
    await client.restart();
    await setOnline(client, true);
    expect(database.getDocument(GOAL)).toMatchObject({ text: 'Edited', version: 2 });
    expect(client.state.edits).toEqual([]);
  });

  test('two edits of one document do not conflict with each other', async () => {
    await Promise.all([
      client.updateGoal({ text: 'First' }),
      client.updateGoal({ text: 'Second' }),
    ]);
    await setOnline(client, true);
    expect(database.getDocument(GOAL)).toMatchObject({ text: 'Second', version: 3 });
  });

  test('edits keep their order when the clock is set back', async () => {
    await client.updateGoal({ text: 'First' });
    jest.setSystemTime(Date.now() - 3_600_000);
    await client.updateGoal({ text: 'Second' });
    await client.restart();
    await setOnline(client, true);
    expect(database.getDocument(GOAL).text).toBe('Second');
  });

  test('a document can be created, deleted, created and updated', async () => {
    for (const text of ['First', null, 'Second', 'Third']) await client.saveRecord('record1', text);
    await setOnline(client, true);
    expect(database.listDocuments('records')).toMatchObject([{ text: 'Third', version: 2 }]);
  });

  test('two tabs that share storage each have their edit applied once', async () => {
    const secondTab = createClient(database);
    secondTab.storage = client.storage;
    await secondTab.start({ isOnline: false });
    await client.saveRecord('record1', 'First tab');
    await secondTab.saveRecord('record2', 'Second tab');
    await Promise.all([client.engine.reloadQueue(), secondTab.engine.reloadQueue()]);
    secondTab.connection.setOnline(true);
    await setOnline(client, true);
    expect(database.commits.map(({ edit }) => edit.root.after.text).sort()).toEqual([
      'First tab',
      'Second tab',
    ]);
  });
});

test('a lost acknowledgement is not a conflict, even after a later edit by another user', async () => {
  const colleague = await startSyncedClient(database, 'teacher2');
  client.connection.nextCommitFault = 'lostAcknowledgement';
  await client.updateGoal({ text: 'Mine' });
  await setOnline(client, false);
  await colleague.updateGoal({ text: 'Theirs' });
  await setOnline(client, true);
  expect(client.state.edits).toEqual([]);
  expect(database.getDocument(GOAL)).toMatchObject({ text: 'Theirs', version: 3 });
});

test('an applied edit stays visible and stored while its snapshot is delayed', async () => {
  client.connection.isScopePaused = () => true;
  await client.updateGoal({ text: 'Edited' });
  await jest.advanceTimersByTimeAsync(0);
  await client.restart({ isOnline: false });
  expect(client.state.edits).toEqual([]);
  expect(client.getDocument('goals', 'goal1').text).toBe('Edited');
});

test('an edit keeps a field that the server changed without a new version', async () => {
  await setOnline(client, false);
  await client.updateGoal({ text: 'Edited' });
  database.writeDocument('goals', { ...database.getDocument(GOAL), area: 'motor' });
  await setOnline(client, true);
  expect(database.getDocument(GOAL)).toMatchObject({ text: 'Edited', area: 'motor' });
});

describe('a refused edit', () => {
  beforeEach(async () => {
    await setOnline(client, false);
    await client.updateGoal({ text: 'Refused text' });
    client.connection.nextCommitFault = 'refusal';
  });

  test('is undone on screen', async () => {
    await setOnline(client, true);
    expect(client.getDocument('goals', 'goal1').text).toBe('Counts coins');
  });

  test('is reported as a failed sync', async () => {
    await setOnline(client, true);
    expect(errorReporter).toHaveBeenCalledWith(
      expect.objectContaining({ reason: 'permissionDenied' }),
    );
  });

  test('keeps its text across a restart', async () => {
    await setOnline(client, true);
    await client.restart();
    expect(client.state.refusedEdits).toMatchObject([
      { text: 'Refused text', reason: 'permissionDenied' },
    ]);
  });

  test.each([
    ['is active', {}, undefined],
    ['has the status expired', { subscriptionStatus: 'expired' }, 'subscriptionExpired'],
    ['is past its end', { subscriptionEndsAt: Date.UTC(2020, 0, 1) }, 'subscriptionExpired'],
  ])('infers its reason from a subscription that %s', async (_, fields, expectedReason) => {
    client.connection.isScopePaused = ({ collection }) => collection === 'schools';
    database.writeDocument('schools', buildSchool(fields));
    await setOnline(client, true);
    expect(client.state.refusedEdits[0].inferredReason).toBe(expectedReason);
  });

  test('keeps its text when the school cannot be read', async () => {
    jest
      .spyOn(client.connection, 'fetchDocument')
      .mockRejectedValue(new ServerError('permissionDenied'));
    await setOnline(client, true);
    expect(client.state.refusedEdits).toMatchObject([{ text: 'Refused text' }]);
  });

  test('takes later edits of the same document with it', async () => {
    await client.updateGoal({ text: 'Later text' });
    await setOnline(client, true);
    expect(client.state.refusedEdits.map(({ text }) => text)).toEqual([
      'Refused text',
      'Later text',
    ]);
  });

  test('does not block edits of other documents', async () => {
    await client.saveRecord('record1', 'Other');
    await setOnline(client, true);
    expect(database.listDocuments('records')).toHaveLength(1);
  });

  test('is erased from storage when discarded', async () => {
    await setOnline(client, true);
    await client.engine.discardEdit(client.state.refusedEdits[0].id);
    expect(client.storage.getText()).not.toContain('Refused text');
  });
});

test('a damaged queue entry moves its legible text to the refused list', async () => {
  await setOnline(client, false);
  await client.saveRecord('record1', 'Said "hello"\nto a friend at lunch');
  const key = client.storage.findKey(':edit:');
  const text = client.storage.entries.get(key);
  client.storage.entries.set(key, text.slice(0, text.indexOf(' at lunch')));
  await client.restart();
  expect(client.state.refusedEdits).toMatchObject([
    { reason: 'damaged', text: 'Record\nSaid "hello"\nto a friend' },
  ]);
});

test('an edit that cannot be stored is rejected and withdrawn', async () => {
  client.storage.capacity = 0;
  await expect(client.updateGoal({ text: 'Edited' })).rejects.toThrow('Storage is full');
  await settleSync();
  expect(client.getDocument('goals', 'goal1').text).toBe('Counts coins');
  expect(database.commits).toEqual([]);
});
