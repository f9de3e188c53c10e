import type { NotificationPermissionStatus } from '@/types/notifications';

export async function readPermission(): Promise<NotificationPermissionStatus> {
  // Safari on iOS lacks the API, and its constructor throws in Chrome on Android.
  if (!('Notification' in window) || navigator.userAgent.includes('Android')) return 'unsupported';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

export async function promptForPermission(): Promise<void> {
  await Notification.requestPermission();
}

/** Calls `listener` when the user may have changed the permission in the browser's settings. */
export function subscribeToPermissionChanges(listener: () => void): void {
  window.addEventListener('focus', listener);
}
