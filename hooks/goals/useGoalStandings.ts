import { groupBy } from 'es-toolkit/array/groupBy';
import { useDeferredValue, useMemo } from 'react';

import {
  getGoalStanding,
  listGoalStandings,
  type GoalStanding,
  type StandingContext,
} from '@/lib/goals/standing';
import type { Goal } from '@/types/teaching';

import { useDocumentIndex, useDocumentsBy } from '../data/useDocuments';
import { useScopes, type LoadStatus, type ScopeRequest } from '../data/useScopes';
import { useSchoolDate } from '../schedule/useSchoolClock';
import { useSchool } from '../session/useSession';

function useStandingContext(): StandingContext {
  const today = useSchoolDate();
  const { timeZone } = useSchool();
  return useMemo(() => ({ today, timeZone }), [today, timeZone]);
}

/** Loads the goals and evaluations of the given students. */
export function useGoalScopes(studentIds: readonly string[]): LoadStatus {
  return useScopes(
    studentIds.flatMap((studentId): ScopeRequest[] => [
      { collection: 'goals', studentId },
      { collection: 'goalEvaluations', studentId },
    ]),
  );
}

export function useGoalStanding(goal: Goal): GoalStanding {
  // Deferred, so that redrawing a long history does not delay the closing of the evaluation sheet.
  const evaluations = useDeferredValue(useDocumentsBy('goalEvaluations', 'goalId', goal.id));
  const context = useStandingContext();
  return useMemo(() => getGoalStanding(goal, evaluations, context), [goal, evaluations, context]);
}

/** One student's goals of every status, from the data on this device. */
export function useGoalStandings(studentId: string): GoalStanding[] {
  const goals = useDocumentsBy('goals', 'studentId', studentId);
  const evaluations = useDocumentsBy('goalEvaluations', 'studentId', studentId);
  const context = useStandingContext();
  return useMemo(
    () =>
      listGoalStandings(
        goals,
        groupBy(evaluations, ({ goalId }) => goalId),
        context,
      ),
    [goals, evaluations, context],
  );
}

export function useCaseloadStandings(studentIds: readonly string[]): GoalStanding[] {
  const goalsByStudentId = useDocumentIndex('goals', 'studentId');
  // Deferred, so that recomputing the whole caseload does not delay a score on a covering screen.
  const evaluationsByGoalId = useDeferredValue(useDocumentIndex('goalEvaluations', 'goalId'));
  const context = useStandingContext();
  return useMemo(() => {
    const goals = studentIds.flatMap((studentId) => goalsByStudentId[studentId] ?? []);
    return listGoalStandings(goals, evaluationsByGoalId, context);
  }, [studentIds, goalsByStudentId, evaluationsByGoalId, context]);
}
