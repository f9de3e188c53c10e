import { groupBy } from 'es-toolkit/array/groupBy';
import { memoize } from 'es-toolkit/function/memoize';

import { normalizeText } from '@/lib/text/search';

import { getSlotClassId } from './slots';
import type { DocumentIndex, HeldSlot } from './types';

/**
 * Returns a function that maps one of a day's `heldSlots` to all the slots of its group lesson.
 * Members of a group receive the same array. Each room is grouped on first use.
 */
export function createGroupLookup(
  index: DocumentIndex,
  heldSlots: readonly HeldSlot[],
): (heldSlot: HeldSlot) => HeldSlot[] {
  const normalizeCached = memoize(normalizeText);
  const slotsByRoomKey = groupBy(heldSlots, getRoomKey);
  const getRoomGroups = memoize((roomKey: string) =>
    groupBy(slotsByRoomKey[roomKey] ?? [], getLessonKey),
  );

  /** The room, or else the class, or else the student who has no class. */
  function getRoomKey({ sourceSlot }: HeldSlot): string {
    const room = normalizeCached(sourceSlot.room);
    return room ? `room:${room}` : (getSlotClassId(index, sourceSlot) ?? sourceSlot.ownerId);
  }

  function getLessonKey({ sourceSlot, period }: HeldSlot): string {
    const { location, teacherId, subject } = sourceSlot;
    return [period.start, period.end, location, teacherId, normalizeCached(subject)].join(' ');
  }

  return (heldSlot) => getRoomGroups(getRoomKey(heldSlot))[getLessonKey(heldSlot)] ?? [];
}
