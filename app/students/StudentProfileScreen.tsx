import { CommonActions, useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactElement, useState } from 'react';

import { MissingStudentScreen } from '@/components/students/MissingStudentScreen';
import { PROFILE_TABS, ProfileTabContent } from '@/components/students/ProfileTabContent';
import { StudentMenu } from '@/components/students/StudentMenu';
import { StudentTimetableLinks } from '@/components/students/StudentTimetableLinks';
import { TeachersSheet } from '@/components/students/TeachersSheet';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import type { HeaderAction } from '@/components/ui/ScreenHeader';
import { SegmentedTabs } from '@/components/ui/SegmentedTabs';
import { useDocument } from '@/hooks/data/useDocuments';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import { useRouteParams } from '@/hooks/navigation/useRouteParams';
import { useSchedule } from '@/hooks/schedule/useSchedule';
import { useMember } from '@/hooks/session/useSession';
import { useCanManageDocument } from '@/hooks/data/useCanManageDocument';
import { describeOwner } from '@/lib/timetables/timetableOwners';
import { translate } from '@/locales/translate';

const TAB_OPTIONS = PROFILE_TABS.map((tab) => ({
  value: tab,
  label: translate(`students.profile.tabs.${tab}`),
}));

export function StudentProfileScreen(): ReactElement {
  const { studentId, tab: requestedTab } = useRouteParams<'StudentProfile'>();
  const navigation = useNavigation();
  const schedule = useSchedule();
  const student = useDocument('students', studentId);
  const isStaff = useMember().role === 'staff';
  const { canWrite } = useWriteAccess(student);
  const canManageTeachers = useCanManageDocument(student);
  const [openSheet, setOpenSheet] = useState<'menu' | 'teachers' | null>(null);
  if (!student || (isStaff && student.archived)) return <MissingStudentScreen />;

  const isTabAllowed = !isStaff && requestedTab && PROFILE_TABS.includes(requestedTab);
  const selectedTab = isTabAllowed ? requestedTab : 'timetable';
  const menuAction: HeaderAction = {
    icon: Ellipsis,
    label: translate('common.moreActions'),
    onPress: () => setOpenSheet('menu'),
  };
  return (
    <ScreenFrame
      title={student.name}
      subtitle={describeOwner(schedule, student)}
      headerActions={canWrite || canManageTeachers ? [menuAction] : []}
      headerContent={
        !isStaff && (
          <SegmentedTabs
            variant="header"
            label={translate('students.profile.tabs.label')}
            options={TAB_OPTIONS}
            value={selectedTab}
            onChange={(tab) => navigation.dispatch(CommonActions.setParams({ tab }))}
          />
        )
      }
      footer={
        selectedTab === 'timetable' &&
        schedule.activeSemester && (
          <StudentTimetableLinks student={student} semesterId={schedule.activeSemester.id} />
        )
      }
    >
      <ProfileTabContent key={`${student.id}/${selectedTab}`} student={student} tab={selectedTab} />
      {openSheet === 'menu' && (
        <StudentMenu
          student={student}
          onOpenTeachers={() => setOpenSheet('teachers')}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'teachers' && (
        <TeachersSheet
          collection="students"
          document={student}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </ScreenFrame>
  );
}
