import { useNavigation } from '@react-navigation/native';
import { intersectionWith } from 'es-toolkit/array/intersectionWith';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { DeferredContent } from '@/components/ui/DeferredContent';
import { EmptyState } from '@/components/ui/EmptyState';
import { useResolveClashes } from '@/hooks/compare/useResolveClashes';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import type { Comparison } from '@/lib/compare/comparison';
import { getShortName } from '@/lib/format/shortNames';
import { type CellPosition, isSamePosition } from '@/lib/timetables/cellPosition';
import { getOwnerTimetableId } from '@/lib/timetables/timetableOwners';
import { translate } from '@/locales/translate';
import type { LocationType, Weekday } from '@/types/primitives';

import { ClashBanner } from './ClashBanner';
import { ComparisonSummary } from './ComparisonSummary';
import { DayComparison } from './DayComparison';
import { Legend } from './Legend';
import { ResolveSheet } from './ResolveSheet';
import { WeekComparison } from './WeekComparison';

interface ComparisonBodyProps {
  comparison: Comparison;
  /** Null shows the whole week. */
  weekday: Weekday | null;
}

export function ComparisonBody({ comparison, weekday }: ComparisonBodyProps): ReactElement {
  const { student, semester, placements, clashes } = comparison;
  const navigation = useNavigation();
  const { canWrite } = useWriteAccess(student);
  const resolveClashes = useResolveClashes(comparison);
  const [selectedPositions, setSelectedPositions] = useState<readonly CellPosition[]>([]);
  const selectedClashes = intersectionWith(clashes, selectedPositions, isSamePosition);

  const name = getShortName(student.name);
  const timetableId = getOwnerTimetableId(student, semester.id);
  const timetableAction = {
    icon: canWrite ? Pencil : CalendarDays,
    label: translate(canWrite ? 'compare.editTimetable' : 'compare.openTimetable', { name }),
    onPress: () => navigation.navigate('TimetableEditor', { timetableId }),
  };

  function resolveSelectedClashes(location: LocationType): void {
    setSelectedPositions([]);
    void resolveClashes(selectedClashes, location);
  }

  if (placements.every(({ status }) => status === 'free')) {
    return (
      <EmptyState
        icon={CalendarDays}
        title={translate('compare.empty.noLessons')}
        message={translate('compare.empty.noLessonsHint', { name })}
        action={canWrite ? timetableAction : undefined}
      />
    );
  }

  const selectClash = canWrite
    ? (position: CellPosition) => setSelectedPositions([position])
    : undefined;
  return (
    <>
      <ClashBanner comparison={comparison} onResolveAll={() => setSelectedPositions(clashes)} />
      {weekday ? (
        <DayComparison comparison={comparison} weekday={weekday} onClashPress={selectClash} />
      ) : (
        <WeekComparison comparison={comparison} onClashPress={selectClash} />
      )}
      <DeferredContent>
        <Legend />
        <ComparisonSummary comparison={comparison} />
        <Button {...timetableAction} variant="dashed" />
      </DeferredContent>
      {canWrite && (
        <ResolveSheet
          comparison={comparison}
          clashes={selectedClashes}
          onResolve={resolveSelectedClashes}
          onClose={() => setSelectedPositions([])}
        />
      )}
    </>
  );
}
