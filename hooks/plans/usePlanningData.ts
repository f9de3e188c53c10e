import { useMemo } from 'react';

import { useDocumentIndex } from '@/hooks/data/useDocuments';
import { useSchedule } from '@/hooks/schedule/useSchedule';
import { useMember } from '@/hooks/session/useSession';
import type { PlanningData } from '@/lib/plans/planner';

export function usePlanningData(): PlanningData {
  const schedule = useSchedule();
  const user = useMember();
  const plansByDate = useDocumentIndex('lessonPlans', 'date');
  const logsByDate = useDocumentIndex('lessonLogs', 'date');
  return useMemo(
    () => ({ schedule, user, plansByDate, logsByDate }),
    [schedule, user, plansByDate, logsByDate],
  );
}
