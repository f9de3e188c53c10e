import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';

import { SetUpState } from '@/components/timetables/SetUpState';
import type { LabeledAction } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import { useCalendar } from '@/hooks/schedule/useCalendar';
import { formatDate } from '@/lib/format/dates';
import { findNextActiveSchoolDay } from '@/lib/today/defaultDate';
import { describeNoSchool, type NoSchoolStatus } from '@/lib/today/noSchool';
import { translate } from '@/locales/translate';
import type { IsoDate } from '@/types/primitives';

interface NoSchoolStateProps {
  date: IsoDate;
  status: NoSchoolStatus;
  onSelectDate: (date: IsoDate) => void;
}

/** Explains why `date` has no lessons, and offers the next step. */
export function NoSchoolState({ date, status, onSelectDate }: NoSchoolStateProps): ReactElement {
  const navigation = useNavigation();
  const nextSchoolDay = findNextActiveSchoolDay(useCalendar(), date);
  const canEditSemesters = useWriteAccess('admin').canWrite;
  const canEditTimetables = useWriteAccess().canWrite;
  const isTimeOff = status.kind === 'dayOff' || status.kind === 'weekend';

  function getAction(): LabeledAction | undefined {
    if (nextSchoolDay) {
      return {
        label: translate('today.showDate', { date: formatDate(nextSchoolDay, 'withWeekday') }),
        onPress: () => onSelectDate(nextSchoolDay),
      };
    }
    if (status.kind === 'inactiveSemester' && canEditSemesters) {
      return {
        label: translate('today.empty.openSemesters'),
        onPress: () => navigation.navigate('Semesters'),
      };
    }
    const isAwaitingSemester =
      status.kind === 'betweenSemesters' || status.kind === 'inactiveSemester';
    if (!isAwaitingSemester || !canEditTimetables) return undefined;
    return {
      label: translate('today.empty.prepareTimetables'),
      onPress: () => navigation.navigate('Tabs', { screen: 'Timetables' }),
    };
  }

  if (status.kind === 'noSemesters' && canEditSemesters) return <SetUpState />;
  return (
    <EmptyState
      icon={isTimeOff ? Sun : CalendarDays}
      tone={isTimeOff ? 'yellow' : 'brand'}
      {...describeNoSchool(status)}
      action={getAction()}
    />
  );
}
