import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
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
      <AppText variant="caption" numberOfLines={1}>
        <AppText
          variant="caption"
          weight={isUnread ? 'heavy' : 'semibold'}
          color={isUnread ? 'primary' : 'caption'}
        >
          {isUnread ? translate('announcements.status.unread') : statusText}
        </AppText>
        {` · ${getExcerpt(body)}`}
      </AppText>
    </ListRow>
  );
}
