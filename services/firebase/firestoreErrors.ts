import { withTimeout } from 'es-toolkit/promise/withTimeout';

import { ServerError, type FailureReason } from '../serverError';

/** A request on a connection that drops packets would otherwise block the queue indefinitely. */
const REQUEST_TIMEOUT_MS = 60_000;

const REASONS_BY_CODE: Record<string, FailureReason> = {
  'permission-denied': 'permissionDenied',
  'invalid-argument': 'invalidArgument',
};

export function convertFirestoreError(error: unknown): ServerError {
  const { code = '' } = error as { code?: string };
  return new ServerError(REASONS_BY_CODE[code] ?? 'unreachable', error);
}

/** Runs a Firestore request with a timeout, and rejects with a `ServerError`. */
export async function runRequest<Result>(request: () => Promise<Result>): Promise<Result> {
  try {
    return await withTimeout(request, REQUEST_TIMEOUT_MS);
  } catch (error) {
    throw convertFirestoreError(error);
  }
}
