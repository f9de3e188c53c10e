import { range } from 'es-toolkit/math/range';

import { getClockTime, getMinuteOfDay, LAST_MINUTE_OF_DAY } from '@/lib/time/clockTimes';
import type { PeriodSpan } from '@/types/calendar';
import type { ClockTime } from '@/types/primitives';

export interface DayLayout {
  firstBell: ClockTime;
  periodCount: number;
  lessonMinutes: number;
  breakMinutes: number;
  /** 0 means no lunch. */
  periodsBeforeLunch: number;
  /** Lunch replaces the break at its position. */
  lunchMinutes: number;
}

export const DEFAULT_DAY_LAYOUT: DayLayout = {
  firstBell: '09:00',
  periodCount: 6,
  lessonMinutes: 40,
  breakMinutes: 10,
  periodsBeforeLunch: 4,
  lunchMinutes: 50,
};

function getStartMinute(layout: DayLayout, periodIndex: number): number {
  const { firstBell, lessonMinutes, breakMinutes, periodsBeforeLunch, lunchMinutes } = layout;
  const isAfterLunch = periodsBeforeLunch > 0 && periodIndex >= periodsBeforeLunch;
  const lunchOffset = isAfterLunch ? lunchMinutes - breakMinutes : 0;
  return getMinuteOfDay(firstBell) + periodIndex * (lessonMinutes + breakMinutes) + lunchOffset;
}

export function endsBeforeMidnight(layout: DayLayout): boolean {
  const lastStartMinute = getStartMinute(layout, layout.periodCount - 1);
  return lastStartMinute + layout.lessonMinutes <= LAST_MINUTE_OF_DAY;
}

/** The generated periods take the first `layout.periodCount` of `periodNumbers`. */
export function generatePeriods(
  layout: DayLayout,
  periodNumbers: readonly number[] = range(1, layout.periodCount + 1),
): PeriodSpan[] {
  return periodNumbers.slice(0, layout.periodCount).map((number, index) => {
    const startMinute = getStartMinute(layout, index);
    return {
      number,
      start: getClockTime(startMinute),
      end: getClockTime(startMinute + layout.lessonMinutes),
    };
  });
}
