import type { ReactElement } from 'react';

import { AnnouncementDetail } from '@/components/announcements/AnnouncementDetail';
import { MissingAnnouncementScreen } from '@/components/announcements/MissingAnnouncementScreen';
import { useDocument } from '@/hooks/data/useDocuments';
import { useRouteParams } from '@/hooks/navigation/useRouteParams';

export function AnnouncementDetailScreen(): ReactElement {
  const { announcementId } = useRouteParams<'AnnouncementDetail'>();
  const announcement = useDocument('announcements', announcementId);
  return announcement ? (
    <AnnouncementDetail announcement={announcement} />
  ) : (
    <MissingAnnouncementScreen />
  );
}
