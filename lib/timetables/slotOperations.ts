import { sortBy } from 'es-toolkit/array/sortBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { type CellPosition, isSamePosition } from './cellPosition';
import { relocateSlot } from './inheritedSlots';
import { buildSlotDraft, type SlotContent, type SlotDraft } from './slotDrafts';

export function listCellSlots<Item extends CellPosition>(
  slots: readonly Item[],
  position: CellPosition,
): Item[] {
  return slots.filter((slot) => isSamePosition(slot, position));
}

/** Replaces the slots at `position`. The new slots come last, so the order is that of editing. */
export function replaceCell(
  slots: readonly SlotDraft[],
  position: CellPosition,
  contents: readonly SlotContent[],
): SlotDraft[] {
  return [
    ...slots.filter((slot) => !isSamePosition(slot, position)),
    ...contents.map((content) => buildSlotDraft(content, position)),
  ];
}

/** With an empty `target`, this moves the slots of `source`. */
export function swapCells(
  slots: readonly SlotDraft[],
  source: CellPosition,
  target: CellPosition,
  classSlots: readonly SlotDraft[],
): SlotDraft[] {
  return slots.map((slot) => {
    if (isSamePosition(slot, source)) return relocateSlot(slot, target, classSlots);
    return isSamePosition(slot, target) ? relocateSlot(slot, source, classSlots) : slot;
  });
}

function sortSlots(slots: readonly SlotDraft[]): SlotDraft[] {
  return sortBy(slots, ['weekday', 'period', 'location']);
}

/** Ignores the order of the slots. */
export function areSlotsEqual(first: readonly SlotDraft[], second: readonly SlotDraft[]): boolean {
  return isEqual(sortSlots(first), sortSlots(second));
}
