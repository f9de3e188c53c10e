import CalendarOff from 'lucide-react-native/icons/calendar-off';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { useIsSchoolLoaded } from '@/hooks/data/useScopes';
import { useCalendar } from '@/hooks/schedule/useCalendar';
import { translate } from '@/locales/translate';
import type { Student } from '@/types/roster';

import { StudentAccessNotice } from './StudentAccessNotice';
import { StudentSummaryCard } from './StudentSummaryCard';
import { StudentWeek } from './StudentWeek';

export function StudentTimetableTab({ student }: { student: Student }): ReactElement {
  const { activeSemester } = useCalendar();
  const isSchoolLoaded = useIsSchoolLoaded();
  if (!isSchoolLoaded) return <LoadingState />;
  return (
    <>
      <StudentAccessNotice student={student} />
      <StudentSummaryCard student={student} />
      {activeSemester ? (
        <StudentWeek student={student} semester={activeSemester} />
      ) : (
        <EmptyState
          icon={CalendarOff}
          title={translate('students.profile.noSemester')}
          message={translate('students.profile.noSemesterMessage')}
        />
      )}
    </>
  );
}
