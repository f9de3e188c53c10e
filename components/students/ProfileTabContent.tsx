import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { StudentGoalsTab } from '@/components/goals/StudentGoalsTab';
import { StudentRecordsTab } from '@/components/records/StudentRecordsTab';
import { useBodyStyle } from '@/components/ui/screenLayout';
import { SPACING } from '@/constants/theme';
import type { Student } from '@/types/roster';

import { StudentTimetableTab } from './StudentTimetableTab';

export const PROFILE_TABS = ['timetable', 'goals', 'records'] as const;

interface ProfileTabContentProps {
  student: Student;
  tab: (typeof PROFILE_TABS)[number];
}

export function ProfileTabContent({ student, tab }: ProfileTabContentProps): ReactElement {
  const bodyStyle = useBodyStyle();
  // The records are a virtualized list, which must not be nested in a scroll view.
  if (tab === 'records') return <StudentRecordsTab student={student} />;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[bodyStyle, { gap: SPACING.gap }]}
    >
      {tab === 'timetable' && <StudentTimetableTab student={student} />}
      {tab === 'goals' && <StudentGoalsTab student={student} />}
    </ScrollView>
  );
}
