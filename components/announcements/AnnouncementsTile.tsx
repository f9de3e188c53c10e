import { useNavigation } from '@react-navigation/native';
import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactElement } from 'react';

import { Tile } from '@/components/ui/Tile';
import { useUnreadAnnouncements } from '@/hooks/announcements/useUnreadAnnouncements';
import { useDocuments } from '@/hooks/data/useDocuments';
import { translate } from '@/locales/translate';

export function AnnouncementsTile(): ReactElement {
  const navigation = useNavigation();
  const unreadCount = useUnreadAnnouncements().length;
  const pinnedCount = useDocuments('announcements').filter(({ pinned }) => pinned).length;
  return (
    <Tile
      icon={Megaphone}
      tone="pink"
      title={translate('announcements.title')}
      subtitle={
        pinnedCount > 0
          ? translate('announcements.pinnedCount', { count: pinnedCount })
          : translate('announcements.tileHint')
      }
      badge={
        unreadCount > 0 ? translate('announcements.newCount', { count: unreadCount }) : undefined
      }
      onPress={() => navigation.navigate('Announcements')}
    />
  );
}
