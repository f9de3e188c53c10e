import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { useUnreadAnnouncements } from '@/hooks/announcements/useUnreadAnnouncements';
import { useDocuments } from '@/hooks/data/useDocuments';
import { useSchoolDate } from '@/hooks/schedule/useSchoolClock';
import { selectTodayAnnouncements } from '@/lib/announcements/announcementLists';

import { AnnouncementRow } from './AnnouncementRow';

export function TodayAnnouncements(): ReactElement | null {
  const navigation = useNavigation();
  const unreadAnnouncements = useUnreadAnnouncements();
  const announcements = selectTodayAnnouncements(useDocuments('announcements'), useSchoolDate());
  if (announcements.length === 0) return null;
  return (
    <ListCard>
      {announcements.map((announcement) => (
        <AnnouncementRow
          key={announcement.id}
          announcement={announcement}
          isUnread={unreadAnnouncements.includes(announcement)}
          onPress={() =>
            navigation.navigate('AnnouncementDetail', { announcementId: announcement.id })
          }
        />
      ))}
    </ListCard>
  );
}
