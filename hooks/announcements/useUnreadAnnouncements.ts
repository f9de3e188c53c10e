import { useMemo } from 'react';

import { useDocuments, useDocumentsBy } from '@/hooks/data/useDocuments';
import { useIsSchoolLoaded } from '@/hooks/data/useScopes';
import { useMember } from '@/hooks/session/useSession';
import { selectUnreadAnnouncements } from '@/lib/announcements/announcementLists';
import type { Announcement } from '@/types/school';

/** Empty until the school is loaded, because the reads can arrive after the announcements. */
export function useUnreadAnnouncements(): readonly Announcement[] {
  const { userId } = useMember();
  const isSchoolLoaded = useIsSchoolLoaded();
  const announcements = useDocuments('announcements');
  const userReads = useDocumentsBy('announcementReads', 'userId', userId);
  return useMemo(
    () => (isSchoolLoaded ? selectUnreadAnnouncements(announcements, userReads, userId) : []),
    [isSchoolLoaded, announcements, userReads, userId],
  );
}
