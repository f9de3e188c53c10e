import { StackActions, useNavigation } from '@react-navigation/native';
import MegaphoneOff from 'lucide-react-native/icons/megaphone-off';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/ui/NotFoundScreen';
import { useIsSchoolLoaded } from '@/hooks/data/useScopes';
import { useIsOffline } from '@/hooks/data/useSyncStatus';
import { useDelayedFlag } from '@/hooks/useDelayedFlag';
import { translate } from '@/locales/translate';

/** A push can arrive shortly before its announcement has synced. */
const SYNC_TIMEOUT_MS = 1_500;

/** Replaces a screen whose announcement is still loading or does not exist. */
export function MissingAnnouncementScreen(): ReactElement {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const hasTimedOut = useDelayedFlag(useIsSchoolLoaded(), SYNC_TIMEOUT_MS);
  return (
    <NotFoundScreen
      screenTitle={translate('announcements.detailTitle')}
      isLoading={!hasTimedOut}
      icon={MegaphoneOff}
      tone="pink"
      title={translate('announcements.notFound.title')}
      message={translate(
        isOffline ? 'announcements.notFound.offlineMessage' : 'announcements.notFound.message',
      )}
      action={{
        label: translate('announcements.notFound.action'),
        onPress: () => navigation.dispatch(StackActions.popTo('Announcements')),
      }}
    />
  );
}
