import { compact } from 'es-toolkit/array/compact';

import type { ScheduleTie } from '@/lib/calendar/ties';
import { formatDate, formatWeekday } from '@/lib/format/dates';
import { formatGrade, formatShortGrade } from '@/lib/format/names';
import { translate } from '@/locales/translate';

import type { BellsDraft, ScheduleDraft } from './bellsDraft';

export function describeTie(tie: ScheduleTie): string {
  const { name } = tie.otherSchedule;
  switch (tie.kind) {
    case 'everyday':
      return translate('periods.ties.everyday', { name });
    case 'weekday':
      return translate('periods.ties.weekday', { name, weekday: formatWeekday(tie.weekday) });
    case 'date':
      return translate('periods.ties.date', { name, date: formatDate(tie.date) });
  }
}

export function formatScheduleGrades(grades: readonly number[]): string {
  const [firstGrade] = grades;
  if (firstGrade === undefined) return translate('periods.schedule.allGrades');
  if (grades.length === 1) return formatGrade(firstGrade);
  return translate('periods.schedule.gradeList', {
    grades: grades.map(formatShortGrade).join(', '),
  });
}

/** Example: "Every Wednesday · 2 dates". */
export function formatRecurrence({ everyday, weekdays }: ScheduleDraft, dateCount: number): string {
  const weekdayNames = weekdays.map((weekday) => formatWeekday(weekday)).join(', ');
  const parts = compact([
    everyday && translate('periods.schedule.everyday'),
    weekdayNames && translate('periods.schedule.everyWeekday', { weekdays: weekdayNames }),
    dateCount > 0 && translate('periods.schedule.dateCount', { count: dateCount }),
  ]);
  return parts.join(' · ') || translate('periods.schedule.noDates');
}

/** The count of bell schedules includes the regular one. */
export function summarizeBells({ periods, bellSchedules }: BellsDraft): string {
  if (periods.length === 0) return translate('periods.notSet');
  return bellSchedules.length === 0
    ? translate('periods.periodCount', { count: periods.length })
    : translate('periods.scheduleCount', { count: bellSchedules.length + 1 });
}
