import { createStore } from 'zustand/vanilla';

import { reportError } from '@/services/errorReporting';
import type { NotificationPermissionStatus } from '@/types/notifications';

import { promptForPermission, readPermission, subscribeToPermissionChanges } from './permission';

/** `status` is null until the first read completes. */
export const permissionStore = createStore<{ status: NotificationPermissionStatus | null }>(() => ({
  status: null,
}));

function refreshPermission(): Promise<void> {
  return readPermission().then((status) => permissionStore.setState({ status }), reportError);
}

export function trackPermission(): void {
  void refreshPermission();
  subscribeToPermissionChanges(refreshPermission);
}

/** Shows the system prompt, and resolves to the resulting status. */
export async function requestPermission(): Promise<NotificationPermissionStatus | null> {
  await promptForPermission().catch(reportError);
  await refreshPermission();
  return permissionStore.getState().status;
}
