import type { Semester } from '@/types/calendar';

import { useCalendar } from '../schedule/useCalendar';
import { useSchoolDate } from '../schedule/useSchoolClock';

/** The semester that started most recently, which during a break is the one that just ended. */
export function useCurrentSemester(): Semester | null {
  const { semesters } = useCalendar();
  const today = useSchoolDate();
  return semesters.filter(({ startDate }) => startDate <= today).at(-1) ?? null;
}
