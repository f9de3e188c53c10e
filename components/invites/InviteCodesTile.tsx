import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';

import { Tile } from '@/components/ui/Tile';
import { useInvites } from '@/hooks/members/useInvites';
import { translate } from '@/locales/translate';

export function InviteCodesTile(): ReactElement {
  const navigation = useNavigation();
  const { activeCount } = useInvites();
  return (
    <Tile
      icon={KeyRound}
      tone="purple"
      title={translate('invites.title')}
      subtitle={
        activeCount > 0
          ? translate('invites.openCount', { count: activeCount })
          : translate('invites.tileHint')
      }
      onPress={() => navigation.navigate('InviteCodes')}
    />
  );
}
