import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { GRID_GUTTER } from '@/components/timetables/gridMetrics';
import { WeekGrid } from '@/components/timetables/WeekGrid';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Layout';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SPACING } from '@/constants/theme';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import { useSchedule } from '@/hooks/schedule/useSchedule';
import { useIsWide } from '@/hooks/ui/useIsWide';
import { getTimetableId } from '@/lib/documents/ids';
import { getPlacement, getStudentWeek } from '@/lib/schedule/placement';
import type { CellPosition } from '@/lib/timetables/cellPosition';
import { buildPlacementCells } from '@/lib/timetables/gridCells';
import { translate } from '@/locales/translate';
import type { Semester } from '@/types/calendar';
import type { Student } from '@/types/roster';

import { PlacementSheet } from './PlacementSheet';

interface StudentWeekProps {
  student: Student;
  semester: Semester;
}

export function StudentWeek({ student, semester }: StudentWeekProps): ReactElement {
  const navigation = useNavigation();
  const schedule = useSchedule();
  const isWide = useIsWide();
  const { canWrite } = useWriteAccess(student);
  const [selectedPosition, setSelectedPosition] = useState<CellPosition | null>(null);
  const semesterId = semester.id;
  const cells = useMemo(
    () => buildPlacementCells(getStudentWeek(schedule, student, semesterId)),
    [schedule, student, semesterId],
  );

  function openTimetable(): void {
    const timetableId = getTimetableId({ semesterId, ownerType: 'student', ownerId: student.id });
    navigation.navigate('TimetableEditor', { timetableId });
  }

  if (cells.length === 0) {
    const createAction = {
      label: translate('students.profile.createTimetable'),
      onPress: openTimetable,
    };
    return (
      <EmptyState
        icon={CalendarDays}
        title={translate('students.profile.noTimetable')}
        message={translate('students.profile.noTimetableMessage')}
        action={canWrite ? createAction : undefined}
      />
    );
  }
  return (
    <>
      <SectionLabel label={translate('students.profile.week', { semester: semester.name })} />
      <View style={!isWide && styles.narrowGrid}>
        <WeekGrid
          label={translate('students.profile.weekLabel', { name: student.name })}
          showsTimes={isWide}
          periods={schedule.getSemesterSettings(semesterId).periods}
          cells={cells}
          onCellPress={setSelectedPosition}
        />
      </View>
      <Row wrap>
        <Button
          compact
          variant="secondary"
          icon={Columns2}
          label={translate('students.profile.compare')}
          style={styles.button}
          onPress={() => navigation.navigate('Compare', { studentId: student.id })}
        />
        <Button
          compact
          variant="secondary"
          icon={canWrite ? Pencil : CalendarDays}
          label={translate(
            canWrite ? 'students.profile.editTimetable' : 'students.profile.openTimetable',
          )}
          style={styles.button}
          onPress={openTimetable}
        />
      </Row>
      {selectedPosition && (
        <PlacementSheet
          placement={getPlacement(schedule, student, { semesterId, ...selectedPosition })}
          onClose={() => setSelectedPosition(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  narrowGrid: { marginHorizontal: GRID_GUTTER - SPACING.gutter },
  button: { flexGrow: 1 },
});
