import { useMemo } from 'react';

import { useCurrentMinute } from '@/hooks/useCurrentMinute';
import { useUserSchedule } from '@/hooks/schedule/useUserSchedule';
import { listReminders } from '@/lib/reminders/reminders';
import type { Reminder } from '@/types/notifications';

export function useNextReminder(leadMinutes: number): Reminder | undefined {
  const userSchedule = useUserSchedule();
  const now = useCurrentMinute();
  return useMemo(
    () => listReminders(userSchedule, leadMinutes, now, 1)[0],
    [userSchedule, leadMinutes, now],
  );
}
