import { onAuthStateChanged } from 'firebase/auth';

import { subscribeToConnectivity } from '../device/connectivity';
import { subscribeToExternalStorageChanges } from '../device/storageChanges';
import { getFirebaseAuth } from '../firebase/app';
import { applyAuthUser, restoreStoredSession } from './sessionLifecycle';
import { sessionStore } from './sessionStore';

const QUEUE_KEY_PATTERN = /:(edit|refused):/;

/** Opens the last user's stored copy, then follows Firebase Auth. Call once, after `setEnvironment`. */
export function startSession(): void {
  void restoreStoredSession();
  onAuthStateChanged(getFirebaseAuth(), (user) => void applyAuthUser(user));
  subscribeToConnectivity((isConnected) =>
    sessionStore.getState().engine?.connectionMonitor.reportConnectivity(isConnected),
  );
  subscribeToExternalStorageChanges((key) => {
    if (QUEUE_KEY_PATTERN.test(key)) void sessionStore.getState().engine?.reloadQueue();
  });
}
