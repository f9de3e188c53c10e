import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactElement, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { GridLegend } from '@/components/timetables/GridLegend';
import { GRID_GUTTER } from '@/components/timetables/gridMetrics';
import { WeekGrid } from '@/components/timetables/WeekGrid';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useSchedule } from '@/hooks/schedule/useSchedule';
import { useGutter } from '@/hooks/ui/useGutter';
import { useIsWide } from '@/hooks/ui/useIsWide';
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

/** In a narrower window the grid extends into the gutter, so that subjects fit their cells. */
const MIN_WINDOW_WIDTH_FOR_GUTTER = 375;

export function StudentWeek({ student, semester }: StudentWeekProps): ReactElement {
  const schedule = useSchedule();
  const isWide = useIsWide();
  const gutter = useGutter();
  const extendsIntoGutter = useWindowDimensions().width < MIN_WINDOW_WIDTH_FOR_GUTTER;
  const [selectedPosition, setSelectedPosition] = useState<CellPosition | null>(null);
  const semesterId = semester.id;
  const cells = useMemo(
    () => buildPlacementCells(getStudentWeek(schedule, student, semesterId)),
    [schedule, student, semesterId],
  );

  if (cells.length === 0) {
    return (
      <EmptyState
        icon={CalendarDays}
        title={translate('students.profile.noTimetable')}
        message={translate('students.profile.noTimetableMessage')}
      />
    );
  }
  return (
    <>
      <SectionLabel label={translate('students.profile.week', { semester: semester.name })} />
      <View style={extendsIntoGutter && { marginHorizontal: GRID_GUTTER - gutter }}>
        <WeekGrid
          label={translate('students.profile.weekLabel', { name: student.name })}
          showsTimes={isWide}
          periods={schedule.getSemesterSettings(semesterId).periods}
          cells={cells}
          onCellPress={setSelectedPosition}
        />
      </View>
      <GridLegend cells={cells} />
      {selectedPosition && (
        <PlacementSheet
          placement={getPlacement(schedule, student, { semesterId, ...selectedPosition })}
          onClose={() => setSelectedPosition(null)}
        />
      )}
    </>
  );
}
