import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactElement, useState } from 'react';
import { FlatList } from 'react-native';

import { SearchField } from '@/components/fields/SearchField';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useSchedule } from '@/hooks/schedule/useSchedule';
import { useSemesterTimetables } from '@/hooks/timetables/useSemesterTimetables';
import type { TimetableEditor } from '@/hooks/timetables/useTimetableEditor';
import { useTimetableOwners } from '@/hooks/timetables/useTimetableOwners';
import { useToast } from '@/hooks/ui/useToast';
import { createSearchMatcher } from '@/lib/text/search';
import { copyTimetable, type OwnerSemester } from '@/lib/timetables/copyTimetables';
import { buildSlotCell } from '@/lib/timetables/gridCells';
import {
  describeOwner,
  getOwnerSlots,
  type TimetableOwner,
} from '@/lib/timetables/timetableOwners';
import { translate } from '@/locales/translate';

import { SemesterChips } from '../SemesterChips';
import { SemesterLoadState } from '../SemesterLoadState';
import { WeekThumbnail } from '../WeekThumbnail';

interface StartFromSheetProps {
  target: OwnerSemester;
  dispatch: TimetableEditor['dispatch'];
  onClose: () => void;
}

export function StartFromSheet({ target, dispatch, onClose }: StartFromSheetProps): ReactElement {
  const schedule = useSchedule();
  const { showToast } = useToast();
  const [semesterId, setSemesterId] = useState(target.semesterId);
  const [query, setQuery] = useState('');
  const loadStatus = useSemesterTimetables(semesterId);
  const { periods } = schedule.getSemesterSettings(semesterId);
  const matchesQuery = createSearchMatcher(query);
  const sourceOwners = useTimetableOwners().filter((owner) => {
    const isTarget = owner.id === target.owner.id && semesterId === target.semesterId;
    return (
      !isTarget && matchesQuery(owner.name) && getOwnerSlots(schedule, owner, semesterId).length > 0
    );
  });

  function copyFromOwner(owner: TimetableOwner): void {
    const { slots, omittedSlotCount } = copyTimetable(schedule, { owner, semesterId }, target);
    onClose();
    dispatch({ type: 'replaceSlots', slots });
    const copiedText = translate('timetables.startFrom.copied', {
      count: slots.length,
      name: owner.name,
    });
    if (omittedSlotCount === 0) showToast(copiedText);
    else
      showToast(translate('timetables.omittedSlots', { count: omittedSlotCount }), {
        tone: 'warning',
        title: copiedText,
      });
  }

  function renderSource(owner: TimetableOwner): ReactElement {
    const cells = getOwnerSlots(schedule, owner, semesterId).map(buildSlotCell);
    return (
      <ListRow
        title={owner.name}
        subtitle={describeOwner(schedule, owner)}
        leading={<WeekThumbnail periods={periods} cells={cells} />}
        onPress={() => copyFromOwner(owner)}
      />
    );
  }

  return (
    <Sheet
      hasList
      title={translate('timetables.startFrom.title')}
      subtitle={translate('timetables.startFrom.hint')}
      onClose={onClose}
    >
      {schedule.semesters.length > 1 && (
        <SemesterChips semesters={schedule.semesters} value={semesterId} onChange={setSemesterId} />
      )}
      <SearchField label={translate('common.search')} value={query} onChange={setQuery} />
      {loadStatus === 'loaded' ? (
        <FlatList
          data={sourceOwners}
          renderItem={({ item }) => renderSource(item)}
          windowSize={3}
          keyboardShouldPersistTaps="handled"
          ListEmptyComponent={
            <EmptyState
              icon={CalendarDays}
              title={translate('timetables.startFrom.emptyTitle')}
              message={translate('timetables.startFrom.emptyMessage')}
            />
          }
        />
      ) : (
        <SemesterLoadState status={loadStatus} />
      )}
    </Sheet>
  );
}
