import { type App, deleteApp, initializeApp } from 'firebase-admin/app';

import { DEV_PROJECT_ID, EMULATOR_ENVIRONMENT } from '@/dev/settings';

let adminApp: App | null = null;

/** Returns a firebase-admin app that is connected to the emulators. */
export function getAdminApp(): App {
  if (!adminApp) {
    // firebase-admin reads emulator addresses only from the environment.
    for (const [name, value] of Object.entries(EMULATOR_ENVIRONMENT)) process.env[name] ??= value;
    adminApp = initializeApp({ projectId: DEV_PROJECT_ID }, 'seed');
  }
  return adminApp;
}

export async function closeAdminApp(): Promise<void> {
  if (adminApp) await deleteApp(adminApp);
  adminApp = null;
}
