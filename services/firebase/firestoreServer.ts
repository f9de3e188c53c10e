import type { FirebaseApp } from 'firebase/app';
import { disableNetwork, enableNetwork, initializeFirestore, terminate } from 'firebase/firestore';
import {
  initializeFirestore as initializeLiteFirestore,
  type Firestore as LiteFirestore,
} from 'firebase/firestore/lite';
import type { Functions } from 'firebase/functions';

import { runWithTabLock } from '../device/tabLock';
import type { AppSettings } from '../environment';
import type { SyncServer } from '../sync/types';
import { callFunction } from './callables';
import { deleteChunk, fetchChunk, writeChunk } from './firestoreChunks';
import { listenToScope } from './firestoreListeners';
import { commitEdit, fetchDocument, fetchScope } from './firestoreRequests';

// The Lite client holds no user data, and cannot be initialized twice even after `terminate`.
const requestClientsByApp = new WeakMap<FirebaseApp, LiteFirestore>();

/** The entry of the lazily loaded Firestore code. Import it with `import()` only. */
export function createFirestoreServer(
  app: FirebaseApp,
  functions: Functions,
  endpoint: AppSettings['firestoreEndpoint'],
): SyncServer {
  const listenerClient = initializeFirestore(app, { ...endpoint });
  const requestClient =
    requestClientsByApp.get(app) ?? initializeLiteFirestore(app, { ...endpoint });
  requestClientsByApp.set(app, requestClient);
  return {
    fetchScope: (scope) => fetchScope(requestClient, scope),
    fetchDocument: (address) => fetchDocument(requestClient, address),
    listenToScope: (scope, cursor, observer) =>
      listenToScope(listenerClient, scope, cursor, observer),
    async commitEdit(edit) {
      // Tabs share the queue, and their simultaneous transactions would abort each other.
      if (!edit.call) return runWithTabLock(edit.id, () => commitEdit(requestClient, edit));
      await callFunction(functions, edit.call.name, { ...edit.call.input, editId: edit.id });
      return 'applied';
    },
    writeChunk: (chunk) => writeChunk(requestClient, chunk),
    fetchChunk: (attachmentId, index) => fetchChunk(requestClient, attachmentId, index),
    deleteChunk: (attachmentId, index) => deleteChunk(requestClient, attachmentId, index),
    async resetConnection() {
      // Enqueued as a pair: two consecutive `enableNetwork` calls fail an assertion in the SDK.
      await Promise.all([disableNetwork(listenerClient), enableNetwork(listenerClient)]);
    },
    closeConnection: () => terminate(listenerClient),
  };
}
