import { compact } from 'es-toolkit/array/compact';

import { addDays, type DateRange } from '@/lib/time/dates';
import { translate } from '@/locales/translate';
import type { IsoDate } from '@/types/primitives';
import type { Goal, GoalEvaluation } from '@/types/teaching';

export type RangeName = 'fourWeeks' | 'semester' | 'previousSemester' | 'all';

export interface RangeOption {
  value: RangeName;
  label: string;
  range: DateRange;
}

const FOUR_WEEK_DAY_COUNT = 28;

function getFourWeekRange(today: IsoDate): DateRange {
  return { startDate: addDays(today, 1 - FOUR_WEEK_DAY_COUNT), endDate: today };
}

/** The shortest range that contains `firstDate` and every date in `otherDates`. */
export function getEnclosingRange(firstDate: IsoDate, otherDates: readonly IsoDate[]): DateRange {
  return {
    startDate: otherDates.reduce(
      (earliest, date) => (date < earliest ? date : earliest),
      firstDate,
    ),
    endDate: otherDates.reduce((latest, date) => (date > latest ? date : latest), firstDate),
  };
}

/** Covers the goal's whole history and its target, and `today` while the goal is active. */
export function getFullRange(
  goal: Goal,
  evaluations: readonly GoalEvaluation[],
  today: IsoDate,
): DateRange {
  const dates = compact([goal.baseline, ...evaluations, ...goal.teachingChanges]).map(
    ({ date }) => date,
  );
  return getEnclosingRange(goal.targetDate, goal.status === 'active' ? [today, ...dates] : dates);
}

/** Omits each semester option whose range is null. */
export function listRangeOptions(
  today: IsoDate,
  semesterRange: DateRange | null,
  fullRange: DateRange,
  previousSemesterRange: DateRange | null = null,
): RangeOption[] {
  const createOption = (value: RangeName, { startDate, endDate }: DateRange): RangeOption => ({
    value,
    label: translate(`goals.chart.ranges.${value}`),
    range: { startDate, endDate },
  });
  return compact([
    createOption('fourWeeks', getFourWeekRange(today)),
    semesterRange && createOption('semester', semesterRange),
    previousSemesterRange && createOption('previousSemester', previousSemesterRange),
    createOption('all', fullRange),
  ]);
}
