import { type App, deleteApp, getApps, initializeApp } from 'firebase-admin/app';
import { type Auth, getAuth } from 'firebase-admin/auth';
import { type Firestore, getFirestore } from 'firebase-admin/firestore';

import { DEV_PROJECT_ID, EMULATOR_ENVIRONMENT } from '@/dev/settings';

let firestoreProjectId: string = DEV_PROJECT_ID;

function getAdminApp(projectId: string): App {
  // firebase-admin reads emulator addresses only from the environment.
  for (const [name, value] of Object.entries(EMULATOR_ENVIRONMENT)) process.env[name] ??= value;
  const existingApp = getApps().find(({ name }) => name === projectId);
  return existingApp ?? initializeApp({ projectId }, projectId);
}

/** The Auth emulator signs every client in to the dev project. */
export function getAdminAuth(): Auth {
  return getAuth(getAdminApp(DEV_PROJECT_ID));
}

/** Returns the emulator's Firestore of the selected project. It bypasses the rules. */
export function getAdminFirestore(): Firestore {
  return getFirestore(getAdminApp(firestoreProjectId));
}

export function selectFirestoreProject(projectId: string): void {
  firestoreProjectId = projectId;
}

export async function closeAdminApps(): Promise<void> {
  await Promise.all(getApps().map(deleteApp));
}
