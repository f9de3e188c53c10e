import Constants from 'expo-constants';
import { connectAuthEmulator, getAuth } from 'firebase/auth';
import { connectFunctionsEmulator } from 'firebase/functions';
import { Platform } from 'react-native';

import { start } from '@/app/start';
import type { AppEnvironment } from '@/services/environment';

import { ConsentPage } from './google/ConsentPage';
import { requestGoogleIdToken } from './google/consentRequest';
import { createLocalPushReceiver } from './push/localPushReceiver';
import { DEV_FIREBASE_OPTIONS, DEV_PORTS, LOOPBACK_HOST } from './settings';

/** The emulators run on the machine that serves the bundle. */
function getEmulatorHost(): string {
  if (Platform.OS === 'web') return window.location.hostname;
  return new URL(`http://${Constants.expoConfig?.hostUri ?? LOOPBACK_HOST}`).hostname;
}

const host = getEmulatorHost();
const firestoreHost = `${host}:${DEV_PORTS.firestore}`;

const environment: AppEnvironment = {
  settings: {
    firebase: DEV_FIREBASE_OPTIONS,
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
