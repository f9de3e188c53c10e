import { useMemo } from 'react';

import { useSchedule } from '@/hooks/schedule/useSchedule';
import { getStaffWeek, type StaffWeek } from '@/lib/schedule/staffWeek';

export function useStaffWeek(staffId: string, semesterId: string): StaffWeek {
  const schedule = useSchedule();
  return useMemo(
    () => getStaffWeek(schedule, staffId, semesterId),
    [schedule, staffId, semesterId],
  );
}
