import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { LoadingState } from '@/components/ui/LoadingState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SPACING } from '@/constants/theme';
import { useDocumentsBy } from '@/hooks/data/useDocuments';
import { useMembers } from '@/hooks/data/useMembers';
import { useScopes } from '@/hooks/data/useScopes';
import { groupReaders } from '@/lib/announcements/readers';
import { translate } from '@/locales/translate';
import type { Announcement, Membership } from '@/types/school';

/** Only an administrator may load other members' reads. */
export function ReadersCard({ announcement }: { announcement: Announcement }): ReactElement {
  const loadStatus = useScopes([
    { collection: 'announcementReads', announcementId: announcement.id },
  ]);
  const reads = useDocumentsBy('announcementReads', 'announcementId', announcement.id);
  const { readers, nonReaders } = groupReaders(useMembers(), reads, announcement.authorId);
  const memberCount = readers.length + nonReaders.length;

  if (loadStatus === 'loading') return <LoadingState />;
  if (loadStatus === 'unavailable')
    return <Banner message={translate('announcements.readers.unavailable')} />;
  if (memberCount === 0) return <Banner message={translate('announcements.readers.noMembers')} />;

  const summary = translate('announcements.readers.summary', {
    readCount: readers.length,
    memberCount,
  });
  return (
    <Card gap={14}>
      <Column gap={0}>
        <AppText variant="cardTitle">{summary}</AppText>
        <AppText variant="caption">{translate('announcements.readers.adminsOnly')}</AppText>
      </Column>
      <ProgressBar fraction={readers.length / memberCount} label={summary} />
      {nonReaders.length > 0 && <ReaderGroup members={nonReaders} hasRead={false} />}
      {readers.length > 0 && <ReaderGroup members={readers} hasRead />}
    </Card>
  );
}

function ReaderGroup({
  members,
  hasRead,
}: {
  members: Membership[];
  hasRead: boolean;
}): ReactElement {
  const label = translate(hasRead ? 'announcements.readers.read' : 'announcements.readers.unread');
  return (
    <Column role="group" aria-label={label} gap={SPACING.small}>
      <AppText variant="label">{`${label} · ${members.length}`}</AppText>
      <Row wrap gap={6}>
        {members.map(({ userId, displayName }) => (
          <Badge
            key={userId}
            label={displayName}
            tone={hasRead ? 'success' : 'neutral'}
            icon={hasRead ? Check : undefined}
          />
        ))}
      </Row>
    </Column>
  );
}
