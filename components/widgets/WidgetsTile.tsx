import { useNavigation } from '@react-navigation/native';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import type { ReactElement } from 'react';

import { Tile } from '@/components/ui/Tile';
import { translate } from '@/locales/translate';

export function WidgetsTile(): ReactElement {
  const navigation = useNavigation();
  return (
    <Tile
      icon={LayoutDashboard}
      tone="sky"
      title={translate('widgets.title')}
      subtitle={translate('widgets.tileSubtitle')}
      onPress={() => navigation.navigate('Widgets')}
    />
  );
}
