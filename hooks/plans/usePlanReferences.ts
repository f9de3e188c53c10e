import { useMemo } from 'react';

import { useDocumentsById } from '@/hooks/data/useDocuments';
import type { PlanReferences } from '@/lib/plans/planContent';

export function usePlanReferences(): PlanReferences {
  const studentsById = useDocumentsById('students');
  const goalsById = useDocumentsById('goals');
  return useMemo(() => ({ studentsById, goalsById }), [studentsById, goalsById]);
}
