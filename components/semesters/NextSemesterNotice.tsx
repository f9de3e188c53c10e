import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import { useCalendar } from '@/hooks/schedule/useCalendar';
import { useSchoolDate } from '@/hooks/schedule/useSchoolClock';
import { useActivateSemester } from '@/hooks/semesters/useActivateSemester';
import { formatDate } from '@/lib/format/dates';
import { findUnfinishedSemester } from '@/lib/semesters/semesterStatus';
import { addDays, getDaysBetween } from '@/lib/time/dates';
import { translate } from '@/locales/translate';
import type { Semester } from '@/types/calendar';

const NOTICE_DAY_COUNT = 14;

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

/** Asks for a next semester near the active one's end, and for its activation after that end. */
export function NextSemesterNotice(): ReactElement | null {
  const navigation = useNavigation();
  const calendar = useCalendar();
  const today = useSchoolDate();
  const { canWrite } = useWriteAccess('admin');
  if (!canWrite || !calendar.activeSemester) return null;

  const { name, endDate } = calendar.activeSemester;
  if (getDaysBetween(today, endDate) > NOTICE_DAY_COUNT) return null;

  const hasEnded = today > endDate;
  const title = hasEnded
    ? translate('semesters.next.title', { name })
    : translate('semesters.next.endingTitle', { name, date: formatDate(endDate) });
  const nextSemester = findUnfinishedSemester(calendar, hasEnded ? today : addDays(endDate, 1));
  if (nextSemester)
    return hasEnded ? <ActivateNextBanner title={title} semester={nextSemester} /> : null;
  return (
    <Banner
      icon={CalendarPlus}
      title={title}
      message={translate('semesters.next.create')}
      action={{
        label: translate(hasEnded ? 'semesters.next.action' : 'semesters.next.addAction'),
        onPress: () => navigation.navigate('SemesterEditor', {}),
      }}
    />
  );
}
