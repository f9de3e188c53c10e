import AsyncStorage from '@react-native-async-storage/async-storage';
import { withTimeout } from 'es-toolkit/promise/withTimeout';
import { signOut, type User } from 'firebase/auth';

import { createSerialRunner } from '@/lib/serialRunner';

import { createAttachmentStorage } from '../device/attachments/attachmentStorage';
import { createId } from '../device/randomId';
import { getEnvironment } from '../environment';
import { reportError } from '../errorReporting';
import { getFirebaseApp, getFirebaseAuth, getFirebaseFunctions } from '../firebase/app';
import { RetryTimer } from '../sync/retryTimer';
import { SyncEngine } from '../sync/syncEngine';
import { INITIAL_SYNC_STATE, syncStore } from '../sync/syncStore';
import { removeServerPushToken, unregisterSignedOutUser } from './pushRegistration';
import { sessionStore, type Account } from './sessionStore';
import { readStoredAccount, writeStoredAccount } from './storedAccount';

const SERVER_CLEANUP_TIMEOUT_MS = 5_000;

const runSerially = createSerialRunner();
let connectedEngine: SyncEngine | null = null;
const connectionRetryTimer = new RetryTimer(() => void connectEngine());

/** Serializes session transitions, so two engines never share the store. */
function runTransition(transition: () => Promise<void>): Promise<void> {
  return runSerially(transition).catch(reportError);
}

async function openSession(account: Account): Promise<void> {
  const engine = new SyncEngine({
    userId: account.userId,
    storage: AsyncStorage,
    attachmentStorage: createAttachmentStorage(account.userId),
    store: syncStore,
    createId,
  });
  await engine.start();
  sessionStore.setState({ isStarting: false, account, engine });
}

async function closeSession(): Promise<SyncEngine | null> {
  const { engine } = sessionStore.getState();
  sessionStore.setState({ account: null, engine: null });
  await engine?.stop();
  syncStore.setState(INITIAL_SYNC_STATE);
  return engine;
}

/** Makes the requests of a sign-out that need the user's credentials. */
async function cleanUpServer(): Promise<void> {
  await Promise.all([
    sessionStore.getState().engine?.abortUploads().catch(reportError),
    removeServerPushToken().catch(reportError),
  ]);
}

async function connectEngine(): Promise<void> {
  try {
    const { createFirestoreServer } = await import('../firebase/firestoreServer');
    const { engine, account } = sessionStore.getState();
    const isAuthenticated = getFirebaseAuth().currentUser?.uid === account?.userId;
    if (!engine || engine === connectedEngine || !isAuthenticated) return;
    engine.connectServer(
      createFirestoreServer(
        getFirebaseApp(),
        getFirebaseFunctions(),
        getEnvironment().settings.firestoreEndpoint,
      ),
    );
    connectedEngine = engine;
  } catch (error) {
    // A browser downloads the Firestore code on demand, which fails offline.
    reportError(error);
    sessionStore.getState().engine?.connectionMonitor.reportConnectivity(false);
    connectionRetryTimer.scheduleRetry();
  }
}

export function restoreStoredSession(): Promise<void> {
  return runTransition(async () => {
    const account = await readStoredAccount();
    if (account) await openSession(account);
  });
}

export function applyAuthUser(user: User | null): Promise<void> {
  return runTransition(async () => {
    const account = user && {
      userId: user.uid,
      email: user.email ?? '',
      displayName: user.displayName ?? '',
    };
    if (sessionStore.getState().account?.userId !== account?.userId) {
      // The user did not choose to sign out (a revoked token, for example), so their queue stays.
      await (await closeSession())?.eraseCopy();
      if (account) await openSession(account);
    }
    sessionStore.setState({ isStarting: false, account });
    if (account) void connectEngine();
    void unregisterSignedOutUser();
    await writeStoredAccount(account);
  });
}

/** Signs out and erases the user's copy, queue, drafts and attachments from the device. */
export function endSession(): Promise<void> {
  return runTransition(async () => {
    await writeStoredAccount(null);
    await withTimeout(cleanUpServer, SERVER_CLEANUP_TIMEOUT_MS).catch(reportError);
    const [engine] = await Promise.all([closeSession(), signOut(getFirebaseAuth())]);
    await engine?.eraseAllData();
  });
}

/** Erases the same data as `endSession`, but keeps the user signed in. */
export function resetSession(): Promise<void> {
  return runTransition(async () => {
    const { account } = sessionStore.getState();
    if (!account) return;
    // Without `isStarting`, Sign-in would render while the session is closed.
    sessionStore.setState({ isStarting: true });
    try {
      const engine = await closeSession();
      await engine?.eraseAllData();
    } finally {
      await openSession(account);
      void connectEngine();
    }
  });
}
