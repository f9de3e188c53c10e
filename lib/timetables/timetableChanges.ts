import { isEqual } from 'es-toolkit/predicate/isEqual';

import {
  buildCreate,
  buildDelete,
  buildUpdate,
  type DocumentChange,
} from '@/lib/documents/changes';
import { getSlotId, getTimetableId } from '@/lib/documents/ids';
import { translate } from '@/locales/translate';
import type { Slot, Timetable, TimetableKey } from '@/types/timetable';

import { buildSlotFields, type SlotDraft, toSlotDraft, toTimetableKey } from './slotDrafts';

/** A timetable and its slots at one version. */
export interface TimetableSnapshot {
  key: TimetableKey;
  /** Null before the first save. */
  timetable: Timetable | null;
  slots: readonly Slot[];
}

export interface TimetableSave {
  /** The version on which editing began. */
  base: TimetableSnapshot;
  /** All the slots that the timetable holds after the save. */
  slots: readonly SlotDraft[];
  /** The name of the class or student. */
  ownerName: string;
}

export interface TimetableEdit {
  summary: string;
  change: DocumentChange;
  children: DocumentChange[];
}

/** Returns one change for each slot that differs between `base` and `drafts`. */
export function diffSlots(base: TimetableSnapshot, drafts: readonly SlotDraft[]): DocumentChange[] {
  const unmatchedSlotsById = new Map(base.slots.map((slot) => [slot.id, slot]));
  const changes: DocumentChange[] = [];
  for (const draft of drafts) {
    const fields = buildSlotFields(base.key, draft);
    const slotId = getSlotId(fields);
    const baseSlot = unmatchedSlotsById.get(slotId);
    unmatchedSlotsById.delete(slotId);
    if (!baseSlot) changes.push(buildCreate('slots', slotId, fields));
    else if (!isEqual(toSlotDraft(baseSlot), toSlotDraft(draft)))
      changes.push(buildUpdate('slots', baseSlot, fields));
  }
  for (const slot of unmatchedSlotsById.values()) changes.push(buildDelete('slots', slot));
  return changes;
}

export function buildTimetableEdit(
  { base, slots, ownerName }: TimetableSave,
  updatedBy: string,
): TimetableEdit {
  return {
    summary: translate('timetables.editSummary', { name: ownerName }),
    change: base.timetable
      ? buildUpdate('timetables', base.timetable, { updatedBy })
      : buildCreate('timetables', getTimetableId(base.key), {
          ...toTimetableKey(base.key),
          updatedBy,
        }),
    children: diffSlots(base, slots),
  };
}
