import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useMemo, useState } from 'react';

import { ExportSheet } from '@/components/export/ExportSheet';
import { GRID_GUTTER } from '@/components/timetables/gridMetrics';
import { TimetableRow } from '@/components/timetables/list/TimetableRow';
import { ListScreen } from '@/components/ui/ListScreen';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { useDocument } from '@/hooks/data/useDocuments';
import { useIsSchoolLoaded } from '@/hooks/data/useScopes';
import { useSchedule } from '@/hooks/schedule/useSchedule';
import { useMember } from '@/hooks/session/useSession';
import type { GridDocument } from '@/lib/export/gridDocument';
import { buildStaffWeekDocument } from '@/lib/export/staffDocuments';
import { buildStaffListItems } from '@/lib/staff/assignedOwners';
import { translate } from '@/locales/translate';
import type { Semester } from '@/types/calendar';

import { OwnWeekSection } from './OwnWeekSection';
import { UnlinkedAccountNotice } from './UnlinkedAccountNotice';

/** The Timetables tab of the role `staff`: the member's week, then their students and classes. */
export function StaffTimetableList({ semester }: { semester: Semester }): ReactElement {
  const schedule = useSchedule();
  const { staffId } = useMember();
  const staff = useDocument('staff', staffId);
  const isSchoolLoaded = useIsSchoolLoaded();
  const [exportDocument, setExportDocument] = useState<GridDocument | null>(null);
  const items = useMemo(
    () => (staff ? buildStaffListItems(schedule, staff, semester.id) : []),
    [schedule, staff, semester.id],
  );
  const header = { title: translate('navigation.tabs.timetables'), eyebrow: semester.name };

  if (!staff || !isSchoolLoaded)
    return (
      <Screen {...header}>
        {isSchoolLoaded && staffId === null ? (
          <UnlinkedAccountNotice isEmptyState />
        ) : (
          <LoadingState />
        )}
      </Screen>
    );

  const exportAction = {
    icon: Share,
    label: translate('exporting.title'),
    onPress: () => setExportDocument(buildStaffWeekDocument(schedule, staff, semester)),
  };
  return (
    <>
      <ListScreen
        {...header}
        gutter={GRID_GUTTER}
        headerActions={[exportAction]}
        data={items}
        keyExtractor={({ owner }) => owner.id}
        renderItem={({ item }) => <TimetableRow {...item} semesterId={semester.id} />}
      >
        <OwnWeekSection staffId={staff.id} semester={semester} />
      </ListScreen>
      {exportDocument && (
        <ExportSheet document={exportDocument} onClose={() => setExportDocument(null)} />
      )}
    </>
  );
}
