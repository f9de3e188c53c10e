import { useDocumentIndex, useDocumentsBy, useDocumentsById } from '@/hooks/data/useDocuments';
import { useMember } from '@/hooks/session/useSession';
import { type DatedLesson, findLessonLog, listLessonPlans } from '@/lib/lessons/datedLesson';
import { type LessonState, listStudentScores, type StudentScores } from '@/lib/lessons/scoring';
import type { LessonLog, LessonPlan } from '@/types/teaching';

/** The plans of `lesson` that are on this device, with the user's own first. */
export function useLessonPlans(lesson: DatedLesson): LessonPlan[] {
  const { userId } = useMember();
  return listLessonPlans(useDocumentsBy('lessonPlans', 'date', lesson.date), lesson, userId);
}

export function useLessonLog(lesson: DatedLesson): LessonLog | null {
  const { userId } = useMember();
  return findLessonLog(useDocumentsBy('lessonLogs', 'date', lesson.date), lesson, userId);
}

export function useStudentScores(state: LessonState): StudentScores[] {
  const { userId } = useMember();
  const studentsById = useDocumentsById('students');
  const goalsByStudentId = useDocumentIndex('goals', 'studentId');
  const evaluationsById = useDocumentsById('goalEvaluations');
  return listStudentScores({ ...state, userId, studentsById, goalsByStudentId, evaluationsById });
}
