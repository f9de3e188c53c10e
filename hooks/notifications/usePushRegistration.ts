import { useEffect, useEffectEvent } from 'react';

import { useIsSchoolLoaded } from '@/hooks/data/useScopes';
import { useIsOffline } from '@/hooks/data/useSyncStatus';
import { reportError } from '@/services/errorReporting';

import { useNotificationPrefs } from './useNotificationPrefs';
import { usePushChannel } from './usePushChannel';

/** Registers this device on each connection, and stores its token in the user's preferences. */
export function usePushRegistration(): void {
  const pushChannel = usePushChannel();
  const { prefs, updatePrefs } = useNotificationPrefs();
  const isSchoolLoaded = useIsSchoolLoaded();
  const isOffline = useIsOffline();

  // Not a dependency of the effect: two devices would otherwise keep overwriting each other's token.
  const storeToken = useEffectEvent((pushToken: string) => {
    if (pushToken !== prefs.pushToken) void updatePrefs({ pushToken });
  });

  useEffect(() => {
    if (!pushChannel || !isSchoolLoaded || isOffline) return;
    let isCancelled = false;
    pushChannel.register().then((pushToken) => {
      if (pushToken && !isCancelled) storeToken(pushToken);
    }, reportError);
    return () => {
      isCancelled = true;
    };
  }, [pushChannel, isSchoolLoaded, isOffline]);
}
