import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { useIsSchoolLoaded } from '@/hooks/data/useScopes';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import { translate } from '@/locales/translate';

export function NoSemestersState(): ReactElement {
  const navigation = useNavigation();
  const { canWrite } = useWriteAccess('admin');
  if (!useIsSchoolLoaded()) return <LoadingState />;

  const addAction = {
    label: translate('semesters.add'),
    icon: Plus,
    onPress: () => navigation.navigate('SemesterEditor', {}),
  };
  return (
    <EmptyState
      icon={CalendarDays}
      title={translate('semesters.empty.title')}
      message={translate('semesters.empty.message')}
      action={canWrite ? addAction : undefined}
    />
  );
}
