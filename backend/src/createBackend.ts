import type { CallableName } from '@/types/callables';

import { createCallables } from './callables/createCallables';
import type { Callable } from './callables/defineCallable';
import type { BackendOptions } from './settings';
import { createTriggers, type Triggers } from './triggers/createTriggers';

export type Backend = Record<CallableName, Callable> & Triggers;

/** Returns the Cloud Functions by deployed name. They use the default firebase-admin app. */
export function createBackend(options: BackendOptions): Backend {
  return { ...createCallables(options), ...createTriggers(options) };
}
