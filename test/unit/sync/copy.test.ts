import { range } from 'es-toolkit/math';

import { selectSessionStatus } from '@/services/session/sessionStatus';
import { CACHED_SCOPE_LIMIT } from '@/services/sync/scopes/scopeManager';
import { resolveScopeRequest } from '@/services/sync/scopes/scopes';
import {
  buildMembership,
  buildRecord,
  buildSlot,
  buildStaff,
  buildStudent,
} from '@/test/support/builders';
import {
  createClient,
  createDatabase,
  setOnline,
  settleSync,
  startSyncedClient,
} from '@/test/support/sync/fakeSchool';

const OTHER_STUDENT = buildStudent({
  id: 'student2',
  name: 'Owen Baker',
  ownerTeacherId: 'teacher2',
});

let database;
let client;

async function writeOnServer(collection, document, updatedAt?) {
  database.writeDocument(collection, document, updatedAt);
  await settleSync();
}

async function openRecordsOnce(studentId) {
  const releaseScope = client.engine.retainScope(
    resolveScopeRequest({ collection: 'records', studentId }, 'school1'),
  );
  await settleSync();
  releaseScope();
  await settleSync();
}

beforeEach(async () => {
  database = createDatabase();
  database.writeDocument('students', OTHER_STUDENT);
  database.writeDocument(
    'records',
    buildRecord({ id: 'record2', studentId: 'student2', text: 'Cached record' }),
  );
  client = await startSyncedClient(database);
});

describe('restart', () => {
  test('offline, the stored copy is shown', async () => {
    const { tables } = client.state;
    await client.restart({ isOnline: false });
    await settleSync();
    expect(client.state.tables).toEqual(tables);
  });

  test('with nothing changed, only the membership and the school are read', async () => {
    await client.restart();
    await settleSync();
    expect(client.connection.readCount).toBe(2);
  });

  test('a write that committed out of timestamp order is not missed', async () => {
    const updatedAt = Date.UTC(2026, 9, 1);
    database.writeDocument('records', buildRecord({ id: 'first' }), updatedAt);
    await jest.advanceTimersByTimeAsync(500);
    await client.restart({ isOnline: false });
    await writeOnServer('records', buildRecord({ id: 'late' }), updatedAt - 100);
    await setOnline(client, true);
    expect(client.getDocument('records', 'late')).toBeDefined();
  });

  test.each(['{"rows":', 'null', '{"shared":{},"columns":[],"rows":[]}'])(
    'a shard damaged to %s is fetched again',
    async (text) => {
      client.storage.entries.set(client.storage.findKey(':shard:students'), text);
      await client.restart();
      await settleSync();
      expect(client.state.tables.students.documents).toHaveLength(2);
    },
  );

  test('a damaged membership is not treated as a removal', async () => {
    client.storage.entries.set(client.storage.findKey(':shard:memberships/teacher1'), '{');
    await client.restart({ isOnline: false });
    await settleSync();
    expect(client.storage.getText()).toContain('Counts coins');
  });

  test('another account on the device sees nothing of the copy', async () => {
    const otherAccount = createClient(database, 'teacher2');
    otherAccount.storage = client.storage;
    await otherAccount.start({ isOnline: false });
    expect(otherAccount.state.tables.students.documents).toEqual([]);
  });
});

describe('access', () => {
  test('a student who is handed over arrives with their history', async () => {
    await writeOnServer('students', { ...OTHER_STUDENT, ownerTeacherId: 'teacher1' });
    expect(client.getDocument('records', 'record2')).toBeDefined();
  });

  test('removal leaves only the membership in storage', async () => {
    await client.engine.drafts.saveDraft('plan', { activities: 'Draft text' }, buildMembership());
    await writeOnServer('memberships', buildMembership({ status: 'removed' }));
    expect(
      [...client.storage.entries.keys()].filter((key) => !key.includes('memberships/teacher1')),
    ).toEqual([]);
  });

  test('a removal that reaches the school’s listener first ends the session in one step', async () => {
    const statuses = new Set();
    const session = { isStarting: false, account: { userId: 'teacher1' } };
    client.store.subscribe((state) => statuses.add(selectSessionStatus(session, state)));
    client.connection.isScopePaused = ({ kind }) => kind === 'document';
    await writeOnServer('memberships', buildMembership({ status: 'removed' }));
    expect([...statuses]).toEqual(['noSchool']);
  });

  test('a removal that arrives only as refused listeners erases the copy', async () => {
    client.connection.isScopePaused = () => true;
    await writeOnServer('memberships', buildMembership({ status: 'removed' }));
    client.connection.refuseListeners();
    await settleSync();
    expect(client.storage.getText()).not.toContain('Mina Kang');
  });

  test('a change to the staff role drops goals and students', async () => {
    await writeOnServer('memberships', buildMembership({ role: 'staff' }));
    expect(client.storage.getText()).not.toMatch(/Counts coins|Mina Kang/);
  });

  test('a change to the staff role moves draft text to the refused list', async () => {
    await client.engine.drafts.saveDraft('plan', { activities: 'Draft text' }, buildMembership());
    await writeOnServer('memberships', buildMembership({ role: 'staff' }));
    expect(client.state.refusedEdits).toMatchObject([{ text: 'Draft text' }]);
  });

  test('unassigning a student removes them from a staff member’s copy', async () => {
    await writeOnServer('staff', buildStaff({ studentIds: ['student1', 'student2'] }));
    await writeOnServer('memberships', buildMembership({ role: 'staff', staffId: 'staff1' }));
    await writeOnServer('staff', buildStaff({ studentIds: ['student2'] }));
    expect(client.storage.getText().match(/Mina Kang|Owen Baker/g)).toEqual(['Owen Baker']);
  });

  test('sign-out erases every entry', async () => {
    await setOnline(client, false);
    await client.updateGoal({ text: 'Edited' });
    await client.engine.stop();
    await client.engine.eraseAllData();
    await settleSync();
    expect(client.storage.entries.size).toBe(0);
  });

  test('a revoked session keeps the queue but not the copy', async () => {
    await setOnline(client, false);
    await client.saveRecord('record1', 'Queued text');
    await client.engine.stop();
    await client.engine.eraseCopy();
    expect([...client.storage.entries.keys()]).toEqual([expect.stringContaining(':edit:')]);
  });
});

describe('on-demand cache', () => {
  test('a record deleted elsewhere is erased from a cached scope on reconnect', async () => {
    await openRecordsOnce('student2');
    await client.restart({ isOnline: false });
    await writeOnServer('records', {
      id: 'record2',
      schoolId: 'school1',
      studentId: 'student2',
      deleted: true,
    });
    expect(client.storage.getText()).toContain('Cached record');
    await setOnline(client, true);
    expect(client.storage.getText()).not.toContain('Cached record');
  });

  test('the least recently used scope is dropped at the limit', async () => {
    await openRecordsOnce('student2');
    for (const index of range(CACHED_SCOPE_LIMIT - 1)) await openRecordsOnce(`other${index}`);
    expect(client.getDocument('records', 'record2')).toBeDefined();
    await openRecordsOnce('last');
    expect(client.getDocument('records', 'record2')).toBeUndefined();
  });
});

test('a full disk evicts the cache, then other timetables, then the oldest history', async () => {
  const expectedOrder = ['Cached record', 'Other slot', 'Old record', 'New record', 'Own slot'];
  const [cached, otherSlot, oldRecord, newRecord, ownSlot] = expectedOrder.map((marker) =>
    marker.padEnd(5_000),
  );
  await writeOnServer(
    'records',
    buildRecord({ id: 'record2', studentId: 'student2', text: cached }),
  );
  await writeOnServer('records', buildRecord({ id: 'new', date: '2026-10-01', text: newRecord }));
  await writeOnServer('records', buildRecord({ id: 'old', date: '2025-10-01', text: oldRecord }));
  await writeOnServer('slots', buildSlot({ note: ownSlot }));
  await writeOnServer('slots', buildSlot({ ownerId: 'student2', note: otherSlot }));
  await openRecordsOnce('student2');
  client.storage.capacity = client.storage.getSize();

  const evictedMarkers = new Set();
  for (const index of range(24)) {
    await client.engine.drafts.saveDraft(`draft${index}`, 'x'.repeat(1_000), buildMembership());
    expectedOrder
      .filter((marker) => !client.storage.getText().includes(marker))
      .forEach((marker) => evictedMarkers.add(marker));
  }
  expect([...evictedMarkers]).toEqual(expectedOrder);
});

test('a first load fetches the slots before any history', async () => {
  const newClient = createClient(database);
  await newClient.start();
  const fetchScope = jest.spyOn(newClient.connection, 'fetchScope');

  await settleSync();

  const collections = fetchScope.mock.calls.map(([scope]) => scope.collection);
  expect(collections.slice(collections.indexOf('slots'))).toEqual(
    expect.arrayContaining(['lessonPlans', 'lessonLogs', 'goals', 'goalEvaluations', 'records']),
  );
});
