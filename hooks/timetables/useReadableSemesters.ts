import type { Semester } from '@/types/calendar';

import { useCalendar } from '../schedule/useCalendar';
import { useMember } from '../session/useSession';

/** Support staff sync the timetables of the active semester only. */
export function useReadableSemesters(): readonly Semester[] {
  const { semesters } = useCalendar();
  const { role } = useMember();
  return role === 'staff' ? semesters.filter(({ active }) => active) : semesters;
}
