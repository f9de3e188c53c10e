import { buildUpdate } from '@/lib/documents/changes';
import { buildBellsChanges } from '@/lib/periods/bellsChanges';
import { createBellsDraft, REGULAR_SCHEDULE_ID, setScheduleSpans } from '@/lib/periods/bellsDraft';
import { selectSchedule } from '@/services/scheduleSelectors';
import { findOverlaps } from '@/services/sync/queue/conflicts';
import { formatPeriodSpans, parsePeriodSpans } from '@/test/support/schedules';
import {
  createDatabase,
  setOnline,
  settleSync,
  startSyncedClient,
} from '@/test/support/sync/fakeSchool';

const MY_TIMES = '08:00-08:55 09:00-09:45 10:00-11:30';
const THEIR_TIMES = '08:00-08:45 08:50-09:45 10:00-10:45 11:00-11:45';

let client;
let colleague;

beforeEach(async () => {
  const database = createDatabase();
  client = await startSyncedClient(database);
  colleague = await startSyncedClient(database, 'teacher2');
  await setOnline(client, false);
  await savePeriods(client, MY_TIMES);
});

function getSettings(testClient) {
  return selectSchedule(testClient.state).getSemesterSettings('semester1');
}

async function saveSemester(testClient, fields, children = []) {
  const change = buildUpdate('semesters', testClient.getDocument('semesters', 'semester1'), fields);
  await testClient.engine.saveEdits([{ summary: 'Semester', change, children }]);
  await settleSync();
}

function savePeriods(testClient, times) {
  const settings = getSettings(testClient);
  const draft = setScheduleSpans(
    createBellsDraft(settings),
    REGULAR_SCHEDULE_ID,
    parsePeriodSpans(times),
  );
  return saveSemester(testClient, {}, buildBellsChanges('semester1', settings, draft));
}

test('two edits of the periods are one overlap', async () => {
  await savePeriods(colleague, THEIR_TIMES);
  await setOnline(client, true);
  expect(findOverlaps(client.state.conflicts[0])).toMatchObject([{ key: 'periodTimes' }]);
});

test('renaming the semester does not overlap an edit of its periods', async () => {
  await saveSemester(colleague, { name: 'Autumn' });
  await setOnline(client, true);
  expect(findOverlaps(client.state.conflicts[0])).toEqual([]);
});

test.each([
  ['mine', [], MY_TIMES],
  ['theirs', ['periodTimes'], THEIR_TIMES],
])('keeping %s leaves exactly that set of periods', async (_side, keysToKeepTheirs, expected) => {
  await savePeriods(colleague, THEIR_TIMES);
  await setOnline(client, true);
  await client.engine.reapplyEdit(client.state.conflicts[0].edit.id, keysToKeepTheirs);
  await settleSync();
  expect(formatPeriodSpans(getSettings(colleague).periods)).toBe(expected);
});
