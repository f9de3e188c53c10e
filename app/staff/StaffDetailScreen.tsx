import { StackActions, useNavigation } from '@react-navigation/native';
import UserSearch from 'lucide-react-native/icons/user-search';
import type { ReactElement } from 'react';

import { StaffDetail } from '@/components/staff/detail/StaffDetail';
import { NotFoundScreen } from '@/components/ui/NotFoundScreen';
import { useDocument } from '@/hooks/data/useDocuments';
import { useHasSchoolLoaded } from '@/hooks/data/useHasSchoolLoaded';
import { useRouteParams } from '@/hooks/navigation/useRouteParams';
import { translate } from '@/locales/translate';

export function StaffDetailScreen(): ReactElement {
  const navigation = useNavigation();
  const { staffId } = useRouteParams<'StaffDetail'>();
  const staff = useDocument('staff', staffId);
  const hasSchoolLoaded = useHasSchoolLoaded();
  const openOverview = (): void => navigation.dispatch(StackActions.popTo('StaffOverview'));

  if (staff && hasSchoolLoaded) return <StaffDetail staff={staff} onRemoved={openOverview} />;
  return (
    <NotFoundScreen
      screenTitle={translate('staff.title')}
      isLoading={!hasSchoolLoaded}
      icon={UserSearch}
      title={translate('staff.notFound.title')}
      message={translate('staff.notFound.message')}
      action={{ label: translate('staff.notFound.action'), onPress: openOverview }}
    />
  );
}
