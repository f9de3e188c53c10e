import type { FirebaseApp } from 'firebase/app';
import { disableNetwork, enableNetwork, initializeFirestore, terminate } from 'firebase/firestore';
import {
  initializeFirestore as initializeLiteFirestore,
  terminate as terminateLite,
} from 'firebase/firestore/lite';
import type { Functions } from 'firebase/functions';

import type { AppSettings } from '../environment';
import type { SyncServer } from '../sync/types';
import { callFunction } from './callables';
import { listenToScope } from './firestoreListeners';
import { commitEdit, fetchDocument, fetchScope } from './firestoreRequests';

/** The entry of the lazily loaded Firestore code. Import it with `import()` only. */
export function createFirestoreServer(
  app: FirebaseApp,
  functions: Functions,
  endpoint: AppSettings['firestoreEndpoint'],
): SyncServer {
  const listenerClient = initializeFirestore(app, { ...endpoint });
  const requestClient = initializeLiteFirestore(app, { ...endpoint });
  return {
    fetchScope: (scope) => fetchScope(requestClient, scope),
    fetchDocument: (address) => fetchDocument(requestClient, address),
    listenToScope: (scope, cursor, observer) =>
      listenToScope(listenerClient, scope, cursor, observer),
    async commitEdit(edit) {
      if (!edit.call) return commitEdit(requestClient, edit);
      await callFunction(functions, edit.call.name, { ...edit.call.input, editId: edit.id });
      return 'applied';
    },
    async resetConnection() {
      await disableNetwork(listenerClient);
      await enableNetwork(listenerClient);
    },
    async closeConnection() {
      await Promise.all([terminate(listenerClient), terminateLite(requestClient)]);
    },
  };
}
