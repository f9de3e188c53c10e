import { orderBy } from 'es-toolkit/array/orderBy';
import { useMemo } from 'react';

import type { SlotDraft } from '@/lib/timetables/slotDrafts';
import { getOwnerSlots } from '@/lib/timetables/timetableOwners';

import { useSchedule } from '../schedule/useSchedule';
import { useTaughtOwners } from './useTimetableOwners';

/** `editedSlots` and then the slots of the user's timetables, each most recently edited first. */
export function useRecentSlots(editedSlots: readonly SlotDraft[]): SlotDraft[] {
  const schedule = useSchedule();
  const owners = useTaughtOwners();
  return useMemo(() => {
    const storedSlots = schedule.semesters.flatMap((semester) =>
      owners.flatMap((owner) => getOwnerSlots(schedule, owner, semester.id)),
    );
    return [...editedSlots].reverse().concat(orderBy(storedSlots, ['updatedAt'], ['desc']));
  }, [schedule, owners, editedSlots]);
}
