import type { Student } from '@/types/roster';
import type { Goal } from '@/types/teaching';

export const PLAN_SECTION_NAMES = ['activities', 'materials', 'evaluation'] as const;

type GoalsById = ReadonlyMap<string, Goal>;

/** The documents that plans refer to by id. */
export interface PlanReferences {
  studentsById: ReadonlyMap<string, Student>;
  goalsById: GoalsById;
}

// Both filters keep an id that is missing from `goalsById`: its goal may not be downloaded yet.

/** Removes the goals of students who are not in `studentIds`. */
export function filterStudentGoalIds(
  goalIds: readonly string[],
  studentIds: readonly string[],
  goalsById: GoalsById,
): string[] {
  return goalIds.filter((goalId) => {
    const goal = goalsById.get(goalId);
    return !goal || studentIds.includes(goal.studentId);
  });
}

/** Removes achieved and dropped goals, and those of students who are not in `studentIds`. */
export function filterReusableGoalIds(
  goalIds: readonly string[],
  studentIds: readonly string[],
  goalsById: GoalsById,
): string[] {
  return filterStudentGoalIds(goalIds, studentIds, goalsById).filter((goalId) => {
    const goal = goalsById.get(goalId);
    return !goal || goal.status === 'active';
  });
}
