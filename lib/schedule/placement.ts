import { compact } from 'es-toolkit/array';

import { LOCATION_TYPES, WEEKDAYS } from '@/constants/enums';
import type { Student } from '@/types/roster';
import type { Slot } from '@/types/timetable';

import { findClassSlot, findClassSlotByLocation, findSourceSlot, resolveSlot } from './slots';
import type { Cell, DocumentIndex, Placement, PlacementStatus, Schedule } from './types';

function getPlacementStatus([firstSlot, secondSlot]: Slot[]): PlacementStatus {
  if (!firstSlot) return 'free';
  if (secondSlot) return 'clash';
  return firstSlot.location === 'special' ? 'pulledOut' : 'inclusive';
}

/** Where `student` is in `cell`. The student's own slots take precedence over the class slots. */
export function getPlacement(index: DocumentIndex, student: Student, cell: Cell): Placement {
  const ownSlots = index
    .getCellSlots('student', student.id, cell)
    .filter((slot) => findSourceSlot(index, slot) !== null);
  const slots = compact(
    LOCATION_TYPES.map((location) => {
      const slot =
        ownSlots.length > 0
          ? ownSlots.find((ownSlot) => ownSlot.location === location)
          : findClassSlotByLocation(index, student, cell, location);
      return slot && resolveSlot(index, slot);
    }),
  );

  return {
    semesterId: cell.semesterId,
    weekday: cell.weekday,
    period: cell.period,
    status: getPlacementStatus(slots),
    slots,
    ownSlots,
    inclusiveClassSlot: findClassSlot(index, student.inclusiveClassId, cell),
    specialClassSlot: findClassSlot(index, student.specialClassId, cell),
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
