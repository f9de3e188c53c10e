import { useEffect } from 'react';

import { useOpenTarget } from '@/hooks/notifications/useOpenTarget';
import { subscribeToNotificationTaps } from '@/services/device/notifications/notifications';

export function NotificationTapListener(): null {
  const openTarget = useOpenTarget();
  useEffect(() => subscribeToNotificationTaps(openTarget), [openTarget]);
  return null;
}
