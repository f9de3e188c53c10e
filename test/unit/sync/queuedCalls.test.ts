import { buildUpdate } from '@/lib/documents/changes';
import { ServerError } from '@/services/serverError';
import { buildStaff } from '@/test/support/builders';
import { createDatabase, settleSync, startSyncedClient } from '@/test/support/sync/fakeSchool';

let database;
let client;
let areFunctionsReachable;

function saveUpdate(summary, collection, id, fields, call?) {
  const change = buildUpdate(collection, client.getDocument(collection, id), fields);
  return client.engine.saveEdits([{ summary, change, call }]);
}

function unassignStudent(studentId) {
  const input = { staffId: 'staff1', addedStudentIds: [], removedStudentIds: [studentId] };
  const call = { name: 'assignStudents', input };
  return saveUpdate('Call', 'staff', 'staff1', { studentIds: [] }, call);
}

async function listCommittedSummaries() {
  await settleSync();
  return database.commits.map(({ edit }) => edit.summary);
}

beforeEach(async () => {
  database = createDatabase();
  database.writeDocument('staff', buildStaff());
  client = await startSyncedClient(database);

  areFunctionsReachable = false;
  jest.spyOn(client.connection, 'commitEdit').mockImplementation(async (edit) => {
    if (edit.call && !areFunctionsReachable) throw new ServerError('unreachable');
    return database.applyEdit(edit);
  });
});

describe('while only Cloud Functions is unreachable, a queued call', () => {
  test('does not block a record', async () => {
    await unassignStudent('student1');
    await client.saveRecord('record1', 'Typed text');
    expect(await listCommittedSummaries()).toEqual(['Record']);
  });

  test('does not block the timetable of another student', async () => {
    await unassignStudent('student2');
    await client.saveSlots({ 1: 'Math' });
    expect(await listCommittedSummaries()).toEqual(['Timetable']);
  });

  test('does not report the device as offline', async () => {
    await unassignStudent('student1');
    await settleSync();
    expect(client.state.isOffline).toBe(false);
  });

  test.each([
    ['Staff', () => saveUpdate('Staff', 'staff', 'staff1', { name: 'Sam' })],
    ['Student', () => saveUpdate('Student', 'students', 'student1', { category: 'Autism' })],
    ['Timetable', () => client.saveSlots({ 1: 'Math' })],
  ])('is applied before a later %s edit that depends on it', async (summary, saveEdit) => {
    await unassignStudent('student1');
    await saveEdit();
    await settleSync();
    areFunctionsReachable = true;
    expect(await listCommittedSummaries()).toEqual(['Call', summary]);
  });
});
