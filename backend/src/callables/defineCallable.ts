import { type CallableFunction, type CallableOptions, onCall } from 'firebase-functions/https';
import * as v from 'valibot';

import { CALLABLE_SCHEMAS } from '@/lib/callableSchemas';
import type { CallableInput, CallableName, CallableOutput } from '@/types/callables';

import { RefusalError } from '../refusal';

type Handler<Name extends CallableName> = (
  callerId: string,
  input: CallableInput<Name>,
) => Promise<CallableOutput<Name> extends null ? void : CallableOutput<Name>>;

export type Callable = CallableFunction<unknown, Promise<unknown>>;

/** Calls `handler` only for a signed-in caller and an input that matches the schema of `name`. */
export function defineCallable<Name extends CallableName>(
  name: Name,
  handler: Handler<Name>,
  options: CallableOptions = {},
): Callable {
  return onCall(options, async ({ auth, data }) => {
    if (!auth) throw new RefusalError('unauthenticated');
    const input = v.safeParse(CALLABLE_SCHEMAS[name], data);
    if (!input.success) throw new RefusalError('invalidArgument');
    return (await handler(auth.uid, input.output)) ?? null;
  });
}
