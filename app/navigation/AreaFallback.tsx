import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/ui/NotFoundScreen';
import { translate } from '@/locales/translate';

interface AreaFallbackProps {
  hasFailed: boolean;
  onRetry: () => void;
}

export function AreaFallback({ hasFailed, onRetry }: AreaFallbackProps): ReactElement {
  return (
    <NotFoundScreen
      screenTitle={translate('common.appName')}
      isLoading={!hasFailed}
      icon={CloudOff}
      title={translate('navigation.loadFailedTitle')}
      message={translate('navigation.loadFailedMessage')}
      action={{ label: translate('common.retry'), onPress: onRetry }}
    />
  );
}
