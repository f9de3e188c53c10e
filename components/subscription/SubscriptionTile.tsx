import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import type { ReactElement } from 'react';

import { Tile } from '@/components/ui/Tile';
import { useSubscription } from '@/hooks/members/useSubscription';
import { formatDate } from '@/lib/format/dates';
import { translate } from '@/locales/translate';

export function SubscriptionTile(): ReactElement {
  const navigation = useNavigation();
  const { state, end } = useSubscription();
  return (
    <Tile
      icon={BadgeCheck}
      tone="green"
      title={translate('subscription.title')}
      subtitle={
        state === 'expired'
          ? translate('subscription.states.expired')
          : translate('subscription.activeUntil', { date: formatDate(end.date, 'withYear') })
      }
      badge={state === 'active' ? undefined : translate('subscription.renew.action')}
      onPress={() => navigation.navigate('Subscription')}
    />
  );
}
