import { pick } from 'es-toolkit/object/pick';

import { getSlotId, getTimetableId } from '@/lib/documents/ids';
import type { Fields } from '@/types/collections';
import type { LocationType } from '@/types/primitives';
import type { Slot, TimetableKey } from '@/types/timetable';

import type { CellPosition } from './cellPosition';

const CONTENT_FIELDS = [
  'location',
  'inherited',
  'subject',
  'room',
  'teacherId',
  'staffIds',
  'note',
] as const;

/** The fields of a slot that do not depend on its timetable or cell. */
export type SlotContent = Pick<Slot, (typeof CONTENT_FIELDS)[number]>;

/** A slot without identity or metadata. Every stored `Slot` is also a `SlotDraft`. */
export interface SlotDraft extends SlotContent, CellPosition {}

export function buildSlotDraft(content: SlotContent, { weekday, period }: CellPosition): SlotDraft {
  return { ...pick(content, CONTENT_FIELDS), weekday, period };
}

export function toSlotDraft(slot: SlotDraft): SlotDraft {
  return buildSlotDraft(slot, slot);
}

/** A student's slot that only selects `location` and follows that class's slot. */
export function buildInheritedDraft(position: CellPosition, location: LocationType): SlotDraft {
  return buildSlotDraft(
    { location, inherited: true, subject: '', room: '', teacherId: null, staffIds: [], note: '' },
    position,
  );
}

export function toTimetableKey({ semesterId, ownerType, ownerId }: TimetableKey): TimetableKey {
  return { semesterId, ownerType, ownerId };
}

export function buildSlotFields(key: TimetableKey, draft: SlotDraft): Fields<'slots'> {
  return { ...toTimetableKey(key), timetableId: getTimetableId(key), ...toSlotDraft(draft) };
}

/** Slots for `Schedule.replaceTimetableSlots`. Their metadata is blank: never store them. */
export function buildPreviewSlots(key: TimetableKey, drafts: readonly SlotDraft[]): Slot[] {
  return drafts.map((draft) => {
    const fields = buildSlotFields(key, draft);
    return { ...fields, id: getSlotId(fields), schoolId: '', updatedAt: 0, deleted: false };
  });
}
