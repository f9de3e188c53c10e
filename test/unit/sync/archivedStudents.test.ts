import { getScopeKey } from '@/services/sync/scopes/scopes';
import { buildMembership, buildSlot, buildStaff, buildStudent } from '@/test/support/builders';
import { createDatabase, errorReporter, settleSync } from '@/test/support/sync/fakeSchool';
import { FakeConnection } from '@/test/support/sync/fakeServer';
import { TestClient } from '@/test/support/sync/testClient';

const STAFF = buildStaff({ studentIds: ['student1', 'student2'] });
const MARKER_PATTERN = /Mina Kang|Slot note|Owen Baker/g;

let database;
let isArchived;

async function startStaffClient() {
  const client = new TestClient('aide1', (isOnline) => {
    const connection = new FakeConnection(database, isOnline);
    connection.isScopeRefused = (scope) => isArchived && getScopeKey(scope).includes('student1');
    return connection;
  });
  await client.start();
  await settleSync();
  return client;
}

/** Changes the access to `student1` and rewrites the staff entry, as `onStudentUpdate` does. */
async function setArchived(value: boolean) {
  isArchived = value;
  database.writeDocument('staff', STAFF);
  await settleSync();
}

function listStoredMarkers(client: TestClient) {
  return client.storage.getText().match(MARKER_PATTERN).sort();
}

beforeEach(async () => {
  database = createDatabase();
  database.writeDocument(
    'memberships',
    buildMembership({ userId: 'aide1', role: 'staff', staffId: STAFF.id }),
  );
  database.writeDocument('students', buildStudent({ id: 'student2', name: 'Owen Baker' }));
  database.writeDocument('slots', buildSlot({ note: 'Slot note' }));
  await setArchived(false);
});

describe('after an assigned student is archived', () => {
  let client;

  beforeEach(async () => {
    client = await startStaffClient();
    await setArchived(true);
  });

  test('only the other student remains in storage', () => {
    expect(listStoredMarkers(client)).toEqual(['Owen Baker']);
  });

  test('the refused scopes are not retried', async () => {
    const isScopeRefused = jest.spyOn(client.connection, 'isScopeRefused');
    await settleSync();
    expect(isScopeRefused).not.toHaveBeenCalled();
  });

  test('no error is reported', () => {
    expect(errorReporter).not.toHaveBeenCalled();
  });

  test('a restore fetches the student and their unchanged slots again', async () => {
    await setArchived(false);
    expect(listStoredMarkers(client)).toEqual(['Mina Kang', 'Owen Baker', 'Slot note']);
  });

  test('the school is loaded after an offline restart', async () => {
    await client.restart({ isOnline: false });
    expect(client.state.isCoreLoaded).toBe(true);
  });
});

test('the school stays loaded throughout an archive and a restore', async () => {
  const client = await startStaffClient();
  const loadStates = new Set();
  client.store.subscribe(({ isCoreLoaded }) => loadStates.add(isCoreLoaded));
  await setArchived(true);
  await setArchived(false);
  expect([...loadStates]).toEqual([true]);
});

test('a first load completes although an assigned student is archived', async () => {
  await setArchived(true);
  const client = await startStaffClient();
  expect(client.state.isCoreLoaded).toBe(true);
});
