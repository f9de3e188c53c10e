import { CommonActions, useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';

import { ComparisonBody } from '@/components/compare/ComparisonBody';
import { NoComparisonState } from '@/components/compare/NoComparisonState';
import { StudentPickerSheet } from '@/components/compare/StudentPickerSheet';
import { ViewSwitch } from '@/components/compare/ViewSwitch';
import { ExportSheet } from '@/components/export/ExportSheet';
import { GRID_GUTTER } from '@/components/timetables/gridMetrics';
import { Screen } from '@/components/ui/Screen';
import { useComparison } from '@/hooks/compare/useComparison';
import { useIsSideBySide } from '@/hooks/compare/useIsSideBySide';
import { useRouteParams } from '@/hooks/navigation/useRouteParams';
import { useSchedule } from '@/hooks/schedule/useSchedule';
import { buildComparisonDocument } from '@/lib/compare/comparisonDocument';
import { translate } from '@/locales/translate';
import type { Weekday } from '@/types/primitives';

export function CompareScreen(): ReactElement {
  const navigation = useNavigation();
  const params = useRouteParams<'Compare'>();
  const schedule = useSchedule();
  const isSideBySide = useIsSideBySide();
  const { comparison, reason } = useComparison(params);
  const [weekday, setWeekday] = useState<Weekday | null>(null);
  const [openSheet, setOpenSheet] = useState<'student' | 'export' | null>(
    params.studentId ? null : 'student',
  );
  const canPickStudent = reason !== 'loading' && reason !== 'noStudents';

  function closeSheet(): void {
    setOpenSheet(null);
  }

  function selectStudent(studentId: string): void {
    closeSheet();
    navigation.dispatch(CommonActions.setParams({ studentId }));
  }

  const headerActions = [
    {
      icon: Users,
      label: translate('compare.changeStudent'),
      onPress: () => setOpenSheet('student'),
    },
    { icon: Share, label: translate('exporting.title'), onPress: () => setOpenSheet('export') },
  ];
  return (
    <Screen
      wide
      gutter={GRID_GUTTER}
      title={translate('compare.title')}
      subtitle={comparison && `${comparison.student.name} · ${comparison.semester.name}`}
      headerActions={comparison && headerActions}
      headerContent={
        comparison && !isSideBySide && <ViewSwitch weekday={weekday} onChange={setWeekday} />
      }
    >
      {comparison ? (
        <ComparisonBody
          key={comparison.student.id}
          comparison={comparison}
          weekday={isSideBySide ? null : weekday}
        />
      ) : (
        <NoComparisonState reason={reason} onPickStudent={() => setOpenSheet('student')} />
      )}
      {openSheet === 'student' && canPickStudent && (
        <StudentPickerSheet
          studentId={params.studentId}
          onSelect={selectStudent}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'export' && comparison && (
        <ExportSheet
          document={buildComparisonDocument(schedule, comparison)}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
