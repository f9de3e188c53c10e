import { useNavigation } from '@react-navigation/native';
import UserSearch from 'lucide-react-native/icons/user-search';
import type { ReactElement } from 'react';

import { NotFoundScreen } from '@/components/ui/NotFoundScreen';
import { useIsSchoolLoaded } from '@/hooks/data/useScopes';
import { translate } from '@/locales/translate';

/** Replaces a screen whose student is still loading or does not exist. */
export function MissingStudentScreen(): ReactElement {
  const navigation = useNavigation();
  const isSchoolLoaded = useIsSchoolLoaded();
  return (
    <NotFoundScreen
      screenTitle={translate('students.profile.title')}
      isLoading={!isSchoolLoaded}
      icon={UserSearch}
      title={translate('students.notFound.title')}
      message={translate('students.notFound.message')}
      action={{
        label: translate('students.notFound.action'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Students' }, { pop: true }),
      }}
    />
  );
}
