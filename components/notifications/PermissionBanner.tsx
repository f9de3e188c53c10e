import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import type { NotificationSettings } from '@/hooks/notifications/useNotificationSettings';
import { usePushChannel } from '@/hooks/notifications/usePushChannel';
import { translate } from '@/locales/translate';
import { openAppSettings } from '@/services/device/systemSettings';

export function PermissionBanner({
  settings,
}: {
  settings: NotificationSettings;
}): ReactElement | null {
  const { prefs, permissionStatus, requestPermission } = settings;
  const hasPushChannel = usePushChannel() !== undefined;
  const isPhone = Platform.OS !== 'web';

  if (permissionStatus === 'unsupported')
    return <Banner icon={BellOff} message={translate('notifications.permission.unsupported')} />;

  if (permissionStatus === 'denied') {
    const settingsAction = {
      label: translate('notifications.permission.openSettings'),
      onPress: openAppSettings,
    };
    return (
      <Banner
        tone="warning"
        icon={BellOff}
        title={translate('notifications.permission.deniedTitle')}
        message={translate(`notifications.permission.${isPhone ? 'denied' : 'deniedInBrowser'}`)}
        action={isPhone ? settingsAction : undefined}
      />
    );
  }

  // A toggle can be on before this device was asked: by default, or from another device.
  const showsPushMessages = isPhone && hasPushChannel && (prefs.changes || prefs.announcements);
  if (permissionStatus !== 'undetermined' || !(prefs.classStart || showsPushMessages)) return null;
  return (
    <Banner
      message={translate('notifications.permission.undetermined')}
      action={{ label: translate('notifications.permission.allow'), onPress: requestPermission }}
    />
  );
}
