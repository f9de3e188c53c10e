import type { RefusalReason } from '@/types/callables';

export type FailureReason = RefusalReason | 'unreachable';

/** A failed server request, independent of the SDK that made it. */
export class ServerError extends Error {
  constructor(
    readonly reason: FailureReason,
    cause?: unknown,
  ) {
    super(`Server request failed with reason "${reason}"`, { cause });
    this.name = 'ServerError';
  }
}

/** True when repeating the request later can succeed. */
export function isTransientError(error: unknown): boolean {
  return (
    error instanceof ServerError &&
    (error.reason === 'unreachable' || error.reason === 'unauthenticated')
  );
}

export function isPermissionError(error: unknown): boolean {
  return error instanceof ServerError && error.reason === 'permissionDenied';
}
