import { compact, sortBy, uniq } from 'es-toolkit/array';

import { sortByName } from '@/lib/text/search';
import type { Student } from '@/types/roster';
import type { Slot } from '@/types/timetable';

import { getPlacement } from './placement';
import { getSlotClassId } from './slots';
import type { DocumentIndex, HeldSlot, Lesson, Placement } from './types';

interface Attendee {
  student: Student;
  placement: Placement;
}

function listAttendees(index: DocumentIndex, slot: Slot): Attendee[] {
  if (slot.ownerType === 'student') {
    const student = index.getStudent(slot.ownerId);
    return student ? [{ student, placement: getPlacement(index, student, slot) }] : [];
  }
  // A student with an own slot, inherited or not, is an attendee of that slot instead.
  return index
    .getClassStudents(slot.ownerId)
    .map((student) => ({ student, placement: getPlacement(index, student, slot) }))
    .filter(({ placement }) => placement.ownSlots.length === 0);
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
  const attendees = slots.flatMap((slot) => listAttendees(index, slot));
  const clashingAttendees = attendees.filter(({ placement }) => placement.status === 'clash');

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
