import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { translate } from '@/locales/translate';

/** Replaces an empty state until the goals have loaded. */
export function GoalsUnavailable({ status }: { status: 'loading' | 'unavailable' }): ReactElement {
  if (status === 'loading') return <LoadingState />;
  return (
    <EmptyState
      icon={CloudOff}
      tone="neutral"
      title={translate('goals.unavailable.title')}
      message={translate('goals.unavailable.message')}
    />
  );
}
