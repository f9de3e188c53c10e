import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Coffee from 'lucide-react-native/icons/coffee';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { SetUpState } from '@/components/timetables/SetUpState';
import { EmptyState } from '@/components/ui/EmptyState';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import { useSchedule } from '@/hooks/schedule/useSchedule';
import { useMember } from '@/hooks/session/useSession';
import type { SchoolDayStatus } from '@/lib/calendar/dateStatus';
import { formatWeekday } from '@/lib/format/dates';
import { hasTimetable } from '@/lib/schedule/userDay';
import { translate } from '@/locales/translate';
import type { Student } from '@/types/roster';
import type { Membership } from '@/types/school';

interface NoLessonsStateProps {
  status: SchoolDayStatus;
  filterStudent: Student | undefined;
}

function getNoTimetableHint({ role, staffId }: Membership): string {
  if (role !== 'staff') return translate('today.empty.noTimetableHint');
  if (staffId === null) return translate('today.empty.noTimetableUnlinkedHint');
  return translate('today.empty.noTimetableStaffHint');
}

/** A school day without entries, for the user or for `filterStudent`. */
export function NoLessonsState({ status, filterStudent }: NoLessonsStateProps): ReactElement {
  const navigation = useNavigation();
  const schedule = useSchedule();
  const member = useMember();
  const { canWrite } = useWriteAccess();
  const semesterId = status.semester.id;

  if (schedule.getSemesterSettings(semesterId).periods.length === 0)
    return <SetUpState semesterId={semesterId} />;

  if (hasTimetable(schedule, member, semesterId)) {
    return (
      <EmptyState
        icon={Coffee}
        title={translate('today.empty.noLessons', { weekday: formatWeekday(status.weekday) })}
        message={
          filterStudent
            ? translate('today.empty.noStudentLessonsHint', { name: filterStudent.name })
            : translate('today.empty.noLessonsHint')
        }
      />
    );
  }

  const hasEarlierSemester = schedule.semesters[0]?.id !== semesterId;
  const hasStudents = schedule.getTeacherStudents(member.userId).length > 0;
  const canCopy = canWrite && hasEarlierSemester && hasStudents;
  const createAction = {
    label: translate('today.empty.create'),
    icon: Plus,
    onPress: () => navigation.navigate('Tabs', { screen: 'Timetables' }),
  };
  return (
    <EmptyState
      icon={CalendarDays}
      title={translate('today.empty.noTimetable')}
      message={canCopy ? translate('today.empty.noTimetableCopyHint') : getNoTimetableHint(member)}
      action={canWrite ? createAction : undefined}
    />
  );
}
