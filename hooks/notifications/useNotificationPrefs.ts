import { useCallback, useMemo } from 'react';

import { DEFAULT_NOTIFICATION_PREFS } from '@/constants/notificationPrefs';
import { useDocument } from '@/hooks/data/useDocuments';
import { useEdits } from '@/hooks/data/useEdits';
import { useMember } from '@/hooks/session/useSession';
import { buildUpdate } from '@/lib/documents/changes';
import { translate } from '@/locales/translate';
import type { Fields } from '@/types/collections';
import type { NotificationPref } from '@/types/school';

export type NotificationPrefFields = Omit<Fields<'notificationPrefs'>, 'userId' | 'pushToken'>;

interface NotificationPrefsState {
  prefs: NotificationPref;
  /** Resolves to true when the edit is stored in the queue. */
  updatePrefs: (fields: Partial<NotificationPrefFields>) => Promise<boolean>;
}

function buildDefaultPrefs(userId: string): NotificationPref {
  const metadata = { id: userId, updatedAt: 0, deleted: false, version: 0, editIds: [] };
  return { ...metadata, ...DEFAULT_NOTIFICATION_PREFS, userId };
}

/** The user's notification preferences, or the defaults while none are stored. */
export function useNotificationPrefs(): NotificationPrefsState {
  const { userId } = useMember();
  const { saveEdit } = useEdits();
  const storedPrefs = useDocument('notificationPrefs', userId);
  const prefs = useMemo(() => storedPrefs ?? buildDefaultPrefs(userId), [storedPrefs, userId]);

  // An update of the defaults creates a missing document. Unlike `buildCreate`, it overwrites only
  // `fields` of a document that exists on the server but has not synced to this device yet.
  const updatePrefs = useCallback<NotificationPrefsState['updatePrefs']>(
    (fields) =>
      saveEdit({
        summary: translate('account.notificationPrefsSummary'),
        change: buildUpdate('notificationPrefs', prefs, fields),
      }),
    [prefs, saveEdit],
  );

  return { prefs, updatePrefs };
}
