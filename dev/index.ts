import { connectAuthEmulator, getAuth } from 'firebase/auth';
import { connectFunctionsEmulator } from 'firebase/functions';
import { NativeModules, Platform } from 'react-native';

import { start } from '@/app/start';
import type { AppEnvironment } from '@/services/environment';

import { ConsentPage } from './google/ConsentPage';
import { requestGoogleIdToken } from './google/consentRequest';
import { createLocalPushReceiver } from './push/localPushReceiver';
import { DEV_FIREBASE_OPTIONS, DEV_PORTS, DEV_PROJECT_ID } from './settings';

declare global {
  /** Set by a browser test to select its Firestore project. */
  var testProjectId: string | undefined;
}

/** The emulators run on the machine that serves the bundle. */
function getEmulatorHost(): string {
  if (Platform.OS === 'web') return window.location.hostname;
  // Expo's `hostUri` exists only in Expo Go and expo-dev-client, not in a plain debug build.
  return new URL(NativeModules.SourceCode.getConstants().scriptURL).hostname;
}

const host = getEmulatorHost();
const firestoreHost = `${host}:${DEV_PORTS.firestore}`;

const environment: AppEnvironment = {
  settings: {
    firebase: { ...DEV_FIREBASE_OPTIONS, projectId: globalThis.testProjectId ?? DEV_PROJECT_ID },
    firestoreEndpoint: { host: firestoreHost, ssl: false },
  },
  services: {
    requestGoogleIdToken,
    pushChannel: createLocalPushReceiver({
      firestoreHost,
      getUserId: () => getAuth().currentUser?.uid,
    }),
    configureAuth: (auth) =>
      connectAuthEmulator(auth, `http://${host}:${DEV_PORTS.auth}`, { disableWarnings: true }),
    configureFunctions: (functions) =>
      connectFunctionsEmulator(functions, host, DEV_PORTS.functions),
  },
};

start(environment, ConsentPage);
