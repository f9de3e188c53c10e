import { useNavigation } from '@react-navigation/native';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Columns2 from 'lucide-react-native/icons/columns-2';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';

import { OptionSheet } from '@/components/fields/OptionSheet';
import { SearchField } from '@/components/fields/SearchField';
import { ListScreen } from '@/components/ui/ListScreen';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import { useSchedule } from '@/hooks/schedule/useSchedule';
import { useMember } from '@/hooks/session/useSession';
import { useTimetableLoadStatus } from '@/hooks/timetables/useTimetableLoadStatus';
import { useTimetableOwners } from '@/hooks/timetables/useTimetableOwners';
import { buildListItems } from '@/lib/timetables/listItems';
import { getSemesterOptions } from '@/lib/timetables/semesterOptions';
import { getDefaultOwnerType } from '@/lib/timetables/timetableOwners';
import { translate } from '@/locales/translate';
import type { Semester } from '@/types/calendar';
import type { TimetableKey } from '@/types/timetable';

import { CopySemesterSheet } from './CopySemesterSheet';
import { ListEmptyState } from './ListEmptyState';
import { NewTimetableMenu } from './NewTimetableMenu';
import { SemesterNotices } from './SemesterNotices';
import { TimetableRow } from './TimetableRow';

interface TimetableListProps {
  semester: Semester;
  onSemesterChange: (semesterId: string) => void;
}

const OWNER_TYPES: readonly TimetableKey['ownerType'][] = ['class', 'student'];

export function TimetableList({ semester, onSemesterChange }: TimetableListProps): ReactElement {
  const navigation = useNavigation();
  const schedule = useSchedule();
  const owners = useTimetableOwners();
  const { userId } = useMember();
  const { canWrite } = useWriteAccess();
  const loadStatus = useTimetableLoadStatus(semester.id);
  const isLoaded = loadStatus === 'loaded';
  const [selectedOwnerType, setOwnerType] = useState<TimetableKey['ownerType'] | null>(null);
  const ownerType = selectedOwnerType ?? (isLoaded ? getDefaultOwnerType(owners) : 'class');
  const [sheetName, setSheetName] = useState<'semester' | 'create' | 'copy' | null>(null);
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText);
  const items = useMemo(
    () => buildListItems(schedule, owners, { ownerType, query, userId }),
    [schedule, owners, ownerType, query, userId],
  );

  const canCreate = canWrite && isLoaded;
  const earlierSemesters = schedule.semesters.filter(
    ({ startDate }) => startDate < semester.startDate,
  );
  const closeSheet = (): void => setSheetName(null);
  const openCopySheet = (): void => setSheetName('copy');
  const onCopySemester = canCreate && earlierSemesters.length > 0 ? openCopySheet : undefined;

  function selectSemester(semesterId: string): void {
    closeSheet();
    onSemesterChange(semesterId);
  }

  const headerActions = [
    {
      icon: Columns2,
      label: translate('timetables.compare'),
      onPress: () => navigation.navigate('Compare', { semesterId: semester.id }),
    },
    {
      icon: CalendarRange,
      label: translate('timetables.list.chooseSemester'),
      onPress: () => setSheetName('semester'),
    },
  ];
  const createAction = {
    label: translate('timetables.create.title'),
    onPress: () => setSheetName('create'),
  };

  return (
    <>
      <ListScreen
        title={translate('navigation.tabs.timetables')}
        eyebrow={semester.name}
        headerActions={headerActions}
        headerContent={
          <SegmentedTabs
            variant="header"
            label={translate('timetables.list.tabsLabel')}
            options={OWNER_TYPES.map((value) => ({
              value,
              label: translate(`timetables.list.${value}.tab`),
            }))}
            value={ownerType}
            onChange={setOwnerType}
          />
        }
        fab={canCreate ? createAction : undefined}
        data={isLoaded ? items : []}
        keyExtractor={({ owner }) => owner.id}
        renderItem={({ item }) => <TimetableRow {...item} semesterId={semester.id} />}
        emptyState={<ListEmptyState ownerType={ownerType} loadStatus={loadStatus} query={query} />}
      >
        <SemesterNotices
          semester={semester}
          onSemesterChange={onSemesterChange}
          onCopySemester={onCopySemester}
        />
        {owners.length > 0 && (
          <SearchField
            label={translate(`timetables.list.${ownerType}.search`)}
            value={searchText}
            onChange={setSearchText}
          />
        )}
      </ListScreen>
      {sheetName === 'semester' && (
        <OptionSheet
          role="radio"
          title={translate('timetables.semester')}
          options={getSemesterOptions(schedule.semesters)}
          selectedValues={[semester.id]}
          onSelect={selectSemester}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'create' && (
        <NewTimetableMenu
          semester={semester}
          onCopySemester={onCopySemester}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'copy' && (
        <CopySemesterSheet
          targetSemester={semester}
          earlierSemesters={earlierSemesters}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
