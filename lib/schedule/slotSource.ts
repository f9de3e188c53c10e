import { groupBy } from 'es-toolkit/array/groupBy';
import { once } from 'es-toolkit/function/once';

import type { Slot } from '@/types/timetable';

export interface SlotSource {
  listSlots: () => readonly Slot[];
  listOwnerSlots: (ownerId: string) => readonly Slot[];
}

/** Slots are the only large collection, so they are indexed on first use. */
export function createSlotSource(slots: readonly Slot[]): SlotSource {
  const getSlotsByOwnerId = once(() => groupBy(slots, (slot) => slot.ownerId));
  return {
    listSlots: () => slots,
    listOwnerSlots: (ownerId) => getSlotsByOwnerId()[ownerId] ?? [],
  };
}

/** Reuses the index of `source`, so an edit does not regroup the slots of the whole school. */
export function overrideTimetableSlots(
  source: SlotSource,
  timetableId: string,
  slots: readonly Slot[],
): SlotSource {
  const isRetained = (slot: Slot): boolean => slot.timetableId !== timetableId;
  return {
    listSlots: () => [...source.listSlots().filter(isRetained), ...slots],
    listOwnerSlots: (ownerId) => [
      ...source.listOwnerSlots(ownerId).filter(isRetained),
      ...slots.filter((slot) => slot.ownerId === ownerId),
    ],
  };
}
