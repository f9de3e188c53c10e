import { sortBy } from 'es-toolkit/array';
import fc from 'fast-check';

import { buildSlot } from '@/test/support/builders';

import type { TestClient } from './testClient';

export const EDITED_COLLECTIONS = ['goals', 'records', 'timetables', 'slots'];

const EDIT_ACTIONS = {
  updateGoal: (client, { text }) => client.updateGoal({ text }),
  saveSlot: (client, { text, target }) => client.saveSlots({ [target]: text }),
  deleteSlot: (client, { target }) =>
    client.getDocument('slots', buildSlot({ period: target }).id) &&
    client.saveSlots({ [target]: null }),
  saveRecord: (client, { text }) => client.saveRecord(client.userId, text),
  deleteRecord: (client) =>
    client.getDocument('records', client.userId) && client.saveRecord(client.userId, null),
  reapplyConflict: (client) => client.engine.reapplyEdit(client.state.conflicts[0]?.edit.id, []),
};

const FAULT_ACTIONS = {
  toggleConnection: ({ connection }) => connection.setOnline(!connection.isOnline),
  loseAcknowledgement: ({ connection }) => (connection.nextCommitFault = 'lostAcknowledgement'),
  refuseCommit: ({ connection }) => (connection.nextCommitFault = 'refusal'),
  restartApp: (client) => client.restart(),
  toggleFullDisk: ({ storage }) =>
    (storage.capacity = storage.capacity === Infinity ? storage.getSize() : Infinity),
};

const ACTIONS = { ...EDIT_ACTIONS, ...FAULT_ACTIONS };

export const stepsArbitrary = fc.array(
  fc.record({
    action: fc.constantFrom(...Object.keys(ACTIONS)),
    clientIndex: fc.nat(2),
    target: fc.integer({ min: 1, max: 3 }),
    /** Null starts the next step while requests and storage writes are still in flight. */
    delayMs: fc.constantFrom(null, null, 0, 20, 150),
  }),
  { minLength: 15, maxLength: 30 },
);

/** Returns the ids of the edits that were reported as saved and not replaced by re-applying them. */
export async function runSteps(clients: TestClient[], steps, waitFor) {
  const acceptedEditIds = new Set<string>();
  for (const [index, { action, clientIndex, target, delayMs }] of steps.entries()) {
    const client = clients[clientIndex];
    // After an eviction and a restart, screens offer no editor until the data is fetched again.
    if (
      action in EDIT_ACTIONS &&
      !(client.state.isCoreLoaded && client.getDocument('goals', 'goal1'))
    )
      continue;
    const replacedIds =
      action === 'reapplyConflict' ? (client.state.conflicts[0]?.editIds ?? []) : [];
    const firstNewIndex = client.createdEditIds.length;
    try {
      await ACTIONS[action](client, { text: `Step ${index}`, target });
      client.createdEditIds.slice(firstNewIndex).forEach((id) => acceptedEditIds.add(id));
      replacedIds.forEach((id) => acceptedEditIds.delete(id));
    } catch (error) {
      expect(error.message).toContain('Storage is full');
    }
    if (delayMs !== null) await waitFor(delayMs);
  }
  return acceptedEditIds;
}

export function clearFaults({ storage, connection }: TestClient) {
  storage.capacity = Infinity;
  connection.nextCommitFault = null;
  connection.setOnline(true);
}

/** Returns the ids of the edits that are shown to their user as conflicting or refused. */
export function listSurfacedEditIds({ state }: TestClient) {
  return [
    ...state.conflicts.flatMap(({ editIds }) => editIds),
    ...state.refusedEdits.map(({ id }) => id),
  ];
}

export async function discardConflicts(client: TestClient) {
  for (const { edit } of client.state.conflicts) await client.engine.discardEdit(edit.id);
}

export function sortLiveDocuments(documents) {
  return sortBy(
    documents.filter(({ deleted }) => !deleted),
    ['id'],
  );
}
