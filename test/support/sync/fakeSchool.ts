import { setErrorReporter } from '@/services/errorReporting';

import { FakeConnection, FakeDatabase } from './fakeServer';
import { SHARED_STUDENT_SCHOOL, TestClient } from './testClient';

/** Longer than the maximum retry delay. */
const SETTLE_TIME_MS = 20_000;

export const errorReporter = jest.fn();

beforeEach(() => {
  jest.useFakeTimers();
  setErrorReporter(errorReporter.mockClear());
});

afterEach(() => jest.clearAllTimers());

export function settleSync() {
  return jest.advanceTimersByTimeAsync(SETTLE_TIME_MS);
}

export function createDatabase() {
  const database = new FakeDatabase();
  for (const [collection, document] of SHARED_STUDENT_SCHOOL)
    database.writeDocument(collection, document);
  return database;
}

export function createClient(database: FakeDatabase, userId = 'teacher1') {
  return new TestClient(userId, (isOnline) => new FakeConnection(database, isOnline));
}

export async function startSyncedClient(database: FakeDatabase, userId = 'teacher1') {
  const client = createClient(database, userId);
  await client.start();
  await settleSync();
  return client;
}

export async function setOnline(client: TestClient, isOnline: boolean) {
  client.connection.setOnline(isOnline);
  await settleSync();
}
