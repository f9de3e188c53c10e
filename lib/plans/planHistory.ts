import { createStandaloneLesson, isSameCourse, type PlanLink } from '@/lib/lessons/datedLesson';
import { isEarlierPosition, sortByPosition } from '@/lib/lessons/lessonPosition';
import { createSearchMatcher } from '@/lib/text/search';
import type { LessonPlan } from '@/types/teaching';

import { PLAN_SECTION_NAMES, type PlanReferences } from './planContent';

/** The latest of `plans` before `link` that has its subject and one of its students. */
export function findPreviousPlan(plans: readonly LessonPlan[], link: PlanLink): LessonPlan | null {
  const lesson = createStandaloneLesson(link);
  const earlierPlans = plans.filter(
    (plan) => isEarlierPosition(plan, lesson) && isSameCourse(createStandaloneLesson(plan), lesson),
  );
  return sortByPosition(earlierPlans).at(-1) ?? null;
}

/** Matches `query` against subject, sections, student names and goal texts. Latest first. */
export function searchPlans(
  plans: readonly LessonPlan[],
  query: string,
  { studentsById, goalsById }: PlanReferences,
): LessonPlan[] {
  const matchesQuery = createSearchMatcher(query);
  const matchingPlans = plans.filter((plan) =>
    matchesQuery(
      plan.subject,
      ...PLAN_SECTION_NAMES.map((name) => plan[name]),
      ...plan.studentIds.map((id) => studentsById.get(id)?.name ?? ''),
      ...plan.goalIds.map((id) => goalsById.get(id)?.text ?? ''),
    ),
  );
  return sortByPosition(matchingPlans).reverse();
}
