import { useCallback, useState } from 'react';

import { translate } from '@/locales/translate';
import { getFirebaseFunctions } from '@/services/firebase/app';
import { callFunction } from '@/services/firebase/callables';
import type { FailureReason, ServerError } from '@/services/serverError';
import type { CallableInput, CallableName, CallableOutput } from '@/types/callables';

export interface CallableState<Name extends CallableName> {
  /** Resolves to null on failure, after setting the error fields and calling `onError`. */
  call: (
    input: CallableInput<Name>,
    onError?: (message: string, reason: FailureReason) => void,
  ) => Promise<{ output: CallableOutput<Name> } | null>;
  isPending: boolean;
  errorReason: FailureReason | null;
  errorMessage: string | null;
}

/** Calls a Cloud Function. Unlike an edit, a call needs a connection and is not queued. */
export function useCallable<Name extends CallableName>(name: Name): CallableState<Name> {
  const [isPending, setIsPending] = useState(false);
  const [errorReason, setErrorReason] = useState<FailureReason | null>(null);

  const call = useCallback<CallableState<Name>['call']>(
    async (input, onError) => {
      setIsPending(true);
      setErrorReason(null);
      try {
        return { output: await callFunction(getFirebaseFunctions(), name, input) };
      } catch (error) {
        const { reason } = error as ServerError;
        setErrorReason(reason);
        onError?.(translate(`refusals.${reason}`), reason);
        return null;
      } finally {
        setIsPending(false);
      }
    },
    [name],
  );

  return {
    call,
    isPending,
    errorReason,
    errorMessage: errorReason && translate(`refusals.${errorReason}`),
  };
}
