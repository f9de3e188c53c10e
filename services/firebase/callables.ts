import { httpsCallable, type Functions, type FunctionsError } from 'firebase/functions';

import type { CallableInput, CallableName, CallableOutput, RefusalReason } from '@/types/callables';

import { ServerError } from '../serverError';

/** Rejects with a `ServerError`. An error without `details.reason` did not come from a handler. */
export async function callFunction<Name extends CallableName>(
  functions: Functions,
  name: Name,
  input: CallableInput<Name>,
): Promise<CallableOutput<Name>> {
  try {
    const { data } = await httpsCallable<CallableInput<Name>, CallableOutput<Name>>(
      functions,
      name,
    )(input);
    return data;
  } catch (error) {
    const details = (error as FunctionsError).details as { reason?: RefusalReason } | undefined;
    throw new ServerError(details?.reason ?? 'unreachable', error);
  }
}
