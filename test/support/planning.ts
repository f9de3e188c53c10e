import { groupBy } from 'es-toolkit/array';

import { WEEKDAYS } from '@/constants/enums';
import type { PlanningData } from '@/lib/plans/planner';
import type { ScheduleData } from '@/lib/schedule/schedule';
import { getWeekday } from '@/lib/time/dates';
import type { LessonLog, LessonPlan } from '@/types/teaching';
import type { Slot } from '@/types/timetable';

import { buildLessonPlan, buildStudent } from './builders';
import { buildSchedule, buildStudentSlot } from './schedules';

/** Defaults to student1's Math on Monday in period 1, which teacher1 teaches. */
export function buildMathSlot(overrides: Partial<Slot> = {}) {
  return buildStudentSlot('student1', {
    subject: 'Math',
    location: 'special',
    weekday: 1,
    period: 1,
    ...overrides,
  });
}

/** A plan for the default Math slot of `date`. Its id is `plan-{date}`. */
export function buildMathPlan(date: string, overrides: Partial<LessonPlan> = {}) {
  const period = overrides.period ?? 1;
  const slot = buildMathSlot({ weekday: getWeekday(date) ?? 1, period });
  return buildLessonPlan({ id: `plan-${date}`, date, period, slotId: slot.id, ...overrides });
}

/** Defaults to Math in period 1 of every weekday, from 2026-08-31 to 2026-12-18. */
export function buildPlanningData({
  plans = [],
  logs = [],
  ...scheduleData
}: Partial<ScheduleData> & { plans?: LessonPlan[]; logs?: LessonLog[] } = {}): PlanningData {
  const slots = WEEKDAYS.map((weekday) => buildMathSlot({ weekday }));
  return {
    schedule: buildSchedule({ students: [buildStudent()], slots, ...scheduleData }),
    user: { userId: 'teacher1', role: 'teacher', staffId: null },
    plansByDate: groupBy(plans, (plan) => plan.date),
    logsByDate: groupBy(logs, (log) => log.date),
  };
}

export function indexById<Item extends { id: string }>(items: Item[]) {
  return new Map(items.map((item) => [item.id, item]));
}
