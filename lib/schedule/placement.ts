import { compact } from 'es-toolkit/array/compact';

import { LOCATION_TYPES, WEEKDAYS } from '@/constants/enums';
import type { Student } from '@/types/roster';
import type { Slot } from '@/types/timetable';

import { findClassSlotByLocation, findSourceSlot, resolveSlot } from './slots';
import type { Cell, DocumentIndex, Placement, PlacementStatus, Schedule } from './types';

function getPlacementStatus([firstSlot, secondSlot]: Slot[]): PlacementStatus {
  if (!firstSlot) return 'free';
  if (secondSlot) return 'clash';
  return firstSlot.location === 'special' ? 'pulledOut' : 'inclusive';
}

/** The student's own slots in `cell`, except inherited slots without a class slot. */
export function listOwnSlots(index: DocumentIndex, student: Student, cell: Cell): Slot[] {
  return index
    .getCellSlots('student', student.id, cell)
    .filter((slot) => findSourceSlot(index, slot) !== null);
}

/** One stored slot per location of `student`. Own slots take precedence over class slots. */
export function listAttendedSlots(index: DocumentIndex, student: Student, cell: Cell): Slot[] {
  const ownSlots = listOwnSlots(index, student, cell);
  return compact(
    LOCATION_TYPES.map((location) =>
      ownSlots.length > 0
        ? ownSlots.find((slot) => slot.location === location)
        : findClassSlotByLocation(index, student, cell, location),
    ),
  );
}

export function hasClash(index: DocumentIndex, student: Student, cell: Cell): boolean {
  return getPlacementStatus(listAttendedSlots(index, student, cell)) === 'clash';
}

/** Where `student` is in `cell`. */
export function getPlacement(index: DocumentIndex, student: Student, cell: Cell): Placement {
  const slots = listAttendedSlots(index, student, cell);
  return {
    semesterId: cell.semesterId,
    weekday: cell.weekday,
    period: cell.period,
    status: getPlacementStatus(slots),
    slots: compact(slots.map((slot) => resolveSlot(index, slot))),
    ownSlots: listOwnSlots(index, student, cell),
  };
}

/** One placement per weekday and regular period, ordered by weekday and then by period. */
export function getStudentWeek(
  schedule: Schedule,
  student: Student,
  semesterId: string,
): Placement[] {
  const { periods } = schedule.getSemesterSettings(semesterId);
  return WEEKDAYS.flatMap((weekday) =>
    periods.map(({ number }) =>
      getPlacement(schedule, student, { semesterId, weekday, period: number }),
    ),
  );
}
