import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { translate } from '@/locales/translate';

interface RequestErrorProps {
  message: string | null;
  onRetry: () => void;
}

export function RequestError({ message, onRetry }: RequestErrorProps): ReactElement | null {
  if (!message) return null;
  return (
    <Banner
      tone="error"
      message={message}
      action={{ label: translate('common.retry'), onPress: onRetry }}
    />
  );
}
