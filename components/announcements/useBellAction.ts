import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';

import type { HeaderAction } from '@/components/ui/ScreenHeader';
import { useUnreadAnnouncements } from '@/hooks/announcements/useUnreadAnnouncements';
import { translate } from '@/locales/translate';

/** The header action that opens Announcements and shows the unread count. */
export function useBellAction(): HeaderAction {
  const navigation = useNavigation();
  const unreadCount = useUnreadAnnouncements().length;
  return {
    icon: Bell,
    label:
      unreadCount > 0
        ? translate('announcements.bellLabel', { count: unreadCount })
        : translate('announcements.title'),
    badgeCount: unreadCount,
    onPress: () => navigation.navigate('Announcements'),
  };
}
