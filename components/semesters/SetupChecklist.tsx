import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';

import { ChecklistCard, type ChecklistStep } from '@/components/today/ChecklistCard';
import { useDocuments } from '@/hooks/data/useDocuments';
import { useMembers } from '@/hooks/data/useMembers';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import { useCalendar } from '@/hooks/schedule/useCalendar';
import { findDefaultSemester } from '@/lib/semesters/semesterStatus';
import { getSetupProgress } from '@/lib/semesters/setupProgress';
import { translate } from '@/locales/translate';

export function SetupChecklist(): ReactElement | null {
  const navigation = useNavigation();
  const calendar = useCalendar();
  const { canWrite } = useWriteAccess('admin');
  const isDoneByStep = getSetupProgress(calendar, useMembers(), useDocuments('inviteCodes'));
  if (!canWrite) return null;

  const semester = findDefaultSemester(calendar);
  const steps: ChecklistStep[] = [
    {
      title: translate('semesters.checklist.semester'),
      hint: semester
        ? translate('semesters.checklist.activateHint', { name: semester.name })
        : translate('semesters.checklist.semesterHint'),
      icon: CalendarDays,
      tone: 'indigo',
      isDone: isDoneByStep.semester,
      onPress: () =>
        semester
          ? navigation.navigate('SemesterCalendar', { semesterId: semester.id })
          : navigation.navigate('SemesterEditor', {}),
    },
    {
      title: translate('semesters.checklist.periods'),
      hint: translate('semesters.checklist.periodsHint'),
      icon: Clock,
      tone: 'orange',
      isDone: isDoneByStep.periods,
      onPress: () => navigation.navigate('PeriodTimes', {}),
    },
    {
      title: translate('semesters.checklist.invite'),
      hint: translate('semesters.checklist.inviteHint'),
      icon: UserPlus,
      tone: 'purple',
      isDone: isDoneByStep.invite,
      onPress: () => navigation.navigate('InviteCodes'),
    },
  ];
  return <ChecklistCard title={translate('semesters.checklist.title')} steps={steps} />;
}
