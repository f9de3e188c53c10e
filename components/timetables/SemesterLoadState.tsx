import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { translate } from '@/locales/translate';

export function SemesterLoadState({ status }: { status: 'loading' | 'unavailable' }): ReactElement {
  if (status === 'loading') return <LoadingState />;
  return (
    <EmptyState
      icon={CloudOff}
      tone="neutral"
      title={translate('timetables.unavailable.title')}
      message={translate('timetables.unavailable.message')}
    />
  );
}
