import { useDocumentIndex, useDocumentsBy, useDocumentsById } from '@/hooks/data/useDocuments';
import { useMember } from '@/hooks/session/useSession';
import { type DatedLesson, findLessonLog, listLessonPlans } from '@/lib/lessons/datedLesson';
import { listStudentScores, type StudentScores } from '@/lib/lessons/scoring';
import type { LessonLog, LessonPlan } from '@/types/teaching';

export interface LessonState {
  log: LessonLog | null;
  studentScores: StudentScores[];
}

/** The plans of `lesson` that are on this device, with the user's own first. */
export function useLessonPlans(lesson: DatedLesson): LessonPlan[] {
  const { userId } = useMember();
  return listLessonPlans(useDocumentsBy('lessonPlans', 'date', lesson.date), lesson, userId);
}

/** The user's log and scores for `lesson`. */
export function useLessonState(lesson: DatedLesson, plan: LessonPlan | null): LessonState {
  const { userId } = useMember();
  const log = findLessonLog(useDocumentsBy('lessonLogs', 'date', lesson.date), lesson, userId);
  const goalsByStudentId = useDocumentIndex('goals', 'studentId');
  const evaluationsById = useDocumentsById('goalEvaluations');
  const input = { lesson, plan, log, userId, goalsByStudentId, evaluationsById };
  return { log, studentScores: listStudentScores(input) };
}
