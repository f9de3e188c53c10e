import { useEffect } from 'react';

import { useIsSchoolLoaded } from '@/hooks/data/useScopes';
import { useIsOffline } from '@/hooks/data/useSyncStatus';
import { useMember } from '@/hooks/session/useSession';
import { registerDevice } from '@/services/session/pushRegistration';

/** Registers this device for push messages on each connection. */
export function usePushRegistration(): void {
  const { userId } = useMember();
  const isSchoolLoaded = useIsSchoolLoaded();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (isSchoolLoaded && !isOffline) void registerDevice(userId);
  }, [userId, isSchoolLoaded, isOffline]);
}
