import { type FunctionsErrorCode, HttpsError } from 'firebase-functions/https';

import { translate } from '@/locales/translate';
import type { RefusalReason } from '@/types/callables';

/** Every other reason uses `failed-precondition`. */
const ERROR_CODES: Partial<Record<RefusalReason, FunctionsErrorCode>> = {
  unauthenticated: 'unauthenticated',
  permissionDenied: 'permission-denied',
  invalidArgument: 'invalid-argument',
  notFound: 'not-found',
  codeNotFound: 'not-found',
  tooManyAttempts: 'resource-exhausted',
};

/** Clients read `details.reason`, because the client SDK appends an HTTP status to `message`. */
export class RefusalError extends HttpsError {
  constructor(reason: RefusalReason) {
    super(ERROR_CODES[reason] ?? 'failed-precondition', translate(`refusals.${reason}`), {
      reason,
    });
  }
}
