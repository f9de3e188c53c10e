import { useNavigation, useRoute } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useMember } from '@/hooks/session/useSession';
import { translate } from '@/locales/translate';

export function ExpiredBanner(): ReactElement {
  const navigation = useNavigation();
  const route = useRoute();
  const { role } = useMember();
  const renewAction = {
    label: translate('subscription.renew.action'),
    onPress: () => navigation.navigate('Subscription'),
  };
  return (
    <Banner
      tone="warning"
      icon={Lock}
      message={translate('sync.expired')}
      action={role === 'admin' && route.name !== 'Subscription' ? renewAction : undefined}
    />
  );
}
