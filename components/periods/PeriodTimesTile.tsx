import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import { Tile } from '@/components/ui/Tile';
import { useCalendar } from '@/hooks/schedule/useCalendar';
import { listInvalidScheduleIds } from '@/lib/periods/bellsErrors';
import { summarizeBells } from '@/lib/periods/scheduleText';
import { findDefaultSemester } from '@/lib/semesters/semesterStatus';
import { translate } from '@/locales/translate';

export function PeriodTimesTile(): ReactElement {
  const navigation = useNavigation();
  const calendar = useCalendar();
  const semester = findDefaultSemester(calendar);
  const settings = semester && calendar.getSemesterSettings(semester.id);
  // Two administrators can each save a valid schedule that ties with the other's.
  const hasError = settings !== undefined && listInvalidScheduleIds(settings).length > 0;
  return (
    <Tile
      icon={Clock}
      tone="orange"
      title={translate('periods.title')}
      subtitle={settings ? summarizeBells(settings) : translate('periods.notSet')}
      badge={hasError ? translate('periods.needsReview') : undefined}
      onPress={() => navigation.navigate('PeriodTimes', {})}
    />
  );
}
