import { useNavigation } from '@react-navigation/native';
import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useIsSchoolLoaded } from '@/hooks/data/useScopes';
import { useCalendar } from '@/hooks/schedule/useCalendar';
import { translate } from '@/locales/translate';

import { NoSemestersState } from './NoSemestersState';

/** Replaces a screen whose semester is still loading or does not exist. */
export function MissingSemesterScreen({ title }: { title: string }): ReactElement {
  const navigation = useNavigation();
  const isSchoolLoaded = useIsSchoolLoaded();
  const hasSemesters = useCalendar().semesters.length > 0;
  return (
    <Screen title={title}>
      {isSchoolLoaded && hasSemesters ? (
        <EmptyState
          icon={CalendarSearch}
          title={translate('semesters.notFound.title')}
          message={translate('semesters.notFound.message')}
          action={{
            label: translate('semesters.notFound.action'),
            onPress: () => navigation.navigate('Tabs', { screen: 'School' }, { pop: true }),
          }}
        />
      ) : (
        <NoSemestersState />
      )}
    </Screen>
  );
}
