import { compact } from 'es-toolkit/array/compact';
import { sortBy } from 'es-toolkit/array/sortBy';
import { uniq } from 'es-toolkit/array/uniq';

import { sortByName } from '@/lib/text/search';
import type { Student } from '@/types/roster';
import type { Slot } from '@/types/timetable';

import { hasClash, listOwnSlots } from './placement';
import { getSlotClassId } from './slots';
import type { DocumentIndex, HeldSlot, Lesson } from './types';

function listSlotStudents(index: DocumentIndex, slot: Slot): Student[] {
  if (slot.ownerType === 'student') return compact([index.getStudent(slot.ownerId)]);
  // A student with an own slot, inherited or not, is listed through that slot instead.
  return index
    .getClassStudents(slot.ownerId)
    .filter((student) => listOwnSlots(index, student, slot).length === 0);
}

/** Merges the slots of one group into a lesson. The result does not depend on their order. */
export function createGroupLesson(index: DocumentIndex, heldSlots: readonly HeldSlot[]): Lesson {
  const sortedSlots = sortBy(heldSlots, [
    ({ slot }) => Number(slot.inherited),
    ({ slot }) => slot.id,
  ]);
  const [primary] = sortedSlots;
  if (!primary) throw new RangeError('heldSlots must contain at least one slot');

  const { sourceSlot, period, bellSchedule } = primary;
  const slots = sortedSlots.map(({ slot }) => slot);
  const staffIds = uniq(slots.flatMap((slot) => slot.staffIds));
  const attendees = slots.flatMap((slot) =>
    listSlotStudents(index, slot).map((student) => ({ student, slot })),
  );
  const clashingAttendees = attendees.filter(({ student, slot }) => hasClash(index, student, slot));

  return {
    slotId: sourceSlot.id,
    slotIds: slots.map((slot) => slot.id),
    slots,
    semesterId: sourceSlot.semesterId,
    weekday: sourceSlot.weekday,
    period: period.number,
    periodLabel: period.label,
    start: period.start,
    end: period.end,
    bellScheduleName: bellSchedule?.name ?? null,
    subject: sourceSlot.subject,
    location: sourceSlot.location,
    room: sourceSlot.room,
    teacherId: sourceSlot.teacherId,
    schoolClass: index.getClass(getSlotClassId(index, sourceSlot)) ?? null,
    staff: sortByName(compact(staffIds.map(index.getStaff))),
    students: sortByName(uniq(attendees.map(({ student }) => student))),
    clashingStudentIds: uniq(clashingAttendees.map(({ student }) => student.id)),
  };
}
