import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import { translate } from '@/locales/translate';

/** Asks for the periods of `semesterId` or, without it, for a semester. */
export function SetUpState({ semesterId }: { semesterId?: string }): ReactElement {
  const navigation = useNavigation();
  const { canWrite } = useWriteAccess('admin');
  const missingSetting = semesterId ? 'periods' : 'semester';

  function openSettings(): void {
    if (semesterId) navigation.navigate('PeriodTimes', { semesterId });
    else navigation.navigate('Semesters');
  }

  return (
    <EmptyState
      icon={CalendarClock}
      title={translate(`timetables.setUp.${missingSetting}.title`)}
      message={translate(
        canWrite ? 'timetables.setUp.adminMessage' : 'timetables.setUp.memberMessage',
      )}
      action={
        canWrite
          ? { label: translate(`timetables.setUp.${missingSetting}.action`), onPress: openSettings }
          : undefined
      }
    />
  );
}
