import { useMember } from '@/hooks/session/useSession';
import type { Student } from '@/types/roster';

import { useSchedule } from './useSchedule';

/** The students whom the signed-in member owns or co-teaches, excluding archived students. */
export function useOwnStudents(): readonly Student[] {
  return useSchedule().getTeacherStudents(useMember().userId);
}
