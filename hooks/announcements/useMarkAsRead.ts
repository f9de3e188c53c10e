import { useCallback } from 'react';

import { useEdits } from '@/hooks/data/useEdits';
import { useMember } from '@/hooks/session/useSession';
import { buildCreate } from '@/lib/documents/changes';
import { getAnnouncementReadId } from '@/lib/documents/ids';
import { translate } from '@/locales/translate';
import type { Announcement } from '@/types/school';

/** Every member may record a read, also after the subscription has expired. */
export function useMarkAsRead(): (announcements: readonly Announcement[]) => Promise<boolean> {
  const { userId } = useMember();
  const { saveEdits } = useEdits();
  return useCallback(
    (announcements) =>
      saveEdits(
        announcements.map(({ id, title }) => ({
          summary: translate('announcements.readSummary', { title }),
          change: buildCreate('announcementReads', getAnnouncementReadId(id, userId), {
            announcementId: id,
            userId,
          }),
        })),
      ),
    [saveEdits, userId],
  );
}
