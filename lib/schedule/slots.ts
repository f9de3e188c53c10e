import { union } from 'es-toolkit/array/union';

import type { LocationType } from '@/types/primitives';
import type { Student } from '@/types/roster';
import type { Slot } from '@/types/timetable';

import type { Cell, DocumentIndex, ResolvedSlot } from './types';

function findClassSlot(index: DocumentIndex, classId: string | null, cell: Cell): Slot | null {
  const schoolClass = index.getClass(classId);
  if (!schoolClass) return null;
  return index.getCellSlots('class', schoolClass.id, cell)[0] ?? null;
}

/** When both of the student's classes use `location`, the class of that kind takes precedence. */
export function findClassSlotByLocation(
  index: DocumentIndex,
  student: Student,
  cell: Cell,
  location: LocationType,
): Slot | null {
  const classIds =
    location === 'inclusive'
      ? [student.inclusiveClassId, student.specialClassId]
      : [student.specialClassId, student.inclusiveClassId];
  const classSlots = classIds.map((classId) => findClassSlot(index, classId, cell));
  return classSlots.find((slot) => slot?.location === location) ?? null;
}

/** The slot that defines the lesson of `slot`. Null for an inherited slot without a class slot. */
export function findSourceSlot(index: DocumentIndex, slot: Slot): Slot | null {
  if (!slot.inherited) return slot;
  const student = index.getStudent(slot.ownerId);
  // Staff can read a slot that names them but not an unassigned student. The slot stays in their
  // day, with its time and location only.
  if (!student) return slot;
  return findClassSlotByLocation(index, student, slot, slot.location);
}

/** A student's own slot belongs to the student's class of the slot's location. */
export function getSlotClassId(index: DocumentIndex, slot: Slot): string | null {
  if (slot.ownerType === 'class') return slot.ownerId;
  const student = index.getStudent(slot.ownerId);
  if (!student) return null;
  return slot.location === 'inclusive' ? student.inclusiveClassId : student.specialClassId;
}

/** Null when the user cannot read the slot's class or student. */
export function getSlotGrade(index: DocumentIndex, slot: Slot): number | null {
  const owner =
    slot.ownerType === 'class' ? index.getClass(slot.ownerId) : index.getStudent(slot.ownerId);
  return owner?.grade ?? null;
}

/** Null for an inherited slot without a class slot. */
export function resolveSlot(index: DocumentIndex, slot: Slot): ResolvedSlot | null {
  const sourceSlot = findSourceSlot(index, slot);
  if (!sourceSlot) return null;
  return {
    classId: getSlotClassId(index, sourceSlot),
    ...slot,
    subject: sourceSlot.subject,
    room: sourceSlot.room,
    teacherId: sourceSlot.teacherId,
    staffIds: union(sourceSlot.staffIds, slot.staffIds),
  };
}
