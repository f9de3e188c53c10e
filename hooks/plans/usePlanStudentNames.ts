import { compact } from 'es-toolkit/array/compact';

import { useDocumentsById } from '@/hooks/data/useDocuments';
import { useOwnStudents } from '@/hooks/schedule/useOwnStudents';
import { formatShortNames } from '@/lib/format/shortNames';
import type { LessonPlan } from '@/types/teaching';

/** Example: "Mina, Owen". */
export function usePlanStudentNames(plan: Pick<LessonPlan, 'studentIds'>): string {
  const studentsById = useDocumentsById('students');
  return formatShortNames(
    compact(plan.studentIds.map((id) => studentsById.get(id))),
    useOwnStudents(),
  );
}
