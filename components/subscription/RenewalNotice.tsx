import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useSubscription } from '@/hooks/members/useSubscription';
import { translate } from '@/locales/translate';

export function RenewalNotice(): ReactElement | null {
  const navigation = useNavigation();
  const { state, remainingDayCount } = useSubscription();
  if (state !== 'endingSoon') return null;
  return (
    <Banner
      tone="warning"
      icon={CalendarClock}
      message={translate('subscription.notice', { count: remainingDayCount })}
      action={{
        label: translate('subscription.renew.action'),
        onPress: () => navigation.navigate('Subscription'),
      }}
    />
  );
}
