import { range } from 'es-toolkit/math/range';
import { useCalendars } from 'expo-localization';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Calendar, type CalendarProps } from 'react-native-calendars';

import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Layout';
import { SPACING } from '@/constants/theme';
import { useCalendar } from '@/hooks/schedule/useCalendar';
import { useSchoolDate } from '@/hooks/schedule/useSchoolClock';
import { formatDate } from '@/lib/format/dates';
import { getMonthMarkings } from '@/lib/semesters/dayMarkings';
import { addDays, getMonthRange, getWeekStart, type IsoMonth } from '@/lib/time/dates';
import type { Semester } from '@/types/calendar';
import type { IsoDate } from '@/types/primitives';

import { DayCell } from './DayCell';

interface MonthGridProps {
  semester: Semester;
  month: IsoMonth;
  onSelectDate: (date: IsoDate) => void;
}

const DAYS_PER_WEEK = 7;

/** The library reads its theme only on mount, so `DayCell` draws everything that has a color. */
const CALENDAR_THEME: CalendarProps['theme'] = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
};

/** `firstDay` is 0 for a week that starts on Sunday. */
function WeekdayHeader({ firstDay }: { firstDay: number }): ReactElement {
  const sunday = addDays(getWeekStart(useSchoolDate()), -1);
  return (
    <Row aria-hidden gap={0} style={styles.header}>
      {range(DAYS_PER_WEEK).map((columnIndex) => (
        <AppText
          key={columnIndex}
          flex
          variant="small"
          weight="semibold"
          align="center"
          maxFontSizeMultiplier={1.2}
        >
          {formatDate(addDays(sunday, firstDay + columnIndex), 'weekdayShort')}
        </AppText>
      ))}
    </Row>
  );
}

export function MonthGrid({ semester, month, onSelectDate }: MonthGridProps): ReactElement {
  const settings = useCalendar().getSemesterSettings(semester.id);
  const today = useSchoolDate();
  // expo-localization numbers weekdays from 1 (Sunday), and react-native-calendars from 0.
  const firstDay = (useCalendars()[0].firstWeekday ?? 1) - 1;
  return (
    <Calendar
      key={month}
      current={getMonthRange(month).startDate}
      firstDay={firstDay}
      hideExtraDays
      disableMonthChange
      markedDates={getMonthMarkings(month, { semester, settings, today })}
      customHeader={WeekdayHeader}
      dayComponent={DayCell}
      onDayPress={({ dateString }) => onSelectDate(dateString)}
      theme={CALENDAR_THEME}
      style={styles.calendar}
    />
  );
}

const styles = StyleSheet.create({
  calendar: { paddingLeft: 0, paddingRight: 0 },
  header: { paddingBottom: SPACING.tiny },
});
