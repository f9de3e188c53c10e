import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { PermissionBanner } from '@/components/notifications/PermissionBanner';
import { RemindersCard } from '@/components/notifications/RemindersCard';
import { UpdatesCard } from '@/components/notifications/UpdatesCard';
import { AppText } from '@/components/ui/AppText';
import { LoadingState } from '@/components/ui/LoadingState';
import { ReadOnlyLine } from '@/components/ui/ReadOnlyLine';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useIsSchoolLoaded } from '@/hooks/data/useScopes';
import { useNotificationSettings } from '@/hooks/notifications/useNotificationSettings';
import { usePushChannel } from '@/hooks/notifications/usePushChannel';
import { translate } from '@/locales/translate';

export function NotificationSettingsScreen(): ReactElement {
  const settings = useNotificationSettings();
  const isSchoolLoaded = useIsSchoolLoaded();
  const pushChannel = usePushChannel();
  const isBrowser = Platform.OS === 'web';
  const header = {
    title: translate('notifications.title'),
    subtitle: translate('notifications.subtitle'),
  };

  if (!isSchoolLoaded) {
    return (
      <Screen {...header}>
        <LoadingState />
      </Screen>
    );
  }

  return (
    <Screen {...header}>
      <PermissionBanner settings={settings} />
      <SectionLabel label={translate('notifications.reminders.section')} />
      <RemindersCard settings={settings} />
      {isBrowser && (
        <AppText variant="caption">{translate('notifications.reminders.browser')}</AppText>
      )}
      <SectionLabel label={translate('notifications.updates.section')} />
      <UpdatesCard settings={settings} />
      {(isBrowser || !pushChannel) && (
        <AppText variant="caption">{translate('notifications.updates.inAppOnly')}</AppText>
      )}
      <ReadOnlyLine message={translate('notifications.privacy')} />
    </Screen>
  );
}
