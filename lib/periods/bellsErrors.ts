import type { SemesterSettings } from '@/lib/calendar/calendar';
import { findScheduleTie } from '@/lib/calendar/ties';
import { formatTime } from '@/lib/format/times';
import { doTimeSpansOverlap } from '@/lib/time/clockTimes';
import { translate } from '@/locales/translate';
import type { PeriodSpan } from '@/types/calendar';

import { findSchedule, getSchedulePeriods, REGULAR_SCHEDULE_ID } from './bellsDraft';
import { describeTie } from './scheduleText';

/** Validates `period` against the lower-numbered members of `periods`. Periods may touch. */
export function findPeriodError(
  period: PeriodSpan,
  periods: readonly PeriodSpan[],
): string | undefined {
  if (period.end <= period.start) {
    const values = { number: period.number, time: formatTime(period.start) };
    return translate('periods.errors.reversed', values);
  }
  const earlierPeriod = periods
    .filter(({ number, start, end }) => number < period.number && start < end && end > period.start)
    .at(-1);
  if (!earlierPeriod) return undefined;
  return translate(
    doTimeSpansOverlap(period, earlierPeriod)
      ? 'periods.errors.overlap'
      : 'periods.errors.outOfOrder',
    { number: earlierPeriod.number, time: formatTime(earlierPeriod.end) },
  );
}

/** An error of a named schedule as a whole: it is empty, or it ties with another. */
export function findScheduleError(
  settings: SemesterSettings,
  scheduleId: string,
): string | undefined {
  const schedule = findSchedule(settings, scheduleId);
  if (!schedule) return undefined;
  if (getSchedulePeriods(settings, scheduleId).length === 0) {
    return translate('periods.errors.noPeriods');
  }
  const tie = findScheduleTie(schedule, settings);
  return tie ? describeTie(tie) : undefined;
}

export function listInvalidScheduleIds(settings: SemesterSettings): string[] {
  const scheduleIds = [REGULAR_SCHEDULE_ID, ...settings.bellSchedules.map(({ id }) => id)];
  return scheduleIds.filter((scheduleId) => {
    const periods = getSchedulePeriods(settings, scheduleId);
    const hasPeriodError = periods.some((period) => findPeriodError(period, periods));
    return hasPeriodError || findScheduleError(settings, scheduleId) !== undefined;
  });
}
