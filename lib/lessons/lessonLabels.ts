import { compact } from 'es-toolkit/array/compact';

import { formatDate } from '@/lib/format/dates';
import { translate } from '@/locales/translate';

import type { DatedLesson } from './datedLesson';
import type { LessonPosition } from './lessonPosition';

type LabeledPosition = LessonPosition & Partial<Pick<DatedLesson, 'scheduled'>>;

const NUMERIC_LABEL_PATTERN = /^\d+$/;

/** Example: "Period 2", or "Advisory" for a period whose `label` is not a number. */
export function formatPeriodName(periodNumber: number, label: string = ''): string {
  if (label !== '' && !NUMERIC_LABEL_PATTERN.test(label)) return label;
  return translate('lessons.period', { period: label || periodNumber });
}

/** Example: "Tue, Oct 13 · Period 2". */
export function formatLessonPosition({ date, period, scheduled }: LabeledPosition): string {
  const periodName = period !== null && formatPeriodName(period, scheduled?.periodLabel);
  return compact([formatDate(date, 'withWeekday'), periodName]).join(' · ');
}
