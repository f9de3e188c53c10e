import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { translate } from '@/locales/translate';

export function RefusedBanner({ refusedCount }: { refusedCount: number }): ReactElement {
  const navigation = useNavigation();
  return (
    <Banner
      tone="error"
      message={translate('sync.notSavedCount', { count: refusedCount })}
      action={{
        label: translate('sync.view'),
        onPress: () => navigation.navigate('PendingChanges'),
      }}
    />
  );
}
