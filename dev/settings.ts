/** The `demo-` prefix keeps the Firebase CLI and SDKs away from hosted services. */
export const DEV_PROJECT_ID = 'demo-stepbell';

export const DEV_FIREBASE_OPTIONS = { projectId: DEV_PROJECT_ID, apiKey: 'demo-api-key' };

export const LOOPBACK_HOST = '127.0.0.1';

export const DEV_PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  hub: 4400,
  smtp: 2525,
  inbox: 2580,
  app: 8081,
} as const;

/** Environment variables that point firebase-admin at the emulators. */
export const EMULATOR_ENVIRONMENT = {
  GCLOUD_PROJECT: DEV_PROJECT_ID,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${DEV_PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${DEV_PORTS.firestore}`,
  METADATA_SERVER_DETECTION: 'none',
};
