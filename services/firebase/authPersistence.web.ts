import { browserLocalPersistence, type Persistence } from 'firebase/auth';

/** Uses localStorage, as AsyncStorage does in a browser, and also propagates sign-out to other tabs. */
export function getAuthPersistence(): Persistence {
  return browserLocalPersistence;
}
