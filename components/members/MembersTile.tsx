import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { Tile } from '@/components/ui/Tile';
import { useSchool } from '@/hooks/session/useSession';
import { translate } from '@/locales/translate';

export function MembersTile(): ReactElement {
  const navigation = useNavigation();
  const { seatCount, seatLimit } = useSchool();
  return (
    <Tile
      icon={Users}
      tone="sky"
      title={translate('members.title')}
      subtitle={translate('members.seats.short', { seatCount, seatLimit })}
      onPress={() => navigation.navigate('Members')}
    />
  );
}
