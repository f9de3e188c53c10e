import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithCustomToken } from 'firebase/auth';
import { disableNetwork, getFirestore, setLogLevel } from 'firebase/firestore';
import { setLogLevel as setLiteLogLevel } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';
import {
  deleteApp as deleteAdminApp,
  initializeApp as initializeAdminApp,
} from 'firebase-admin/app';
import { FieldValue, getFirestore as getAdminFirestore } from 'firebase-admin/firestore';

import { encodeFields } from '@/backend/src/database/encoding';
import { DEV_FIREBASE_OPTIONS, EMULATOR_ENVIRONMENT } from '@/dev/settings';
import { setErrorReporter } from '@/services/errorReporting';
import { createFirestoreServer } from '@/services/firebase/firestoreServer';
import { ServerError } from '@/services/serverError';
import { SHARED_STUDENT_SCHOOL, TestClient } from '@/test/support/sync/testClient';

let project;
let appCount = 0;
const openClients = [];

export function getServerFirestore() {
  return getAdminFirestore(project.adminApp);
}

export async function writeServerDocuments(documents) {
  const adminFirestore = getServerFirestore();
  const batch = adminFirestore.batch();
  for (const [collection, { id, ...fields }] of documents) {
    batch.set(adminFirestore.doc(`${collection}/${id}`), {
      ...encodeFields(fields),
      updatedAt: FieldValue.serverTimestamp(),
    });
  }
  await batch.commit();
}

async function closeProject() {
  for (const { client, app } of openClients.splice(0)) {
    await client.engine.stop();
    await deleteApp(app);
  }
  await project.environment.cleanup();
  await deleteAdminApp(project.adminApp);
}

async function createProject() {
  const projectId = `demo-sync-${randomUUID().slice(0, 8)}`;
  const rules = readFileSync('firestore.rules', 'utf8');
  const environment = await initializeTestEnvironment({ projectId, firestore: { rules } });
  project = { projectId, environment, adminApp: initializeAdminApp({ projectId }, projectId) };
  await writeServerDocuments(SHARED_STUDENT_SCHOOL);
}

/** The product's Firestore server, with the same injectable faults as `FakeConnection`. */
function createConnection(app, isOnline) {
  const server = createFirestoreServer(app, getFunctions(app), {
    host: EMULATOR_ENVIRONMENT.FIRESTORE_EMULATOR_HOST,
    ssl: false,
  });
  const connection = {
    ...server,
    isOnline,
    nextCommitFault: null,
    setOnline(isNowOnline) {
      connection.isOnline = isNowOnline;
      return isNowOnline ? server.resetConnection() : disableNetwork(getFirestore(app));
    },
    resetConnection: () => connection.setOnline(connection.isOnline),
    async commitEdit(edit) {
      if (!connection.isOnline) throw new ServerError('unreachable');
      const fault = connection.nextCommitFault;
      connection.nextCommitFault = null;
      if (fault === 'refusal') throw new ServerError('permissionDenied');
      const outcome = await server.commitEdit(edit);
      if (fault === 'lostAcknowledgement') throw new ServerError('unreachable');
      return outcome;
    },
  };
  void connection.setOnline(isOnline);
  return connection;
}

/** Polls until `condition` holds; the test's timeout bounds the wait. */
export async function waitUntil(condition) {
  while (!condition() && openClients.length > 0)
    await new Promise((resolve) => setTimeout(resolve, 20));
}

export async function startSyncedClient(userId = 'teacher1') {
  const app = initializeApp(
    { ...DEV_FIREBASE_OPTIONS, projectId: project.projectId },
    `client${appCount++}`,
  );
  connectAuthEmulator(getAuth(app), `http://${EMULATOR_ENVIRONMENT.FIREBASE_AUTH_EMULATOR_HOST}`, {
    disableWarnings: true,
  });
  await signInWithCustomToken(getAuth(app), JSON.stringify({ uid: userId }));
  const client = new TestClient(userId, (isOnline) => createConnection(app, isOnline));
  openClients.push({ client, app });
  await client.start();
  await waitUntil(() => client.state.isCoreLoaded && client.getDocument('goals', 'goal1'));
  return client;
}

export function waitUntilQueueSettles(client: TestClient) {
  return waitUntil(
    () =>
      client.state.edits.length === client.state.conflicts.flatMap(({ editIds }) => editIds).length,
  );
}

beforeAll(() => {
  setLogLevel('silent');
  setLiteLogLevel('silent');
  setErrorReporter(jest.fn());
  // Node parses responses outside Jest's sandbox, so their arrays fail the SDK's `instanceof Array`.
  jest.spyOn(Response.prototype, 'json').mockImplementation(async function parseBody() {
    return JSON.parse(await this.text());
  });
});

afterAll(() => jest.restoreAllMocks());

beforeEach(createProject);

afterEach(closeProject);
