import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';

import { Tile } from '@/components/ui/Tile';
import { useCalendar } from '@/hooks/schedule/useCalendar';
import type { Calendar } from '@/lib/calendar/calendar';
import { countMarkedDates } from '@/lib/semesters/calendarEntries';
import { translate } from '@/locales/translate';

function summarizeSemesters({ semesters, activeSemester, getSemesterSettings }: Calendar): string {
  if (semesters.length === 0) return translate('semesters.noneYet');
  if (!activeSemester) return translate('semesters.noneActive');
  const { calendarDays } = getSemesterSettings(activeSemester.id);
  return translate('semesters.dayOffCount', { count: countMarkedDates(calendarDays, null) });
}

export function SemestersTile(): ReactElement {
  const navigation = useNavigation();
  const calendar = useCalendar();
  return (
    <Tile
      icon={CalendarDays}
      tone="indigo"
      title={translate('semesters.title')}
      subtitle={summarizeSemesters(calendar)}
      onPress={() => navigation.navigate('Semesters')}
    />
  );
}
