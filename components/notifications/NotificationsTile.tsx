import { useNavigation } from '@react-navigation/native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';

import { Tile } from '@/components/ui/Tile';
import { translate } from '@/locales/translate';

export function NotificationsTile(): ReactElement {
  const navigation = useNavigation();
  return (
    <Tile
      icon={BellRing}
      tone="yellow"
      title={translate('notifications.title')}
      subtitle={translate('notifications.tileSubtitle')}
      onPress={() => navigation.navigate('NotificationSettings')}
    />
  );
}
