import { difference, uniq } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { delay } from 'es-toolkit/promise';
import fc from 'fast-check';

import { getContent } from '@/services/sync/queue/writes';
import { decodeDocument } from '@/services/firebase/documentCodec';
import {
  clearFaults,
  discardConflicts,
  EDITED_COLLECTIONS,
  listSurfacedEditIds,
  runSteps,
  sortLiveDocuments,
  stepsArbitrary,
} from '@/test/support/sync/faultScenario';
import { TEACHER_IDS } from '@/test/support/sync/testClient';

import {
  getServerFirestore,
  startSyncedClient,
  waitUntil,
  waitUntilQueueSettles,
} from './emulatorClients';

async function readServerDocuments() {
  const snapshots = await Promise.all(
    EDITED_COLLECTIONS.map((name) => getServerFirestore().collection(name).get()),
  );
  return snapshots.flatMap(({ docs }) => docs.map(decodeDocument));
}

function listClientContents({ state }) {
  return sortLiveDocuments(EDITED_COLLECTIONS.flatMap((name) => state.tables[name].documents)).map(
    getContent,
  );
}

const scenarios = fc
  .sample(stepsArbitrary, { seed: 20270108, numRuns: 3 })
  .map((steps) => ({ steps }));

test.each(scenarios)(
  'fault scenario $# loses no edit on the emulator, and clients converge',
  async ({ steps }) => {
    const clients = await Promise.all(TEACHER_IDS.map((userId) => startSyncedClient(userId)));
    const acceptedEditIds = await runSteps(clients, steps, delay);
    clients.forEach(clearFaults);
    await Promise.all(clients.map(waitUntilQueueSettles));

    const serverDocuments = await readServerDocuments();
    const appliedEditIds = serverDocuments.flatMap(({ editIds = [] }) => editIds);
    expect(appliedEditIds).toEqual(uniq(appliedEditIds));
    expect(
      difference(
        [...acceptedEditIds],
        [...appliedEditIds, ...clients.flatMap(listSurfacedEditIds)],
      ),
    ).toEqual([]);

    await Promise.all(clients.map(discardConflicts));
    // Unlike Firestore, the emulator can omit a commit from a listener that is added during it, and
    // still report that listener as current. Reconnecting repeats each query with the same cursor.
    await Promise.all(clients.map(({ connection }) => connection.resetConnection()));
    const serverContents = sortLiveDocuments(serverDocuments).map(getContent);
    await waitUntil(() =>
      clients.every((client) => isEqual(listClientContents(client), serverContents)),
    );
  },
);
