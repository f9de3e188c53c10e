import type { Placement } from '@/lib/schedule/types';
import { type CellPosition, isSamePosition } from '@/lib/timetables/cellPosition';
import { buildInheritedDraft, type SlotDraft } from '@/lib/timetables/slotDrafts';
import type { LocationType } from '@/types/primitives';

function isAtAnyPosition(slot: SlotDraft, positions: readonly CellPosition[]): boolean {
  return positions.some((position) => isSamePosition(position, slot));
}

/**
 * Returns the student's slots with each of `clashes` resolved to `location`. A clash between the
 * classes gains an inherited slot; a clash between two own slots loses the other slot.
 */
export function resolveClashes(
  slots: readonly SlotDraft[],
  clashes: readonly Placement[],
  location: LocationType,
): SlotDraft[] {
  const keptSlots = slots.filter(
    (slot) => slot.location === location || !isAtAnyPosition(slot, clashes),
  );
  const inheritedSlots = clashes
    .filter(({ ownSlots }) => ownSlots.length === 0)
    .map((clash) => buildInheritedDraft(clash, location));
  return [...keptSlots, ...inheritedSlots];
}

/** Returns `currentSlots` with the cells at `positions` as they were in `previousSlots`. */
export function restoreCells(
  currentSlots: readonly SlotDraft[],
  previousSlots: readonly SlotDraft[],
  positions: readonly CellPosition[],
): SlotDraft[] {
  return [
    ...currentSlots.filter((slot) => !isAtAnyPosition(slot, positions)),
    ...previousSlots.filter((slot) => isAtAnyPosition(slot, positions)),
  ];
}
