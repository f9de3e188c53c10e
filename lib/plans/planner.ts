import { compact } from 'es-toolkit/array/compact';
import { sortBy } from 'es-toolkit/array/sortBy';

import {
  createDatedLesson,
  createStandaloneLesson,
  type DatedLesson,
  findLessonLog,
  isPlanOfLesson,
  listLessonPlans,
  type PlanLink,
} from '@/lib/lessons/datedLesson';
import type { ScheduleUser } from '@/lib/schedule/dayEntries';
import { findLesson } from '@/lib/schedule/lessons';
import type { Schedule } from '@/lib/schedule/types';
import { getUserDay, type UserDay } from '@/lib/schedule/userDay';
import type { IsoDate } from '@/types/primitives';
import type { LessonLog, LessonPlan } from '@/types/teaching';

export interface PlanningData {
  schedule: Schedule;
  user: ScheduleUser;
  /** Includes other authors' plans. */
  plansByDate: Readonly<Record<IsoDate, readonly LessonPlan[]>>;
  logsByDate: Readonly<Record<IsoDate, readonly LessonLog[]>>;
}

export type PlanStatus = 'unplanned' | 'planned' | 'taught';

export interface PlannerEntry {
  lesson: DatedLesson;
  /** The user's plan, or else a co-teacher's. */
  plan: LessonPlan | null;
  status: PlanStatus;
}

export interface PlannerDay extends UserDay {
  entries: PlannerEntry[];
}

export function listOwnPlans(data: PlanningData, date: IsoDate): LessonPlan[] {
  return (data.plansByDate[date] ?? []).filter((plan) => plan.authorId === data.user.userId);
}

function createEntry(
  data: PlanningData,
  lesson: DatedLesson,
  plan: LessonPlan | null,
): PlannerEntry {
  const log = findLessonLog(data.logsByDate[lesson.date] ?? [], lesson, data.user.userId);
  if (log?.taught) return { lesson, plan, status: 'taught' };
  return { lesson, plan, status: plan ? 'planned' : 'unplanned' };
}

export function getPlannerEntry(data: PlanningData, lesson: DatedLesson): PlannerEntry {
  const [plan = null] = listLessonPlans(
    data.plansByDate[lesson.date] ?? [],
    lesson,
    data.user.userId,
  );
  return createEntry(data, lesson, plan);
}

/** Identifies an entry among the entries of all dates. */
export function getEntryKey({ lesson, plan }: PlannerEntry): string {
  return [lesson.date, lesson.scheduled?.slotId, plan?.id].join('/');
}

/** The scheduled lesson that `plan` is linked to, or else a standalone lesson built from `plan`. */
export function resolvePlanLesson({ schedule, user }: PlanningData, plan: PlanLink): DatedLesson {
  const slotLesson = plan.slotId === null ? null : findLesson(schedule, plan.date, plan.slotId);
  const scheduledLesson = compact([slotLesson, ...getUserDay(schedule, user, plan.date).ownLessons])
    .map((lesson) => createDatedLesson(plan.date, lesson))
    .find((lesson) => isPlanOfLesson(plan, lesson));
  return scheduledLesson ?? createStandaloneLesson(plan);
}

/** The user's own lessons on `date`, and each of their plans that none of those lessons shows. */
export function getPlannerDay(data: PlanningData, date: IsoDate): PlannerDay {
  const userDay = getUserDay(data.schedule, data.user, date);
  const lessonEntries = userDay.ownLessons.map((lesson) =>
    getPlannerEntry(data, createDatedLesson(date, lesson)),
  );
  const planEntries = listOwnPlans(data, date)
    .filter((plan) => lessonEntries.every((entry) => entry.plan !== plan))
    .map((plan) => createEntry(data, resolvePlanLesson(data, plan), plan));
  const entries = sortBy([...lessonEntries, ...planEntries], [({ lesson }) => lesson.period ?? 0]);
  return { ...userDay, entries };
}

export function filterDayByStudent(day: PlannerDay, studentId: string): PlannerDay {
  const entries = day.entries.filter(
    ({ lesson, plan }) =>
      lesson.studentIds.includes(studentId) || plan?.studentIds.includes(studentId),
  );
  return { ...day, entries };
}
