import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit/array/compact';
import { memo, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { useMemberName } from '@/hooks/data/useMembers';
import { useMember } from '@/hooks/session/useSession';
import { createStyles } from '@/hooks/ui/createStyles';
import { useCurrentMinute } from '@/hooks/useCurrentMinute';
import { formatRelativeTime } from '@/lib/format/times';
import { getExcerpt } from '@/lib/text/excerpt';
import { translate } from '@/locales/translate';
import type { Announcement } from '@/types/school';

import { AnnouncementIcon } from './AnnouncementIcon';
import { DeliveryBadge } from './DeliveryBadge';

interface AnnouncementCardProps {
  announcement: Announcement;
  isUnread: boolean;
}

export const AnnouncementCard = memo(function AnnouncementCard({
  announcement,
  isUnread,
}: AnnouncementCardProps): ReactElement {
  const { id, title, body, pinned, authorId, createdAt, editedAt } = announcement;
  const styles = useStyles();
  const navigation = useNavigation();
  const { userId } = useMember();
  const getMemberName = useMemberName();
  const now = useCurrentMinute();
  const details = compact([
    pinned && translate('announcements.status.pinned'),
    getMemberName(authorId),
    formatRelativeTime(createdAt, now),
    editedAt !== null && translate('announcements.status.edited'),
  ]);
  return (
    <Card
      gap={10}
      style={isUnread && styles.unread}
      onPress={() => navigation.navigate('AnnouncementDetail', { announcementId: id })}
    >
      <Row align="flex-start">
        <AnnouncementIcon isPinned={pinned} />
        <Column flex gap={2}>
          <Row align="flex-start">
            <AppText flex variant="cardTitle">
              {title}
            </AppText>
            {isUnread && <Badge variant="solid" label={translate('announcements.status.unread')} />}
          </Row>
          <AppText variant="caption">{details.join(' · ')}</AppText>
        </Column>
      </Row>
      <AppText numberOfLines={2}>{getExcerpt(body)}</AppText>
      {authorId === userId && <DeliveryBadge announcement={announcement} />}
    </Card>
  );
});

const useStyles = createStyles(({ colors }) => ({
  unread: { borderColor: colors.primaryOutline },
}));
