import { difference, uniq } from 'es-toolkit/array';
import fc from 'fast-check';

import { getContent, listWrites } from '@/services/sync/queue/writes';
import { createClient, createDatabase, settleSync } from '@/test/support/sync/fakeSchool';
import {
  clearFaults,
  discardConflicts,
  EDITED_COLLECTIONS,
  listSurfacedEditIds,
  runSteps,
  sortLiveDocuments,
  stepsArbitrary,
} from '@/test/support/sync/faultScenario';

async function verifyScenario(steps) {
  const database = createDatabase();
  // Two devices of one user also conflict on that user's own records.
  const clients = ['teacher1', 'teacher1', 'teacher2'].map((userId) =>
    createClient(database, userId),
  );
  await Promise.all(clients.map((client) => client.start()));
  await jest.advanceTimersByTimeAsync(300);

  const acceptedEditIds = await runSteps(clients, steps, jest.advanceTimersByTimeAsync);
  clients.forEach(clearFaults);
  await settleSync();

  const appliedEditIds = database.commits.map(({ edit }) => edit.id);
  expect(appliedEditIds).toEqual(uniq(appliedEditIds));
  expect(
    difference(
      [...acceptedEditIds],
      [
        ...appliedEditIds,
        ...database.redundantDeletionIds,
        ...clients.flatMap(listSurfacedEditIds),
      ],
    ),
  ).toEqual([]);

  const overwrittenContents = database.commits.flatMap(({ replacedDocuments }) =>
    replacedDocuments.map(getContent),
  );
  const contentsSeenByAuthors = database.commits.flatMap(({ edit }) =>
    listWrites(edit).map(({ before }) => getContent(before)),
  );
  expect(overwrittenContents).toEqual(contentsSeenByAuthors);

  await Promise.all(clients.map(discardConflicts));
  const serverDocuments = EDITED_COLLECTIONS.map((name) =>
    sortLiveDocuments(database.listDocuments(name)),
  );
  for (const { state, engine } of clients) {
    expect(
      EDITED_COLLECTIONS.map((name) => sortLiveDocuments(state.tables[name].documents)),
    ).toEqual(serverDocuments);
    await engine.stop();
  }
}

test('under random faults, every accepted edit is applied once or shown to its user, and clients converge', async () => {
  await fc.assert(fc.asyncProperty(stepsArbitrary, verifyScenario), {
    seed: 20270108,
    numRuns: 1_000,
  });
});
