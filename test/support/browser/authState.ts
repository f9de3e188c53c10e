import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, signInWithEmailAndPassword } from 'firebase/auth';

import { DEV_FIREBASE_OPTIONS, DEV_PORTS, LOOPBACK_HOST } from '@/dev/settings';

const AUTH_STORAGE_KEY = `firebase:authUser:${DEV_FIREBASE_OPTIONS.apiKey}:[DEFAULT]`;

export interface Credentials {
  email: string;
  password: string;
}

const auth = initializeAuth(initializeApp(DEV_FIREBASE_OPTIONS, 'browser-auth-state'));
connectAuthEmulator(auth, `http://${LOOPBACK_HOST}:${DEV_PORTS.auth}`, { disableWarnings: true });

/** Signs in on the Auth emulator. Returns the localStorage entry in which the SDK persists the user. */
export async function createAuthStorageEntry({ email, password }: Credentials) {
  const { user } = await signInWithEmailAndPassword(auth, email, password);
  return { name: AUTH_STORAGE_KEY, value: JSON.stringify(user) };
}
