import { useMemo } from 'react';

import { useDocuments } from '@/hooks/data/useDocuments';
import { useMember, useSchool } from '@/hooks/session/useSession';
import type { UserSchedule } from '@/lib/schedule/publicLesson';

import { useSchedule } from './useSchedule';

export function useUserSchedule(): UserSchedule {
  const schedule = useSchedule();
  const user = useMember();
  const { timeZone } = useSchool();
  const students = useDocuments('students');
  return useMemo(
    () => ({ schedule, user, timeZone, students }),
    [schedule, user, timeZone, students],
  );
}
