import { compact } from 'es-toolkit/array/compact';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { type ReactElement, useState } from 'react';

import { ExportSheet } from '@/components/export/ExportSheet';
import { GRID_GUTTER } from '@/components/timetables/gridMetrics';
import { SetUpState } from '@/components/timetables/SetUpState';
import { ActionMenu } from '@/components/ui/ActionMenu';
import { DeferredContent } from '@/components/ui/DeferredContent';
import { Screen } from '@/components/ui/Screen';
import { useSchedule } from '@/hooks/schedule/useSchedule';
import { useCanManageDocument } from '@/hooks/data/useCanManageDocument';
import type { GridDocument } from '@/lib/export/gridDocument';
import { buildStaffWeekDocument } from '@/lib/export/staffDocuments';
import { getStaffWeek } from '@/lib/schedule/staffWeek';
import { formatWeeklyHours } from '@/lib/staff/weekSummary';
import { translate } from '@/locales/translate';
import type { Staff } from '@/types/roster';

import { EditFooter } from '../EditFooter';
import { StaffNameSheet } from '../StaffNameSheet';
import { AccountSection } from './AccountSection';
import { AssignStudentsSheet } from './AssignStudentsSheet';
import { RemoveStaffSheet } from './RemoveStaffSheet';
import { StudentsSection } from './StudentsSection';
import { WeekSection } from './WeekSection';

interface StaffDetailProps {
  staff: Staff;
  onRemoved: () => void;
}

export function StaffDetail({ staff, onRemoved }: StaffDetailProps): ReactElement {
  const schedule = useSchedule();
  const canManage = useCanManageDocument(staff);
  const [sheetName, setSheetName] = useState<'menu' | 'rename' | 'remove' | 'students' | null>(
    null,
  );
  const [exportDocument, setExportDocument] = useState<GridDocument | null>(null);
  const closeSheet = (): void => setSheetName(null);
  const semester = schedule.activeSemester;

  const headerActions = compact([
    semester && {
      icon: Share,
      label: translate('exporting.title'),
      onPress: () => setExportDocument(buildStaffWeekDocument(schedule, staff, semester)),
    },
    canManage && {
      icon: Ellipsis,
      label: translate('common.moreActions'),
      onPress: () => setSheetName('menu'),
    },
  ]);
  const menuActions = [
    { icon: Pencil, label: translate('staff.name.rename'), onPress: () => setSheetName('rename') },
    {
      icon: UserRoundX,
      label: translate('staff.remove.action'),
      isDestructive: true,
      onPress: () => setSheetName('remove'),
    },
  ];

  return (
    <Screen
      title={staff.name}
      subtitle={
        semester ? formatWeeklyHours(getStaffWeek(schedule, staff.id, semester.id)) : undefined
      }
      gutter={GRID_GUTTER}
      headerActions={headerActions}
      footer={
        <EditFooter
          label={translate('staff.students.assign')}
          onPress={() => setSheetName('students')}
        />
      }
    >
      {semester ? <WeekSection staff={staff} semester={semester} /> : <SetUpState />}
      <DeferredContent>
        <StudentsSection staff={staff} />
        <AccountSection staff={staff} />
      </DeferredContent>
      {sheetName === 'menu' && (
        <ActionMenu title={staff.name} actions={menuActions} onClose={closeSheet} />
      )}
      {sheetName === 'rename' && <StaffNameSheet staff={staff} onClose={closeSheet} />}
      {sheetName === 'remove' && (
        <RemoveStaffSheet staff={staff} onRemoved={onRemoved} onClose={closeSheet} />
      )}
      {sheetName === 'students' && <AssignStudentsSheet staff={staff} onClose={closeSheet} />}
      {exportDocument && (
        <ExportSheet document={exportDocument} onClose={() => setExportDocument(null)} />
      )}
    </Screen>
  );
}
