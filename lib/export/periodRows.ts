import { groupBy } from 'es-toolkit/array/groupBy';
import { maxBy } from 'es-toolkit/array/maxBy';

import { WEEKDAYS } from '@/constants/enums';
import { type BellPeriod, getWeekdayBells } from '@/lib/calendar/bells';
import type { Calendar } from '@/lib/calendar/calendar';
import { formatWeekday } from '@/lib/format/dates';
import { formatShortTime } from '@/lib/format/times';
import type { TimeSpan } from '@/lib/time/clockTimes';
import type { CellPosition } from '@/lib/timetables/cellPosition';
import { translate } from '@/locales/translate';
import type { Weekday } from '@/types/primitives';

import type { GridEntry, GridRow } from './gridDocument';

/** Selects the periods and the bells of an exported week. */
export interface BellContext {
  calendar: Calendar;
  semesterId: string;
  grade: number | null;
}

interface BellGroup {
  weekdays: Weekday[];
  periods: BellPeriod[];
}

function formatSpan({ start, end }: TimeSpan): string {
  return `${formatShortTime(start)}–${formatShortTime(end)}`;
}

function getPeriodLabel({ label, number }: BellPeriod): string {
  return label || String(number);
}

/** Splits the week into the bells of most weekdays and the groups of weekdays that differ. */
function groupWeekdaysByBells({ calendar, semesterId, grade }: BellContext): {
  usualPeriods: BellPeriod[];
  exceptions: BellGroup[];
} {
  const days = WEEKDAYS.map((weekday) => ({
    weekday,
    ...getWeekdayBells(calendar, semesterId, weekday, grade),
  }));
  const daysByScheduleId = groupBy(days, ({ bellSchedule }) => bellSchedule?.id ?? '');
  const groups = Object.values(daysByScheduleId).map((groupDays) => ({
    weekdays: groupDays.map(({ weekday }) => weekday),
    periods: groupDays[0]?.periods ?? [],
  }));
  const usualGroup = maxBy(groups, ({ weekdays }) => weekdays.length);
  return {
    usualPeriods: usualGroup?.periods ?? [],
    exceptions: groups.filter((group) => group !== usualGroup),
  };
}

/** One row per regular period, with the times that apply on most weekdays. */
export function buildPeriodRows(
  context: BellContext,
  getEntries: (position: CellPosition) => GridEntry[],
): GridRow[] {
  const { usualPeriods } = groupWeekdaysByBells(context);
  return context.calendar.getSemesterSettings(context.semesterId).periods.map((period) => {
    const span = usualPeriods.find(({ number }) => number === period.number);
    return {
      label: getPeriodLabel(period),
      detail: span && formatSpan(span),
      cells: WEEKDAYS.map((weekday) => getEntries({ weekday, period: period.number })),
    };
  });
}

/** One note for each group of weekdays whose times differ from those of `buildPeriodRows`. */
export function listBellNotes(context: BellContext): string[] {
  return groupWeekdaysByBells(context).exceptions.map(({ weekdays, periods }) =>
    translate('exporting.otherBells', {
      weekdays: weekdays.map((weekday) => formatWeekday(weekday)).join(', '),
      times: periods
        .map((period) => `(${getPeriodLabel(period)}) ${formatSpan(period)}`)
        .join(' · '),
    }),
  );
}
