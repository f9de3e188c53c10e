import { useDocumentsBy } from '@/hooks/data/useDocuments';
import { useMember } from '@/hooks/session/useSession';
import type { LessonPlan } from '@/types/teaching';

export function useOwnPlans(): readonly LessonPlan[] {
  return useDocumentsBy('lessonPlans', 'authorId', useMember().userId);
}
