import { getErrorCode } from '@/lib/errorCode';
import type { TranslationKey } from '@/locales/translate';

const MESSAGE_KEYS_BY_CODE: Record<string, TranslationKey> = {
  // These three share a message, so that it does not reveal which addresses have accounts.
  'auth/invalid-credential': 'auth.errors.wrongCredentials',
  'auth/user-not-found': 'auth.errors.wrongCredentials',
  'auth/wrong-password': 'auth.errors.wrongCredentials',
  'auth/email-already-in-use': 'auth.errors.emailInUse',
  'auth/account-exists-with-different-credential': 'auth.errors.emailInUse',
  'auth/invalid-email': 'auth.errors.invalidEmail',
  'auth/weak-password': 'auth.errors.weakPassword',
  'auth/password-does-not-meet-requirements': 'auth.errors.weakPassword',
  'auth/user-disabled': 'auth.errors.disabled',
  'auth/too-many-requests': 'auth.errors.tooManyAttempts',
  'auth/network-request-failed': 'refusals.unreachable',
  ERR_WEB_BROWSER_BLOCKED: 'auth.errors.popupBlocked',
};

/** Returns undefined for an error that the user cannot act on. */
export function getAuthErrorKey(error: unknown): TranslationKey | undefined {
  return MESSAGE_KEYS_BY_CODE[getErrorCode(error)];
}
