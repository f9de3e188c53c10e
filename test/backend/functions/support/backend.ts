import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { createBackend } from '@/backend/src/createBackend';
import { encodeFields } from '@/backend/src/database/encoding';
import { mintSubscriptionCode } from '@/backend/src/subscriptionCodes';
import { EMULATOR_FIRESTORE_SETTINGS } from '@/dev/backend/emulatorSettings';

// Each test file has its own project. The Functions emulator's triggers do not fire there, and the
// emulator locks a whole collection for a query, which would abort another file's transactions.
const PROJECT_ID = `demo-functions-${randomUUID().slice(0, 8)}`;

const app = initializeApp({ projectId: PROJECT_ID });
afterAll(() => deleteApp(app));

export const firestore = getFirestore();
firestore.settings(EMULATOR_FIRESTORE_SETTINGS);

const defaultBackend = createBackend({});

/** Returns a signed-in user whose `call` runs a callable in-process. */
export function signIn(userId = randomUUID()) {
  return {
    userId,
    call: (name, data, backend = defaultBackend) =>
      backend[name].run({ data, auth: { uid: userId } }),
  };
}

export async function writeDocument(collectionName, { id, ...fields }) {
  await firestore.collection(collectionName).doc(id).set(encodeFields(fields));
  return id;
}

export function readSnapshot(collectionName, id) {
  return firestore.collection(collectionName).doc(id).get();
}

export async function readDocument(collectionName, id) {
  return (await readSnapshot(collectionName, id)).data();
}

export function mintCode(overrides = {}) {
  const terms = { schoolName: 'Cedar Hill', seatLimit: 20, endsAt: Date.UTC(2100, 0, 1) };
  return mintSubscriptionCode(firestore, { ...terms, ...overrides });
}

export function redeemCode(user, code, backend = defaultBackend) {
  const input = { code, displayName: 'Noor Haddad', timeZone: 'Asia/Seoul' };
  return user.call('redeemCode', input, backend);
}

/** Resolves to `accepted`, or to the refusal's reason. */
export function getOutcome(call) {
  return call.then(
    () => 'accepted',
    (error) => error.details?.reason ?? Promise.reject(error),
  );
}

export function createPushRecorder() {
  const pushes = [];
  const pushSender = {
    async send(userIds, payload) {
      pushes.push(...userIds.map((userId) => ({ userId, ...payload })));
    },
  };
  return { pushes, pushSender };
}

export function getSortedUserIds(users) {
  return users.map(({ userId }) => userId).sort();
}
