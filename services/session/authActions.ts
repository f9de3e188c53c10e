import { FirebaseError } from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  GoogleAuthProvider,
  reload,
  sendPasswordResetEmail,
  signInWithCredential,
  signInWithEmailAndPassword,
  updateProfile,
} from 'firebase/auth';

import { getEnvironment } from '../environment';
import { reportError } from '../errorReporting';
import { getFirebaseAuth } from '../firebase/app';
import { applyAuthUser } from './sessionLifecycle';

export async function signInWithPassword(email: string, password: string): Promise<void> {
  await signInWithEmailAndPassword(getFirebaseAuth(), email, password);
}

export async function createAccount(
  displayName: string,
  email: string,
  password: string,
): Promise<void> {
  const auth = getFirebaseAuth();
  const { user } = await createUserWithEmailAndPassword(auth, email, password);
  // The account exists even if this fails, and Join School asks for the name again.
  await updateProfile(user, { displayName }).catch(reportError);
  await applyAuthUser(auth.currentUser);
}

/** Fetches the profile again after the server changed it. A failure is reported, not thrown. */
export async function reloadAccount(): Promise<void> {
  const auth = getFirebaseAuth();
  if (!auth.currentUser) return;
  await reload(auth.currentUser).catch(reportError);
  await applyAuthUser(auth.currentUser);
}

/** Also resolves for an unknown `email`, so the result does not reveal which accounts exist. */
export async function sendPasswordReset(email: string): Promise<void> {
  try {
    await sendPasswordResetEmail(getFirebaseAuth(), email);
  } catch (error) {
    const isUnknownEmail = error instanceof FirebaseError && error.code === 'auth/user-not-found';
    if (!isUnknownEmail) throw error;
  }
}

/** Resolves without signing in when the user cancels the consent page. */
export async function signInWithGoogle(): Promise<void> {
  const idToken = await getEnvironment().services.requestGoogleIdToken?.();
  if (idToken)
    await signInWithCredential(getFirebaseAuth(), GoogleAuthProvider.credential(idToken));
}
