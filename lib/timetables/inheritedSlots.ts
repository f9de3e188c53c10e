import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';
import { pick } from 'es-toolkit/object/pick';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { findClassSlotByLocation } from '@/lib/schedule/slots';
import type { DocumentIndex } from '@/lib/schedule/types';
import { translate } from '@/locales/translate';
import type { Slot } from '@/types/timetable';

import { type CellPosition, isSamePosition } from './cellPosition';
import { buildSlotDraft, type SlotDraft } from './slotDrafts';
import {
  getOwnerSlots,
  isSchoolClass,
  listStudentClasses,
  type TimetableOwner,
} from './timetableOwners';

const INHERITED_FIELDS = ['subject', 'room', 'teacherId'] as const;

type InheritedFields = Pick<SlotDraft, (typeof INHERITED_FIELDS)[number]>;

/** The class slots that a student can inherit, one per cell and location. A class inherits none. */
export function listInheritableSlots(
  index: DocumentIndex,
  owner: TimetableOwner,
  semesterId: string,
): Slot[] {
  if (isSchoolClass(owner)) return [];
  const classSlots = listStudentClasses(index, owner).flatMap((schoolClass) =>
    getOwnerSlots(index, schoolClass, semesterId),
  );
  return uniq(
    compact(classSlots.map((slot) => findClassSlotByLocation(index, owner, slot, slot.location))),
  );
}

function findInheritedFields(
  slot: SlotDraft,
  classSlots: readonly SlotDraft[],
): InheritedFields | undefined {
  if (!slot.inherited) return undefined;
  const classSlot = classSlots.find(
    (candidate) => isSamePosition(candidate, slot) && candidate.location === slot.location,
  );
  return classSlot && pick(classSlot, INHERITED_FIELDS);
}

/**
 * Returns `slot` at `target`, showing the same lesson. An inherited slot becomes the student's own
 * lesson unless the class holds that lesson at `target` too.
 */
export function relocateSlot(
  slot: SlotDraft,
  target: CellPosition,
  classSlots: readonly SlotDraft[],
): SlotDraft {
  const relocatedSlot = buildSlotDraft(slot, target);
  const sourceFields = findInheritedFields(slot, classSlots);
  if (!sourceFields || isEqual(sourceFields, findInheritedFields(relocatedSlot, classSlots)))
    return relocatedSlot;
  return { ...relocatedSlot, ...sourceFields, inherited: false };
}

/** An inherited slot without a class slot gets a generic name. */
export function formatSubjects(
  slots: readonly SlotDraft[],
  classSlots: readonly SlotDraft[],
): string {
  return slots
    .map((slot) => (findInheritedFields(slot, classSlots) ?? slot).subject)
    .map((subject) => subject || translate('timetables.slot.inheritedName'))
    .join(', ');
}
