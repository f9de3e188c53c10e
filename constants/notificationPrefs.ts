import type { Fields } from '@/types/collections';

/** Apply to a user without a `notificationPrefs` document. */
export const DEFAULT_NOTIFICATION_PREFS: Omit<Fields<'notificationPrefs'>, 'userId'> = {
  classStart: false,
  leadMinutes: 10,
  changes: true,
  announcements: true,
  pushToken: null,
};
