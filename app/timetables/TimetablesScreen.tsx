import { type ReactElement, useState } from 'react';

import { StaffTimetableList } from '@/components/staff/StaffTimetableList';
import { TimetableList } from '@/components/timetables/list/TimetableList';
import { SetUpState } from '@/components/timetables/SetUpState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { useIsSchoolLoaded } from '@/hooks/data/useScopes';
import { useSchoolDate } from '@/hooks/schedule/useSchoolClock';
import { useMember } from '@/hooks/session/useSession';
import { useReadableSemesters } from '@/hooks/timetables/useReadableSemesters';
import { findTimetableSemester } from '@/lib/semesters/semesterStatus';
import { translate } from '@/locales/translate';

export function TimetablesScreen(): ReactElement {
  const { role } = useMember();
  const semesters = useReadableSemesters();
  const today = useSchoolDate();
  const isSchoolLoaded = useIsSchoolLoaded();
  const [selectedSemesterId, setSelectedSemesterId] = useState<string | null>(null);
  const semester =
    semesters.find(({ id }) => id === selectedSemesterId) ??
    findTimetableSemester(semesters, today);

  if (semester && role === 'staff') return <StaffTimetableList semester={semester} />;
  if (semester)
    return <TimetableList semester={semester} onSemesterChange={setSelectedSemesterId} />;
  return (
    <Screen title={translate('navigation.tabs.timetables')}>
      {isSchoolLoaded ? <SetUpState /> : <LoadingState />}
    </Screen>
  );
}
