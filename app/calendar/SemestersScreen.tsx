import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { NextSemesterNotice } from '@/components/semesters/NextSemesterNotice';
import { NoSemestersState } from '@/components/semesters/NoSemestersState';
import { SemesterCard } from '@/components/semesters/SemesterCard';
import { SettingsReadOnlyLine } from '@/components/semesters/SettingsReadOnlyLine';
import { Banner } from '@/components/ui/Banner';
import { Screen } from '@/components/ui/Screen';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import { useCalendar } from '@/hooks/schedule/useCalendar';
import { useSchool } from '@/hooks/session/useSession';
import { findOverlapIssue } from '@/lib/semesters/dateIssues';
import { translate } from '@/locales/translate';
import type { Semester } from '@/types/calendar';

export function SemestersScreen(): ReactElement {
  const navigation = useNavigation();
  const school = useSchool();
  const { semesters } = useCalendar();
  const { canWrite } = useWriteAccess('admin');
  const addAction = {
    icon: Plus,
    label: translate('semesters.add'),
    onPress: () => navigation.navigate('SemesterEditor', {}),
  };

  function renderSemester(semester: Semester): ReactElement {
    // The form prevents overlaps, except between semesters that were saved concurrently.
    const overlap = findOverlapIssue(
      semester,
      semesters.filter(({ id }) => id !== semester.id),
    );
    return (
      <SemesterCard
        key={semester.id}
        semester={semester}
        showsYears
        onPress={() => navigation.navigate('SemesterCalendar', { semesterId: semester.id })}
      >
        {overlap && <Banner tone="warning" message={overlap.message} />}
      </SemesterCard>
    );
  }

  return (
    <Screen
      title={translate('semesters.title')}
      subtitle={school.name}
      fab={canWrite && semesters.length > 0 ? addAction : undefined}
    >
      <SettingsReadOnlyLine />
      <NextSemesterNotice />
      {semesters.length === 0 && <NoSemestersState />}
      {[...semesters].reverse().map(renderSemester)}
    </Screen>
  );
}
