import { withFunctionTriggersDisabled } from '@firebase/rules-unit-testing';

import { DEV_PORTS, LOOPBACK_HOST } from '../settings';

const RESET_URL = `http://${LOOPBACK_HOST}:${DEV_PORTS.firestore}/reset`;

/** Erases the emulator's documents, and its record of deleted ones. The rules stay loaded. */
export function resetFirestore(): Promise<void> {
  const hub = { host: LOOPBACK_HOST, port: DEV_PORTS.hub };
  // A reset also drops the triggers. Enabling them afterwards registers them again.
  return withFunctionTriggersDisabled(hub, async () => {
    const response = await fetch(RESET_URL, { method: 'POST' });
    if (!response.ok) throw new Error(`POST ${RESET_URL} failed with status ${response.status}`);
  });
}
