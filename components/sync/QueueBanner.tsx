import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { translate } from '@/locales/translate';

interface QueueBannerProps {
  isOffline: boolean;
  queuedCount: number;
}

export function QueueBanner({ isOffline, queuedCount }: QueueBannerProps): ReactElement {
  const navigation = useNavigation();
  if (queuedCount === 0) return <Banner icon={CloudOff} message={translate('sync.offline')} />;
  return (
    <Banner
      icon={isOffline ? CloudOff : CloudUpload}
      message={translate(isOffline ? 'sync.offlineQueued' : 'sync.sending', { count: queuedCount })}
      action={{
        label: translate('sync.view'),
        onPress: () => navigation.navigate('PendingChanges'),
      }}
    />
  );
}
