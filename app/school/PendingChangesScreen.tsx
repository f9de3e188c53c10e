import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactElement } from 'react';

import { ConflictCard } from '@/components/sync/ConflictCard';
import { QueuedEditList } from '@/components/sync/QueuedEditList';
import { RefusedEditList } from '@/components/sync/RefusedEditList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { ScreenNoticesContext } from '@/contexts/ScreenNoticesContext';
import { usePendingChanges } from '@/hooks/data/usePendingChanges';
import { useIsOffline } from '@/hooks/data/useSyncStatus';
import { translate } from '@/locales/translate';

export function PendingChangesScreen(): ReactElement {
  const { queued, conflicts, refused } = usePendingChanges();
  const isOffline = useIsOffline();
  const isEmpty = queued.length + conflicts.length + refused.length === 0;

  return (
    // The sync banners link to this screen, so it omits them.
    <ScreenNoticesContext value={null}>
      <Screen
        title={translate('sync.title')}
        subtitle={isOffline ? translate('sync.offline') : undefined}
      >
        {isEmpty && (
          <EmptyState
            icon={CloudCheck}
            tone="success"
            title={translate('sync.emptyTitle')}
            message={translate('sync.emptyMessage')}
          />
        )}
        {conflicts.length > 0 && <SectionLabel label={translate('sync.conflictSection')} />}
        {conflicts.map((conflict) => (
          <ConflictCard key={conflict.id} conflict={conflict} />
        ))}
        <RefusedEditList />
        {queued.length > 0 && <QueuedEditList edits={queued} />}
      </Screen>
    </ScreenNoticesContext>
  );
}
