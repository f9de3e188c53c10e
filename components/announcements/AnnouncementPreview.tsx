import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';

import { EmptyState } from '@/components/ui/EmptyState';
import { ListCard } from '@/components/ui/ListCard';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useMember } from '@/hooks/session/useSession';
import { useFormValues } from '@/hooks/ui/useFormValues';
import { useCurrentMinute } from '@/hooks/useCurrentMinute';
import { type AnnouncementFormValues, getEditedFields } from '@/lib/announcements/announcementForm';
import { translate } from '@/locales/translate';
import type { Announcement } from '@/types/school';

import { AnnouncementArticle } from './AnnouncementArticle';
import { AnnouncementRow } from './AnnouncementRow';

interface AnnouncementPreviewProps {
  control: Control<AnnouncementFormValues>;
  /** Null for a new announcement. */
  base: Announcement | null;
}

export function AnnouncementPreview({ control, base }: AnnouncementPreviewProps): ReactElement {
  const values = useFormValues(control);
  const { userId } = useMember();
  const now = useCurrentMinute();
  const title = values.title.trim();
  const body = values.body.trim();
  if (title === '' && body === '') {
    return (
      <EmptyState
        icon={Eye}
        title={translate('announcements.preview.emptyTitle')}
        message={translate('announcements.preview.emptyMessage')}
      />
    );
  }

  const content = { ...values, title: title || translate('announcements.preview.untitled'), body };
  const announcement = base
    ? { ...base, ...getEditedFields(base, content, now) }
    : { ...content, authorId: userId, createdAt: now, editedAt: null };
  return (
    <>
      <SectionLabel label={translate('announcements.preview.todaySection')} />
      <ListCard>
        <AnnouncementRow announcement={announcement} isUnread={base === null} />
      </ListCard>
      <SectionLabel label={translate('announcements.preview.detailSection')} />
      <AnnouncementArticle announcement={announcement} />
    </>
  );
}
