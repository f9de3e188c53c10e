import { union } from 'es-toolkit/array/union';

import { LIMITS } from '@/constants/limits';
import { findSemester } from '@/lib/calendar/dateStatus';
import { listSchoolDays } from '@/lib/calendar/schoolDays';
import { createPlanLink, type DatedLesson, type PlanLink } from '@/lib/lessons/datedLesson';
import { isEarlierPosition } from '@/lib/lessons/lessonPosition';
import type { IsoDate } from '@/types/primitives';
import type { LessonPlan } from '@/types/teaching';

import { listCourseLessons } from './courseLessons';
import {
  getPlannerEntry,
  type PlannerEntry,
  type PlanningData,
  resolvePlanLesson,
} from './planner';

export interface PlanMove {
  plan: LessonPlan;
  target: DatedLesson;
}

export interface MoveOptions {
  /** Moves the plan to the subject's first later lesson that has no plan. */
  directMove: PlanMove;
  /** Moves the plan and each of the user's plans before that lesson by one lesson. */
  shiftMoves: PlanMove[];
}

/** The subject's later untaught lessons in the semester, ending with the first that has no plan. */
function listEntriesUntilUnplanned(
  data: PlanningData,
  plan: LessonPlan,
  today: IsoDate,
): PlannerEntry[] {
  const startDate = plan.date > today ? plan.date : today;
  const semester = findSemester(data.schedule, startDate);
  if (!semester) return [];

  // The slot of a standalone plan may have moved to an earlier period of the same date.
  const isStandalone = resolvePlanLesson(data, plan).scheduled === null;
  const entries: PlannerEntry[] = [];
  for (const date of listSchoolDays(data.schedule, { startDate, endDate: semester.endDate })) {
    const dayEntries = listCourseLessons(data, plan, date)
      .filter((lesson) => isStandalone || isEarlierPosition(plan, lesson))
      .map((lesson) => getPlannerEntry(data, lesson));
    for (const entry of dayEntries) {
      if (entry.status === 'unplanned') return [...entries, entry];
      if (entry.status === 'planned' && entry.plan?.authorId === data.user.userId)
        entries.push(entry);
    }
  }
  return [];
}

/** Null when the subject has no unplanned lesson from `today` to the end of the semester. */
export function findMoveOptions(
  data: PlanningData,
  plan: LessonPlan,
  today: IsoDate,
): MoveOptions | null {
  const entries = listEntriesUntilUnplanned(data, plan, today);
  const unplannedEntry = entries.at(-1);
  if (!unplannedEntry) return null;
  return {
    directMove: { plan, target: unplannedEntry.lesson },
    shiftMoves: entries.map((entry, index) => ({
      plan: entries[index - 1]?.plan ?? plan,
      target: entry.lesson,
    })),
  };
}

/** A moved plan keeps its students, and so all of its goals, and gains those of `target`. */
export function buildMoveFields({ plan, target }: PlanMove): PlanLink {
  const studentIds = union(plan.studentIds, target.studentIds).slice(0, LIMITS.planStudentCount);
  return { ...createPlanLink(target), studentIds };
}
