import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import { memo, type ReactElement, useMemo } from 'react';

import { DeferredContent } from '@/components/ui/DeferredContent';
import { IconBox } from '@/components/ui/IconBox';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useWriteAccess } from '@/hooks/data/useWriteAccess';
import { useCalendar } from '@/hooks/schedule/useCalendar';
import { useMember } from '@/hooks/session/useSession';
import { countSchoolDays } from '@/lib/calendar/schoolDays';
import { summarizeBells } from '@/lib/periods/scheduleText';
import { isDateInRange, type IsoMonth } from '@/lib/time/dates';
import { translate } from '@/locales/translate';
import type { CalendarDay, Semester } from '@/types/calendar';
import type { IsoDate } from '@/types/primitives';

import { ActivationPrompt } from './ActivationPrompt';
import type { DateSelection } from './DateSheet';
import { EntryList } from './EntryList';
import { MonthCard } from './MonthCard';
import { MonthCountsCard } from './MonthCountsCard';
import { SemesterCard } from './SemesterCard';
import { SettingsReadOnlyLine } from './SettingsReadOnlyLine';

interface CalendarBodyProps {
  semester: Semester;
  month: IsoMonth;
  onChangeMonth: (month: IsoMonth) => void;
  onSelect: (selection: DateSelection) => void;
}

/** Memoized, so that opening a sheet does not render the month again. */
export const CalendarBody = memo(function CalendarBody({
  semester,
  month,
  onChangeMonth,
  onSelect,
}: CalendarBodyProps): ReactElement {
  const navigation = useNavigation();
  const calendar = useCalendar();
  const { role } = useMember();
  const { canWrite } = useWriteAccess('admin');
  const counts = useMemo(() => countSchoolDays(calendar, semester), [calendar, semester]);
  const settings = calendar.getSemesterSettings(semester.id);

  function selectEntry(entry: CalendarDay): void {
    onSelect({ sheet: 'form', date: entry.startDate, entry });
  }

  function selectDate(date: IsoDate): void {
    const entries = settings.calendarDays.filter((entry) => isDateInRange(date, entry));
    const dayOff = entries.find(({ bellScheduleId }) => bellScheduleId === null);
    if (!canWrite) onSelect({ sheet: 'preview', date });
    else if (dayOff) selectEntry(dayOff);
    else onSelect({ sheet: entries.length > 0 ? 'menu' : 'form', date });
  }

  return (
    <>
      <SemesterCard semester={semester}>
        {canWrite && !semester.active && <ActivationPrompt semester={semester} />}
      </SemesterCard>
      <MonthCard
        semester={semester}
        month={month}
        monthCounts={counts.months}
        onChangeMonth={onChangeMonth}
        onSelectDate={selectDate}
      />
      <SettingsReadOnlyLine />
      {role === 'admin' && (
        <ListCard>
          <ListRow
            title={translate('periods.title')}
            subtitle={summarizeBells(settings)}
            leading={<IconBox icon={Clock} tone="orange" size={38} />}
            onPress={() => navigation.navigate('PeriodTimes', { semesterId: semester.id })}
          />
        </ListCard>
      )}
      <DeferredContent>
        <SectionLabel label={translate('semesters.calendar.entries')} />
        <EntryList settings={settings} onSelectEntry={canWrite ? selectEntry : undefined} />
        <SectionLabel label={translate('semesters.calendar.byMonth')} />
        <MonthCountsCard counts={counts} />
      </DeferredContent>
    </>
  );
});
