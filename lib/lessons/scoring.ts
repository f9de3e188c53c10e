import { sortBy } from 'es-toolkit/array/sortBy';
import { union } from 'es-toolkit/array/union';

import { getLessonEvaluationId } from '@/lib/documents/ids';
import type { Student } from '@/types/roster';
import type { Goal, GoalEvaluation, LessonLog, LessonPlan } from '@/types/teaching';

import type { DatedLesson } from './datedLesson';

export interface GoalScore {
  goal: Goal;
  /** The user's score in this lesson. */
  evaluation: GoalEvaluation | null;
}

export interface StudentScores {
  studentId: string;
  isAbsent: boolean;
  scores: GoalScore[];
}

export interface ScoreCounts {
  goalCount: number;
  scoredCount: number;
}

export interface LessonState {
  lesson: DatedLesson;
  plan: LessonPlan | null;
  log: LessonLog | null;
  /** Also lists the active goals that `plan` does not link. */
  includesUnlinkedGoals?: boolean;
}

interface ScoringInput extends LessonState {
  userId: string;
  studentsById: ReadonlyMap<string, Student>;
  goalsByStudentId: Readonly<Record<string, readonly Goal[]>>;
  evaluationsById: ReadonlyMap<string, GoalEvaluation>;
}

function findEvaluation(goal: Goal, input: ScoringInput): GoalEvaluation | null {
  const { date, period } = input.lesson;
  if (period === null) return null;
  const id = getLessonEvaluationId({ goalId: goal.id, date, period, authorId: input.userId });
  return input.evaluationsById.get(id) ?? null;
}

function isGoalOffered(goal: Goal, { plan, includesUnlinkedGoals }: ScoringInput): boolean {
  if (goal.status !== 'active') return false;
  return includesUnlinkedGoals || plan === null || plan.goalIds.includes(goal.id);
}

function hasLessonHistory({ isAbsent, scores }: StudentScores): boolean {
  return isAbsent || scores.some(({ evaluation }) => evaluation !== null);
}

/**
 * For each student, the plan's active goals, or all active goals when there is no plan. A goal
 * that was scored in this lesson stays listed after it is achieved, dropped or unlinked. An
 * archived student is listed only with a score or an absence in this lesson.
 */
export function listStudentScores(input: ScoringInput): StudentScores[] {
  const { lesson, plan, log, goalsByStudentId, studentsById } = input;
  const studentScores = union(lesson.studentIds, plan?.studentIds ?? []).map((studentId) => ({
    studentId,
    isAbsent: log?.absentStudentIds.includes(studentId) ?? false,
    scores: sortBy(goalsByStudentId[studentId] ?? [], ['createdAt', 'id'])
      .map((goal) => ({ goal, evaluation: findEvaluation(goal, input) }))
      .filter(({ goal, evaluation }) => evaluation !== null || isGoalOffered(goal, input)),
  }));
  return studentScores.filter(
    (scores) => !studentsById.get(scores.studentId)?.archived || hasLessonHistory(scores),
  );
}

/** Excludes the goals of absent students. */
export function countScores(studentScores: readonly StudentScores[]): ScoreCounts {
  const scores = studentScores.flatMap((student) => (student.isAbsent ? [] : student.scores));
  return {
    goalCount: scores.length,
    scoredCount: scores.filter(({ evaluation }) => evaluation !== null).length,
  };
}
