import { act, render } from '@testing-library/react-native';

import { AppRoot } from '@/app/AppRoot';
import { AppNavigation } from '@/app/navigation/AppNavigation';
import { setPendingPath } from '@/app/navigation/pendingLink';
import { buildSampleSchool } from '@/dev/seed';
import { DEV_FIREBASE_OPTIONS } from '@/dev/settings';
import { createAttachmentStorage } from '@/services/device/attachments/attachmentStorage';
import { createId } from '@/services/device/randomId';
import { setEnvironment } from '@/services/environment';
import { type Account, sessionStore } from '@/services/session/sessionStore';
import { SyncEngine } from '@/services/sync/syncEngine';
import { INITIAL_SYNC_STATE, syncStore } from '@/services/sync/syncStore';
import { FakeConnection, FakeDatabase } from '@/test/support/sync/fakeServer';
import { FakeStorage } from '@/test/support/sync/fakeStorage';
import type { CollectionName, SchoolData } from '@/types/collections';

/** 09:50 in Chicago, during the sample school's second period. */
export const CURRENT_TIME = Date.parse('2026-10-14T14:50:00Z');

const SETTLE_TIME_MS = 500;

export const SAMPLE_SCHOOL = buildSampleSchool({
  today: '2026-10-14',
  timeZone: 'America/Chicago',
  serverTime: CURRENT_TIME,
});

function createDatabase(data: Partial<SchoolData<CollectionName>>) {
  const database = new FakeDatabase();
  for (const [collection, documents] of Object.entries(data)) {
    for (const document of documents) database.writeDocument(collection, document);
  }
  return database;
}

export function advanceTimers() {
  return act(() => jest.advanceTimersByTimeAsync(SETTLE_TIME_MS));
}

/** Runs the real sync engine, so the device holds only the data that the account's role syncs. */
export async function startSampleSession(
  account: Account,
  data: Partial<SchoolData<CollectionName>> = SAMPLE_SCHOOL.data,
) {
  const engine = new SyncEngine({
    userId: account.userId,
    storage: new FakeStorage(),
    attachmentStorage: createAttachmentStorage(account.userId),
    store: syncStore,
    createId,
  });
  await engine.start();
  engine.connectServer(new FakeConnection(createDatabase(data)));
  sessionStore.setState({ isStarting: false, account, engine });
  await jest.advanceTimersByTimeAsync(SETTLE_TIME_MS);
}

export async function endSampleSession() {
  await sessionStore.getState().engine?.stop();
  sessionStore.setState({ isStarting: false, account: null, engine: null });
  syncStore.setState(INITIAL_SYNC_STATE);
}

/** Renders the whole app, as if a link to `path` had launched it. */
export async function renderApp(path = '/') {
  // Never idle, so that nothing is prefetched and each screen loads its own chunk.
  globalThis.requestIdleCallback = jest.fn();
  setEnvironment({ settings: { firebase: DEV_FIREBASE_OPTIONS }, services: {} });
  setPendingPath(path);
  render(
    <AppRoot>
      <AppNavigation />
    </AppRoot>,
  );
  // The first pass loads the screen's chunk, and the second the data that the screen requests.
  await advanceTimers();
  await advanceTimers();
}
