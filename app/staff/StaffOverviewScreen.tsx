import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useMemo, useState } from 'react';

import { ViewSwitch } from '@/components/compare/ViewSwitch';
import { ExportSheet } from '@/components/export/ExportSheet';
import { DayCoverageList } from '@/components/staff/overview/DayCoverageList';
import { StaffSetUpList } from '@/components/staff/overview/StaffSetUpList';
import { StaffWeekList } from '@/components/staff/overview/StaffWeekList';
import { StaffNameSheet } from '@/components/staff/StaffNameSheet';
import { GRID_GUTTER } from '@/components/timetables/gridMetrics';
import { LoadingState } from '@/components/ui/LoadingState';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { useBodyStyle } from '@/components/ui/screenLayout';
import { useDocuments } from '@/hooks/data/useDocuments';
import { useIsSchoolLoaded } from '@/hooks/data/useScopes';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import { useSchedule } from '@/hooks/schedule/useSchedule';
import type { GridDocument } from '@/lib/export/gridDocument';
import { buildStaffOverviewDocument } from '@/lib/export/staffDocuments';
import { sortByName } from '@/lib/text/search';
import { translate } from '@/locales/translate';
import type { Weekday } from '@/types/primitives';

export function StaffOverviewScreen(): ReactElement {
  const navigation = useNavigation();
  const schedule = useSchedule();
  const isSchoolLoaded = useIsSchoolLoaded();
  const { canWrite } = useWriteAccess();
  const staffDocuments = useDocuments('staff');
  const staffMembers = useMemo(() => sortByName(staffDocuments), [staffDocuments]);
  const [weekday, setWeekday] = useState<Weekday | null>(null);
  const [isAdding, setIsAdding] = useState(false);
  const [exportDocument, setExportDocument] = useState<GridDocument | null>(null);

  const semester = schedule.activeSemester;
  const hasGrid = isSchoolLoaded && semester !== null && staffMembers.length > 0;
  const isDayView = hasGrid && weekday !== null;
  const fab =
    canWrite && !isDayView
      ? { label: translate('staff.name.add'), onPress: () => setIsAdding(true) }
      : undefined;
  const listStyle = useBodyStyle({ wide: true, fab });
  const gridStyle = useBodyStyle({ wide: true, gutter: GRID_GUTTER, fab });
  const exportAction = hasGrid && {
    icon: Share,
    label: translate('exporting.title'),
    onPress: () => setExportDocument(buildStaffOverviewDocument(schedule, staffMembers, semester)),
  };

  function renderBody(): ReactElement {
    if (!isSchoolLoaded) return <LoadingState />;
    if (!hasGrid) return <StaffSetUpList staffMembers={staffMembers} contentStyle={listStyle} />;
    const listProps = { staffMembers, semesterId: semester.id };
    if (weekday)
      return <DayCoverageList {...listProps} weekday={weekday} contentStyle={listStyle} />;
    return <StaffWeekList {...listProps} contentStyle={gridStyle} />;
  }

  return (
    <ScreenFrame
      wide
      title={translate('staff.title')}
      subtitle={semester?.name}
      headerActions={exportAction ? [exportAction] : []}
      headerContent={hasGrid && <ViewSwitch weekday={weekday} onChange={setWeekday} />}
      fab={fab}
    >
      {renderBody()}
      {isAdding && (
        <StaffNameSheet
          onClose={() => setIsAdding(false)}
          onCreated={(staffId) => navigation.navigate('StaffDetail', { staffId })}
        />
      )}
      {exportDocument && (
        <ExportSheet document={exportDocument} onClose={() => setExportDocument(null)} />
      )}
    </ScreenFrame>
  );
}
