import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import { useCalendar } from '@/hooks/schedule/useCalendar';
import { useSchoolDate } from '@/hooks/schedule/useSchoolClock';
import { useActivateSemester } from '@/hooks/semesters/useActivateSemester';
import { findUnfinishedSemester } from '@/lib/semesters/semesterStatus';
import { translate } from '@/locales/translate';
import type { Semester } from '@/types/calendar';

function ActivateNextBanner({
  title,
  semester,
}: {
  title: string;
  semester: Semester;
}): ReactElement {
  const { activateSemester } = useActivateSemester(semester);
  return (
    <Banner
      icon={CalendarCheck}
      title={title}
      message={translate('semesters.next.activate', { name: semester.name })}
      action={{ label: translate('semesters.next.action'), onPress: activateSemester }}
    />
  );
}

/** Appears after the active semester's last day. */
export function NextSemesterNotice(): ReactElement | null {
  const navigation = useNavigation();
  const calendar = useCalendar();
  const today = useSchoolDate();
  const { canWrite } = useWriteAccess('admin');
  const { activeSemester } = calendar;
  if (!canWrite || !activeSemester || today <= activeSemester.endDate) return null;

  const title = translate('semesters.next.title', { name: activeSemester.name });
  const nextSemester = findUnfinishedSemester(calendar, today);
  if (nextSemester) return <ActivateNextBanner title={title} semester={nextSemester} />;
  return (
    <Banner
      icon={CalendarPlus}
      title={title}
      message={translate('semesters.next.create')}
      action={{
        label: translate('semesters.next.action'),
        onPress: () => navigation.navigate('SemesterEditor', {}),
      }}
    />
  );
}
