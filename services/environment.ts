import type { FirebaseOptions } from 'firebase/app';
import type { Auth } from 'firebase/auth';
import type { Functions } from 'firebase/functions';

import type { PushReceiver } from './pushChannel';

export interface AppSettings {
  firebase: FirebaseOptions;
  /** Overrides the default Firestore endpoint. */
  firestoreEndpoint?: { host: string; ssl: boolean };
}

export interface AppServices {
  /** Shows Google's consent page. Resolves to an ID token, or to null if the user cancels. */
  requestGoogleIdToken?: () => Promise<string | null>;
  pushChannel?: PushReceiver;
  /** Called once with each SDK instance, before its first request. */
  configureAuth?: (auth: Auth) => void;
  configureFunctions?: (functions: Functions) => void;
}

/** What an entry point passes to `start`. */
export interface AppEnvironment {
  settings: AppSettings;
  services: AppServices;
}

let currentEnvironment: AppEnvironment | null = null;

export function setEnvironment(environment: AppEnvironment): void {
  currentEnvironment = environment;
}

export function getEnvironment(): AppEnvironment {
  if (!currentEnvironment) throw new Error('getEnvironment was called before setEnvironment');
  return currentEnvironment;
}
