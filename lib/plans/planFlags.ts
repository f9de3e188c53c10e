import type { Calendar } from '@/lib/calendar/calendar';
import { getDateStatus } from '@/lib/calendar/dateStatus';
import { sortByPosition } from '@/lib/lessons/lessonPosition';
import type { IsoDate } from '@/types/primitives';
import type { LessonPlan } from '@/types/teaching';

/** The `plans` that fall on a day off on or after `today`, earliest first. */
export function listDayOffPlans(
  calendar: Calendar,
  plans: readonly LessonPlan[],
  today: IsoDate,
): LessonPlan[] {
  return sortByPosition(
    plans.filter(({ date }) => date >= today && getDateStatus(calendar, date).kind === 'dayOff'),
  );
}

/** Why `plan` has no scheduled lesson. Null for a school day's plan that never had a slot. */
export function getStandalonePlanFlag(
  calendar: Calendar,
  plan: LessonPlan,
): 'dayOff' | 'noSchool' | 'notOnTimetable' | null {
  const { kind } = getDateStatus(calendar, plan.date);
  if (kind === 'dayOff') return 'dayOff';
  if (kind !== 'schoolDay') return 'noSchool';
  return plan.slotId === null ? null : 'notOnTimetable';
}
