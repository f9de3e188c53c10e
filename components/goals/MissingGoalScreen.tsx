import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useIsSchoolLoaded, type LoadStatus } from '@/hooks/data/useScopes';
import { useGoBack } from '@/hooks/ui/useGoBack';
import { translate } from '@/locales/translate';

import { GoalsUnavailable } from './GoalsUnavailable';

interface MissingGoalScreenProps {
  title: string;
  missingDocument: 'goal' | 'student';
  loadStatus: LoadStatus;
}

/** The loading, offline and not-found states of the goal screens. */
export function MissingGoalScreen({
  title,
  missingDocument,
  loadStatus,
}: MissingGoalScreenProps): ReactElement {
  const goBack = useGoBack();
  const status = useIsSchoolLoaded() ? loadStatus : 'loading';
  return (
    <Screen title={title}>
      {status === 'loaded' ? (
        <EmptyState
          icon={SearchX}
          title={translate(`goals.notFound.${missingDocument}`)}
          message={translate('goals.notFound.message')}
          action={{ label: translate('goals.notFound.goBack'), onPress: goBack }}
        />
      ) : (
        <GoalsUnavailable status={status} />
      )}
    </Screen>
  );
}
