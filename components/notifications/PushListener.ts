import { useEffect } from 'react';

import { useOpenTarget } from '@/hooks/notifications/useOpenTarget';
import { usePushChannel } from '@/hooks/notifications/usePushChannel';
import { usePushRegistration } from '@/hooks/notifications/usePushRegistration';
import { useToast } from '@/hooks/ui/useToast';
import { showPushNotification } from '@/services/device/notifications/pushNotification';

/** Registers the push channel, and shows each message as a system notification or else a toast. */
export function PushListener(): null {
  const openTarget = useOpenTarget();
  const pushChannel = usePushChannel();
  const { showToast } = useToast();
  usePushRegistration();

  useEffect(() => {
    return pushChannel?.onReceive(async (payload) => {
      if (await showPushNotification(payload)) return;
      const { title, body, target } = payload;
      showToast(body, { title, tone: 'info', onPress: () => openTarget(target) });
    });
  }, [pushChannel, openTarget, showToast]);

  return null;
}
