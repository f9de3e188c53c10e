import { useMemo } from 'react';

import { useMember } from '@/hooks/session/useSession';
import { getActiveUserDay, type UserDay } from '@/lib/schedule/userDay';
import type { IsoDate } from '@/types/primitives';

import { useSchedule } from './useSchedule';

/** The signed-in member's day. A date outside the active semester has no lessons. */
export function useUserDay(date: IsoDate): UserDay {
  const schedule = useSchedule();
  const member = useMember();
  return useMemo(() => getActiveUserDay(schedule, member, date), [schedule, member, date]);
}
