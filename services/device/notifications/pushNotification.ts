import { createNameRedactor } from '@/lib/text/nameRedaction';
import { syncStore } from '@/services/sync/syncStore';
import type { PushPayload } from '@/types/push';

import { reportError } from '../../errorReporting';
import { presentNotification } from './notifications';
import { permissionStore } from './permissionStore';

/** Shows `payload` as a system notification. Resolves to false if the app must show it itself. */
export async function showPushNotification({ title, body, target }: PushPayload): Promise<boolean> {
  const { tables, isCoreLoaded } = syncStore.getState();
  // An announcement's title is typed text, which cannot be redacted until the roster is loaded.
  if (!isCoreLoaded || permissionStore.getState().status !== 'granted') return false;
  const redactNames = createNameRedactor(tables.students.documents);
  try {
    await presentNotification({ title, body: redactNames(body), target });
    return true;
  } catch (error) {
    reportError(error);
    return false;
  }
}
