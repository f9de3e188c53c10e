import { once } from 'es-toolkit/function/once';
import { initializeApp, type FirebaseApp } from 'firebase/app';
import { initializeAuth, type Auth } from 'firebase/auth';
import { getFunctions, type Functions } from 'firebase/functions';

import { getEnvironment } from '../environment';
import { getAuthPersistence } from './authPersistence';

export const getFirebaseApp = once((): FirebaseApp =>
  initializeApp(getEnvironment().settings.firebase),
);

export const getFirebaseAuth = once((): Auth => {
  const auth = initializeAuth(getFirebaseApp(), { persistence: getAuthPersistence() });
  getEnvironment().services.configureAuth?.(auth);
  return auth;
});

export const getFirebaseFunctions = once((): Functions => {
  const functions = getFunctions(getFirebaseApp());
  getEnvironment().services.configureFunctions?.(functions);
  return functions;
});
