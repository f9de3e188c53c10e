import { getMinutesBetween, isTimeInSpan, type TimeSpan } from '@/lib/time/clockTimes';
import type { ClockTime } from '@/types/primitives';

export interface PeriodProgress {
  /** At least 1. */
  minutesLeft: number;
  /** From 0 inclusive to 1 exclusive. */
  elapsedFraction: number;
}

/** The first of `periods` that contains `time`. Lessons are accepted too. */
export function findCurrentPeriod<Period extends TimeSpan>(
  periods: readonly Period[],
  time: ClockTime,
): Period | null {
  return periods.find((period) => isTimeInSpan(time, period)) ?? null;
}

/** Null unless `period` contains `time`. */
export function getPeriodProgress(period: TimeSpan, time: ClockTime): PeriodProgress | null {
  if (!isTimeInSpan(time, period)) return null;
  return {
    minutesLeft: getMinutesBetween(time, period.end),
    elapsedFraction:
      getMinutesBetween(period.start, time) / getMinutesBetween(period.start, period.end),
  };
}
