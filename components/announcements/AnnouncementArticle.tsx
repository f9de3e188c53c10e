import Pencil from 'lucide-react-native/icons/pencil';
import Pin from 'lucide-react-native/icons/pin';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Column, Row } from '@/components/ui/Layout';
import { SPACING } from '@/constants/theme';
import { useMemberName } from '@/hooks/data/useMembers';
import { useSchoolDate } from '@/hooks/schedule/useSchoolClock';
import { useSchool } from '@/hooks/session/useSession';
import { useCurrentMinute } from '@/hooks/useCurrentMinute';
import { formatRelativeDate } from '@/lib/format/dates';
import { formatRelativeTime, formatTime } from '@/lib/format/times';
import { getZonedDateTime } from '@/lib/time/zones';
import { translate } from '@/locales/translate';
import type { Announcement } from '@/types/school';

import { LinkedText } from './LinkedText';

interface AnnouncementArticleProps {
  announcement: Pick<
    Announcement,
    'title' | 'body' | 'pinned' | 'authorId' | 'createdAt' | 'editedAt'
  >;
}

export function AnnouncementArticle({ announcement }: AnnouncementArticleProps): ReactElement {
  const { title, body, pinned, authorId, createdAt, editedAt } = announcement;
  const { timeZone } = useSchool();
  const today = useSchoolDate();
  const now = useCurrentMinute();
  const getMemberName = useMemberName();
  const authorName = getMemberName(authorId);
  const { date, time } = getZonedDateTime(createdAt, timeZone);
  return (
    <Card role="article" gap={14} style={styles.card}>
      {(pinned || editedAt !== null) && (
        <Row wrap gap={SPACING.small}>
          {pinned && (
            <Badge icon={Pin} tone="orange" label={translate('announcements.status.pinned')} />
          )}
          {editedAt !== null && (
            <Badge
              icon={Pencil}
              label={translate('announcements.editedAt', {
                elapsedTime: formatRelativeTime(editedAt, now),
              })}
            />
          )}
        </Row>
      )}
      <AppText selectable role="heading" aria-level={2} variant="title">
        {title}
      </AppText>
      <Row gap={10}>
        <Avatar name={authorName} size={38} />
        <Column flex gap={0}>
          <AppText variant="strong">{authorName}</AppText>
          <AppText variant="caption">
            {translate('announcements.postedAt', {
              date: formatRelativeDate(date, today, 'withYear'),
              time: formatTime(time),
            })}
          </AppText>
        </Column>
      </Row>
      <Divider />
      <LinkedText text={body} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: SPACING.gutter } });
