import { getEnvironment } from '@/services/environment';
import {
  createAccount,
  reloadAccount,
  sendPasswordReset,
  signInWithGoogle,
  signInWithPassword,
} from '@/services/session/authActions';
import { endSession } from '@/services/session/sessionLifecycle';

export interface AuthActions {
  signInWithPassword: typeof signInWithPassword;
  createAccount: typeof createAccount;
  reloadAccount: typeof reloadAccount;
  sendPasswordReset: typeof sendPasswordReset;
  /** Null when the entry point configured no Google client. */
  signInWithGoogle: typeof signInWithGoogle | null;
  /** Also erases the user's data from the device. */
  signOut: typeof endSession;
}

export function useAuthActions(): AuthActions {
  return {
    signInWithPassword,
    createAccount,
    reloadAccount,
    sendPasswordReset,
    signInWithGoogle: getEnvironment().services.requestGoogleIdToken ? signInWithGoogle : null,
    signOut: endSession,
  };
}
