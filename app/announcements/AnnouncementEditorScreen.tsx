import type { ReactElement } from 'react';

import { AnnouncementForm } from '@/components/announcements/AnnouncementForm';
import { MissingAnnouncementScreen } from '@/components/announcements/MissingAnnouncementScreen';
import { useRetainedDocument } from '@/hooks/data/useRetainedDocument';
import { useRouteParams } from '@/hooks/navigation/useRouteParams';

export function AnnouncementEditorScreen(): ReactElement {
  const { announcementId } = useRouteParams<'AnnouncementEditor'>();
  const announcement = useRetainedDocument('announcements', announcementId);
  if (announcementId && !announcement) return <MissingAnnouncementScreen />;
  return <AnnouncementForm key={announcementId} announcement={announcement ?? null} />;
}
