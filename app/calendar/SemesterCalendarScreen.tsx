import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';

import { CalendarBody } from '@/components/semesters/CalendarBody';
import { type DateSelection, DateSheet } from '@/components/semesters/DateSheet';
import { MissingSemesterScreen } from '@/components/semesters/MissingSemesterScreen';
import { Screen } from '@/components/ui/Screen';
import { useDocument } from '@/hooks/data/useDocuments';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import { useRouteParams } from '@/hooks/navigation/useRouteParams';
import { useSchoolDate } from '@/hooks/schedule/useSchoolClock';
import { useSchool } from '@/hooks/session/useSession';
import { clampDate, getMonth, getMonthRange } from '@/lib/time/dates';
import { translate } from '@/locales/translate';

export function SemesterCalendarScreen(): ReactElement {
  const navigation = useNavigation();
  const { semesterId } = useRouteParams<'SemesterCalendar'>();
  const semester = useDocument('semesters', semesterId);
  const school = useSchool();
  const today = useSchoolDate();
  const { canWrite } = useWriteAccess('admin');
  const [requestedMonth, setRequestedMonth] = useState(getMonth(today));
  const [selection, setSelection] = useState<DateSelection | null>(null);
  const title = translate('semesters.calendar.title');
  if (!semester) return <MissingSemesterScreen title={title} />;

  const defaultDate = clampDate(clampDate(today, getMonthRange(requestedMonth)), semester);
  const editAction = {
    icon: Pencil,
    label: translate('semesters.edit'),
    onPress: () => navigation.navigate('SemesterEditor', { semesterId }),
  };
  const addAction = {
    icon: CalendarPlus,
    label: translate('semesters.calendar.add'),
    onPress: () => setSelection({ sheet: 'form', date: defaultDate }),
  };
  return (
    <Screen
      title={title}
      subtitle={school.name}
      headerActions={canWrite ? [editAction] : []}
      fab={canWrite ? addAction : undefined}
    >
      <CalendarBody
        semester={semester}
        month={getMonth(defaultDate)}
        onChangeMonth={setRequestedMonth}
        onSelect={setSelection}
      />
      {selection && <DateSheet semester={semester} selection={selection} onChange={setSelection} />}
    </Screen>
  );
}
