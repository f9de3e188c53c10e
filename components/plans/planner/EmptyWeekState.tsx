import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import type { PlannerDay } from '@/lib/plans/planner';
import { describeNoSchool } from '@/lib/today/noSchool';
import { translate } from '@/locales/translate';
import type { Student } from '@/types/roster';

interface EmptyWeekStateProps {
  days: readonly PlannerDay[];
  student: Student | null;
  onClearFilter: () => void;
}

export function EmptyWeekState({
  days,
  student,
  onClearFilter,
}: EmptyWeekStateProps): ReactElement {
  const navigation = useNavigation();
  const statuses = days.map((day) => day.status);
  const weekStatus = statuses.find(({ kind }) => kind === 'schoolDay') ?? statuses[0];

  if (weekStatus && weekStatus.kind !== 'schoolDay')
    return <EmptyState icon={CalendarOff} {...describeNoSchool(weekStatus)} />;
  if (student) {
    return (
      <EmptyState
        icon={CalendarDays}
        title={translate('plans.planner.studentEmptyTitle', { name: student.name })}
        action={{ label: translate('plans.planner.showEveryone'), onPress: onClearFilter }}
      />
    );
  }
  return (
    <EmptyState
      icon={CalendarDays}
      title={translate('plans.planner.emptyTitle')}
      message={translate('plans.planner.emptyMessage')}
      action={{
        label: translate('plans.planner.openTimetables'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Timetables' }, { pop: true }),
      }}
    />
  );
}
