import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { translate } from '@/locales/translate';
import type { FailureReason } from '@/services/serverError';

import { RequestError } from './RequestError';

interface JoinErrorProps {
  reason: FailureReason;
  onRetry: () => void;
}

export function JoinError({ reason, onRetry }: JoinErrorProps): ReactElement {
  switch (reason) {
    case 'codeNotFound':
    case 'codeExpired':
    case 'seatLimitReached':
      return (
        <Banner
          tone="error"
          title={translate(`refusals.${reason}`)}
          message={translate(`auth.join.advice.${reason}`)}
        />
      );
    case 'subscriptionExpired':
      return <Banner tone="error" message={translate('auth.join.subscriptionExpired')} />;
    default:
      return <RequestError message={translate(`refusals.${reason}`)} onRetry={onRetry} />;
  }
}
