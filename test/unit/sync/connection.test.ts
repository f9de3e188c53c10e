import { ServerError } from '@/services/serverError';
import {
  createClient,
  createDatabase,
  setOnline,
  settleSync,
  startSyncedClient,
} from '@/test/support/sync/fakeSchool';

let database;
let client;

beforeEach(async () => {
  database = createDatabase();
  client = await startSyncedClient(database);
});

describe('when requests succeed before the listeners have reconnected', () => {
  let resetConnection;

  beforeEach(async () => {
    await setOnline(client, false);
    for (const id of ['record1', 'record2', 'record3']) await client.saveRecord(id, 'Text');
    await settleSync();
    resetConnection = jest.spyOn(client.connection, 'resetConnection');
    jest.spyOn(client.connection, 'notifyListeners').mockReturnValue(undefined);
    client.connection.setOnline(true);
  });

  test('sending several edits restarts the listeners once', async () => {
    await settleSync();

    expect(database.listDocuments('records')).toHaveLength(3);
    expect(resetConnection).toHaveBeenCalledTimes(1);
  });

  test('sending edits does not abort the restart that the device began', async () => {
    client.engine.connectionMonitor.reportConnectivity(true);
    await settleSync();

    expect(database.listDocuments('records')).toHaveLength(3);
    expect(resetConnection).toHaveBeenCalledTimes(1);
  });

  test('each hint from the device restarts the listeners', () => {
    client.engine.connectionMonitor.reportConnectivity(true);
    client.engine.connectionMonitor.reportConnectivity(true);

    expect(resetConnection).toHaveBeenCalledTimes(2);
  });
});

test('a tab whose request failed is online again after another tab sends the edit', async () => {
  const secondTab = createClient(database);
  secondTab.storage = client.storage;
  await secondTab.start();
  jest.spyOn(client.connection, 'commitEdit').mockRejectedValueOnce(new ServerError('unreachable'));
  await client.saveRecord('record1', 'Text');
  await jest.advanceTimersByTimeAsync(0);
  expect(client.state.isOffline).toBe(true);

  await secondTab.engine.reloadQueue();
  await jest.advanceTimersByTimeAsync(0);
  await client.engine.reloadQueue();
  await settleSync();

  expect(client.state).toMatchObject({ edits: [], isOffline: false });
});
