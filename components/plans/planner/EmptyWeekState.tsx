import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactElement } from 'react';

import { SetUpState } from '@/components/timetables/SetUpState';
import { EmptyState } from '@/components/ui/EmptyState';
import { useCalendar } from '@/hooks/schedule/useCalendar';
import { findNextSchoolDay } from '@/lib/calendar/schoolDays';
import { formatDate } from '@/lib/format/dates';
import type { PlannerDay } from '@/lib/plans/planner';
import { describeNoSchool } from '@/lib/today/noSchool';
import { translate } from '@/locales/translate';
import type { Student } from '@/types/roster';

import type { WeekSelectionProps } from '../WeekNavigator';

interface EmptyWeekStateProps extends WeekSelectionProps {
  days: readonly PlannerDay[];
  student: Student | null;
  onClearFilter: () => void;
}

export function EmptyWeekState({
  date,
  onDateChange,
  days,
  student,
  onClearFilter,
}: EmptyWeekStateProps): ReactElement {
  const navigation = useNavigation();
  const calendar = useCalendar();
  const statuses = days.map((day) => day.status);
  const weekStatus = statuses.find(({ kind }) => kind === 'schoolDay') ?? statuses[0];

  if (weekStatus?.kind === 'noSemesters') return <SetUpState />;
  if (weekStatus && weekStatus.kind !== 'schoolDay') {
    const nextSchoolDay = findNextSchoolDay(calendar, date);
    const action = nextSchoolDay
      ? {
          label: translate('today.showDate', { date: formatDate(nextSchoolDay, 'withWeekday') }),
          onPress: () => onDateChange(nextSchoolDay),
        }
      : undefined;
    return <EmptyState icon={CalendarOff} {...describeNoSchool(weekStatus)} action={action} />;
  }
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
