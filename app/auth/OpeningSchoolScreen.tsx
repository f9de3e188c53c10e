import type { ReactElement } from 'react';

import { BrandScreen } from '@/components/auth/BrandScreen';
import { RequestError } from '@/components/auth/RequestError';
import { SignOutLink } from '@/components/auth/SignOutLink';
import { LoadingState } from '@/components/ui/LoadingState';
import { useIsOffline } from '@/hooks/data/useSyncStatus';
import { useReconnect } from '@/hooks/session/useReconnect';
import { translate } from '@/locales/translate';

/** Shown while a device with no stored copy loads the user's membership. */
export function OpeningSchoolScreen(): ReactElement {
  const isOffline = useIsOffline();
  const reconnect = useReconnect();
  return (
    <BrandScreen
      hasLargeHeading
      title={translate('common.appName')}
      subtitle={translate('auth.tagline')}
      footer={<SignOutLink />}
    >
      {isOffline ? (
        <RequestError message={translate('refusals.unreachable')} onRetry={reconnect} />
      ) : (
        <LoadingState message={translate('navigation.openingSchool')} />
      )}
    </BrandScreen>
  );
}
