import type { Page } from '@playwright/test';
import { noop } from 'es-toolkit/function';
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

/**
 * Signs in on the Auth emulator, and stores the user as the SDK does when `page` first loads.
 * Playwright's `storageState` would start another renderer process for that.
 */
export async function signInOnFirstLoad(page: Page, { email, password }: Credentials) {
  const { user } = await signInWithEmailAndPassword(auth, email, password);
  const initScript = await page.addInitScript(
    ({ key, value }) => localStorage.setItem(key, value),
    {
      key: AUTH_STORAGE_KEY,
      value: JSON.stringify(user),
    },
  );
  // `dispose` rejects if the page has closed.
  page.once('domcontentloaded', () => initScript.dispose().catch(noop));
}
