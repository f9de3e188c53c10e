import { useScrollToTop } from '@react-navigation/native';
import { compact } from 'es-toolkit/array/compact';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactElement, useRef } from 'react';
import type { ScrollView } from 'react-native';

import { useBellAction } from '@/components/announcements/useBellAction';
import { DaySection } from '@/components/today/DaySection';
import { Banner } from '@/components/ui/Banner';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { WeekdayPills } from '@/components/ui/WeekdayPills';
import { useIsSchoolLoaded } from '@/hooks/data/useScopes';
import { useCalendar } from '@/hooks/schedule/useCalendar';
import { useSchoolClock } from '@/hooks/schedule/useSchoolClock';
import { useMember, useSchool } from '@/hooks/session/useSession';
import { useSelectedDate } from '@/hooks/today/useSelectedDate';
import { getSemesterWeekNumber } from '@/lib/calendar/schoolDays';
import { formatDate } from '@/lib/format/dates';
import { addDays, getWeekDates, getWeekday, getWeekStart } from '@/lib/time/dates';
import { formatGreeting } from '@/lib/today/headings';
import { translate } from '@/locales/translate';

import { TODAY_NOTICES } from './noticeRegistry';

export function TodayScreen(): ReactElement {
  const bellAction = useBellAction();
  const member = useMember();
  const school = useSchool();
  const { activeSemester } = useCalendar();
  const isSchoolLoaded = useIsSchoolLoaded();
  const { date: today, time } = useSchoolClock();
  const { date, defaultDate, selectDate } = useSelectedDate(today);
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  const weekStart = getWeekStart(date);
  const weekNumber = activeSemester && getSemesterWeekNumber(activeSemester, date);
  const weekLabel = weekNumber && translate('today.week', { number: weekNumber });
  return (
    <Screen
      eyebrow={compact([school.name, weekLabel]).join(' · ')}
      title={formatGreeting(member.displayName, time)}
      headerActions={[bellAction]}
      headerContent={
        <WeekdayPills
          value={getWeekday(date)}
          dates={getWeekDates(date)}
          onChange={(weekday) => selectDate(addDays(weekStart, weekday - 1))}
        />
      }
      scrollRef={scrollRef}
    >
      {TODAY_NOTICES.map(
        ({ roles, Component }, index) =>
          isSchoolLoaded && roles.includes(member.role) && <Component key={index} />,
      )}
      {date === defaultDate && date !== today && (
        <Banner
          icon={CalendarDays}
          message={translate('today.weekendNote', { date: formatDate(date, 'withWeekday') })}
        />
      )}
      {weekStart !== getWeekStart(defaultDate) && (
        <Banner
          icon={CalendarDays}
          message={translate('today.otherWeekNote', { date: formatDate(date, 'withWeekday') })}
          action={{ label: translate('today.backToToday'), onPress: () => selectDate(defaultDate) }}
        />
      )}
      {isSchoolLoaded ? (
        <DaySection
          date={date}
          currentTime={date === today ? time : null}
          onSelectDate={selectDate}
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
