import { useStore } from 'zustand';

import {
  permissionStore,
  requestPermission,
} from '@/services/device/notifications/permissionStore';
import type { NotificationPermissionStatus } from '@/types/notifications';
import type { NotificationPref } from '@/types/school';

import { useNotificationPrefs } from './useNotificationPrefs';

type ToggleName = 'classStart' | 'changes' | 'announcements';

export interface NotificationSettings {
  prefs: NotificationPref;
  permissionStatus: NotificationPermissionStatus | null;
  requestPermission: () => Promise<unknown>;
  setToggle: (name: ToggleName, isEnabled: boolean) => Promise<void>;
  setLeadMinutes: (leadMinutes: NotificationPref['leadMinutes']) => void;
}

export function useNotificationSettings(): NotificationSettings {
  const { prefs, updatePrefs } = useNotificationPrefs();
  const permissionStatus = useStore(permissionStore, ({ status }) => status);

  async function setToggle(name: ToggleName, isEnabled: boolean): Promise<void> {
    const needsPermission = isEnabled && permissionStatus === 'undetermined';
    if (needsPermission && (await requestPermission()) !== 'granted') return;
    await updatePrefs({ [name]: isEnabled });
  }

  return {
    prefs,
    permissionStatus,
    requestPermission,
    setToggle,
    setLeadMinutes: (leadMinutes) => void updatePrefs({ leadMinutes }),
  };
}
