import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import type { NoComparisonReason } from '@/hooks/compare/useComparison';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import { translate } from '@/locales/translate';

interface NoComparisonStateProps {
  reason: NoComparisonReason;
  onPickStudent: () => void;
}

export function NoComparisonState({ reason, onPickStudent }: NoComparisonStateProps): ReactElement {
  const navigation = useNavigation();
  const { canWrite } = useWriteAccess();
  if (reason === 'loading') return <LoadingState />;

  const pickAction = { label: translate('compare.pickStudent'), onPress: onPickStudent };
  const addAction = {
    label: translate('compare.addStudent'),
    onPress: () => navigation.navigate('StudentEditor', {}),
  };
  const propsByReason = {
    noStudents: { icon: Users, action: canWrite ? addAction : undefined },
    noSelection: { icon: Users, action: pickAction },
    studentNotFound: { icon: Users, action: pickAction },
    noPeriods: { icon: CalendarDays },
    unavailable: { icon: CloudOff },
  };
  return (
    <EmptyState
      {...propsByReason[reason]}
      title={translate(`compare.empty.${reason}`)}
      message={translate(`compare.empty.${reason}Hint`)}
    />
  );
}
