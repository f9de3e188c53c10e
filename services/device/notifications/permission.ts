import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import { AppState } from 'react-native';

import type { NotificationPermissionStatus } from '@/types/notifications';

let hasPrompted = false;

export async function readPermission(): Promise<NotificationPermissionStatus> {
  const { status, canAskAgain } = await getPermissionsAsync();
  if (status === 'granted') return 'granted';
  // Android 13 reports `denied` with `canAskAgain` both before the first prompt and after one denial.
  return canAskAgain && !hasPrompted ? 'undetermined' : 'denied';
}

export async function promptForPermission(): Promise<void> {
  await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  hasPrompted = true;
}

/** Calls `listener` when the user may have changed the permission in the system settings. */
export function subscribeToPermissionChanges(listener: () => void): void {
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') listener();
  });
}
