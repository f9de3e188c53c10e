import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { translate } from '@/locales/translate';

interface AreaFallbackProps {
  hasFailed: boolean;
  onRetry: () => void;
}

export function AreaFallback({ hasFailed, onRetry }: AreaFallbackProps): ReactElement {
  return (
    <Screen title={translate('common.appName')}>
      {hasFailed ? (
        <EmptyState
          icon={CloudOff}
          title={translate('navigation.loadFailedTitle')}
          message={translate('navigation.loadFailedMessage')}
          action={{ label: translate('common.retry'), onPress: onRetry }}
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
