import { useNavigation } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';

import { Tile } from '@/components/ui/Tile';
import { useMember } from '@/hooks/session/useSession';
import { translate } from '@/locales/translate';

export function AccountTile(): ReactElement {
  const navigation = useNavigation();
  const { displayName } = useMember();
  return (
    <Tile
      icon={UserRound}
      title={translate('account.title')}
      subtitle={displayName}
      onPress={() => navigation.navigate('Account')}
    />
  );
}
