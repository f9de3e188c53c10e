import { useNavigation } from '@react-navigation/native';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';

import { AnnouncementCard } from '@/components/announcements/AnnouncementCard';
import { AnnouncementsEmptyState } from '@/components/announcements/AnnouncementsEmptyState';
import { SearchField } from '@/components/fields/SearchField';
import { ListScreen } from '@/components/ui/ListScreen';
import { useMarkAsRead } from '@/hooks/announcements/useMarkAsRead';
import { useUnreadAnnouncements } from '@/hooks/announcements/useUnreadAnnouncements';
import { useDocuments } from '@/hooks/data/useDocuments';
import { useMemberName } from '@/hooks/data/useMembers';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import { useSchool } from '@/hooks/session/useSession';
import { sortAnnouncements } from '@/lib/announcements/announcementLists';
import { createSearchMatcher } from '@/lib/text/search';
import { translate } from '@/locales/translate';

export function AnnouncementsScreen(): ReactElement {
  const navigation = useNavigation();
  const school = useSchool();
  const { canWrite } = useWriteAccess('admin');
  const announcements = useDocuments('announcements');
  const unreadAnnouncements = useUnreadAnnouncements();
  const markAsRead = useMarkAsRead();
  const getMemberName = useMemberName();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);

  const matchingAnnouncements = useMemo(() => {
    const matchesQuery = createSearchMatcher(deferredQuery);
    return sortAnnouncements(announcements).filter(({ title, body, authorId }) =>
      matchesQuery(title, body, getMemberName(authorId)),
    );
  }, [announcements, deferredQuery, getMemberName]);

  const unreadCount = unreadAnnouncements.length;
  const markAllAction = {
    icon: CheckCheck,
    label: translate('announcements.markAllRead'),
    onPress: () => markAsRead(unreadAnnouncements),
  };
  const composeAction = {
    label: translate('announcements.new'),
    onPress: () => navigation.navigate('AnnouncementEditor', {}),
  };
  return (
    <ListScreen
      title={translate('announcements.title')}
      subtitle={
        unreadCount > 0
          ? translate('announcements.unreadCount', { count: unreadCount })
          : school.name
      }
      headerActions={unreadCount > 0 ? [markAllAction] : []}
      fab={canWrite ? composeAction : undefined}
      data={matchingAnnouncements}
      renderItem={({ item }) => (
        <AnnouncementCard announcement={item} isUnread={unreadAnnouncements.includes(item)} />
      )}
      emptyState={
        <AnnouncementsEmptyState
          isFiltered={announcements.length > 0}
          onClearSearch={() => setQuery('')}
        />
      }
    >
      {announcements.length > 0 && (
        <SearchField label={translate('announcements.search')} value={query} onChange={setQuery} />
      )}
    </ListScreen>
  );
}
