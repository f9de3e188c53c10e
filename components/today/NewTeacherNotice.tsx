import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Target from 'lucide-react-native/icons/target';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';

import { useDocumentIndex } from '@/hooks/data/useDocuments';
import { useScopes } from '@/hooks/data/useScopes';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import { useOwnStudents } from '@/hooks/schedule/useOwnStudents';
import { useSchedule } from '@/hooks/schedule/useSchedule';
import { useSchoolDate } from '@/hooks/schedule/useSchoolClock';
import { useMember, useSchool } from '@/hooks/session/useSession';
import { hasTimetable } from '@/lib/schedule/userDay';
import { getDaysBetween } from '@/lib/time/dates';
import { getZonedDateTime } from '@/lib/time/zones';
import { translate } from '@/locales/translate';

import { ChecklistCard, type ChecklistStep } from './ChecklistCard';

/** A teacher without a caseload never completes the steps, so the checklist expires. */
const CHECKLIST_DAY_COUNT = 30;

export function NewTeacherNotice(): ReactElement | null {
  const { canWrite } = useWriteAccess();
  const today = useSchoolDate();
  const joinDate = getZonedDateTime(useMember().joinedAt, useSchool().timeZone).date;
  if (!canWrite || getDaysBetween(joinDate, today) >= CHECKLIST_DAY_COUNT) return null;
  return <TeacherChecklist />;
}

function TeacherChecklist(): ReactElement | null {
  const navigation = useNavigation();
  const schedule = useSchedule();
  const member = useMember();
  const students = useOwnStudents();
  const goalsByStudentId = useDocumentIndex('goals', 'studentId');
  const loadStatus = useScopes(students.map(({ id }) => ({ collection: 'goals', studentId: id })));
  if (loadStatus === 'loading') return null;

  const { activeSemester } = schedule;
  const [firstStudent] = students;
  const steps: ChecklistStep[] = [
    {
      title: translate('today.firstSteps.timetable'),
      hint: translate('today.firstSteps.timetableHint'),
      icon: CalendarDays,
      tone: 'indigo',
      isDone: activeSemester !== null && hasTimetable(schedule, member, activeSemester.id),
      onPress: () => navigation.navigate('Tabs', { screen: 'Timetables' }),
    },
    {
      title: translate('today.firstSteps.students'),
      hint: translate('today.firstSteps.studentsHint'),
      icon: UserPlus,
      tone: 'fuchsia',
      isDone: students.length > 0,
      onPress: () => navigation.navigate('StudentEditor', {}),
    },
    {
      title: translate('today.firstSteps.goal'),
      hint: translate('today.firstSteps.goalHint'),
      icon: Target,
      tone: 'teal',
      isDone: students.some(({ id }) => id in goalsByStudentId),
      onPress: () =>
        firstStudent
          ? navigation.navigate('StudentProfile', { studentId: firstStudent.id, tab: 'goals' })
          : navigation.navigate('Tabs', { screen: 'Students' }),
    },
  ];
  return <ChecklistCard title={translate('today.firstSteps.title')} steps={steps} hidesDoneSteps />;
}
