import { useMemo } from 'react';

import { sortByName } from '@/lib/text/search';
import type { Student } from '@/types/roster';

import { useSchedule } from '../schedule/useSchedule';
import { useMember } from '../session/useSession';

/** The unarchived students whom the user owns or co-teaches, sorted by name. */
export function useCaseloadStudents(): Student[] {
  const { userId } = useMember();
  const schedule = useSchedule();
  return useMemo(() => sortByName(schedule.getTeacherStudents(userId)), [schedule, userId]);
}
