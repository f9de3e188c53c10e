import Megaphone from 'lucide-react-native/icons/megaphone';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { useIsSchoolLoaded } from '@/hooks/data/useScopes';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import { translate } from '@/locales/translate';

interface AnnouncementsEmptyStateProps {
  /** True when announcements exist but none matches the search. */
  isFiltered: boolean;
  onClearSearch: () => void;
}

export function AnnouncementsEmptyState({
  isFiltered,
  onClearSearch,
}: AnnouncementsEmptyStateProps): ReactElement {
  const isSchoolLoaded = useIsSchoolLoaded();
  const { canWrite } = useWriteAccess('admin');
  if (!isSchoolLoaded) return <LoadingState />;
  if (isFiltered) {
    return (
      <EmptyState
        icon={SearchX}
        title={translate('announcements.noMatch.title')}
        message={translate('announcements.noMatch.message')}
        action={{ label: translate('announcements.noMatch.action'), onPress: onClearSearch }}
      />
    );
  }
  return (
    <EmptyState
      icon={Megaphone}
      tone="pink"
      title={translate('announcements.empty.title')}
      message={translate(
        canWrite ? 'announcements.empty.adminMessage' : 'announcements.empty.memberMessage',
      )}
    />
  );
}
