import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { SPACING } from '@/constants/theme';
import { useCurrentMinute } from '@/hooks/useCurrentMinute';
import { formatRelativeTime } from '@/lib/format/times';
import { getExcerpt } from '@/lib/text/excerpt';
import { translate } from '@/locales/translate';
import type { Announcement } from '@/types/school';

import { AnnouncementIcon } from './AnnouncementIcon';

interface AnnouncementRowProps {
  announcement: Pick<Announcement, 'title' | 'body' | 'pinned' | 'createdAt'>;
  isUnread: boolean;
  onPress?: () => void;
}

/** The compact form of an announcement that Today shows. */
export function AnnouncementRow({
  announcement,
  isUnread,
  onPress,
}: AnnouncementRowProps): ReactElement {
  const { title, body, pinned, createdAt } = announcement;
  const now = useCurrentMinute();
  const statusText = pinned
    ? translate('announcements.status.pinned')
    : formatRelativeTime(createdAt, now);
  return (
    <ListRow
      title={title}
      titleLineCount={pinned ? 1 : 2}
      leading={<AnnouncementIcon isPinned={pinned} />}
      onPress={onPress}
    >
      <Row gap={SPACING.tiny}>
        <AppText variant="caption" numberOfLines={1} style={styles.excerpt}>
          {getExcerpt(body)}
        </AppText>
        {isUnread ? (
          <AppText
            variant="caption"
            weight="heavy"
            color="primary"
            style={styles.status}
          >{`· ${translate('announcements.status.unread')}`}</AppText>
        ) : (
          <AppText variant="caption" style={styles.status}>{`· ${statusText}`}</AppText>
        )}
      </Row>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  excerpt: { flexShrink: 1 },
  status: { flexShrink: 0, maxWidth: '100%' },
});
