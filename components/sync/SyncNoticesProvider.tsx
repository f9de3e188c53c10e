import { type PropsWithChildren, type ReactElement, useMemo } from 'react';

import { ScreenNoticesContext } from '@/contexts/ScreenNoticesContext';
import { useSyncStatus } from '@/hooks/data/useSyncStatus';
import { useIsSubscriptionActive } from '@/hooks/data/useWriteAccess';
import { useDelayedFlag } from '@/hooks/useDelayedFlag';

import { ConflictBanner } from './ConflictBanner';
import { ExpiredBanner } from './ExpiredBanner';
import { QueueBanner } from './QueueBanner';
import { RefusedBanner } from './RefusedBanner';

/** An online edit is normally queued for far less than this, so it shows no banner. */
const SLOW_QUEUE_DELAY_MS = 8_000;

/** Subscribes once for all screens, which re-render only when the visible banners change. */
export function SyncNoticesProvider({ children }: PropsWithChildren): ReactElement {
  const { isOffline, queuedCount, conflictCount, refusedCount } = useSyncStatus();
  const isSubscriptionActive = useIsSubscriptionActive();
  const isQueueSlow = useDelayedFlag(queuedCount > 0, SLOW_QUEUE_DELAY_MS);
  const visibleQueuedCount = isOffline || isQueueSlow ? queuedCount : null;

  const notices = useMemo(
    () => (
      <>
        {!isSubscriptionActive && <ExpiredBanner />}
        {conflictCount > 0 && <ConflictBanner />}
        {refusedCount > 0 && <RefusedBanner refusedCount={refusedCount} />}
        {visibleQueuedCount !== null && (
          <QueueBanner isOffline={isOffline} queuedCount={visibleQueuedCount} />
        )}
      </>
    ),
    [isSubscriptionActive, conflictCount, refusedCount, isOffline, visibleQueuedCount],
  );

  return <ScreenNoticesContext value={notices}>{children}</ScreenNoticesContext>;
}
