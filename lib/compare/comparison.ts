import { compact } from 'es-toolkit/array/compact';

import type { GridMarker } from '@/lib/export/gridDocument';
import { getStudentWeek } from '@/lib/schedule/placement';
import { findClassSlotByLocation } from '@/lib/schedule/slots';
import type { Placement, Schedule } from '@/lib/schedule/types';
import type { CellPosition } from '@/lib/timetables/cellPosition';
import { buildSlotCell, type GridCell } from '@/lib/timetables/gridCells';
import { translate } from '@/locales/translate';
import type { PeriodTime, Semester } from '@/types/calendar';
import type { LocationType } from '@/types/primitives';
import type { Student } from '@/types/roster';
import type { Slot } from '@/types/timetable';

export interface ComparedCell extends CellPosition {
  /** Null when the student is pulled out of a period that has no inclusive lesson. */
  slot: Slot | null;
  marker?: GridMarker;
}

export interface ComparedGrid {
  title: string;
  /** Excludes empty cells. */
  cells: ComparedCell[];
}

export interface Comparison {
  student: Student;
  semester: Semester;
  periods: readonly PeriodTime[];
  placements: Placement[];
  clashes: Placement[];
  grids: Record<LocationType, ComparedGrid>;
}

function compareCell(
  schedule: Schedule,
  student: Student,
  placement: Placement,
  location: LocationType,
): ComparedCell | null {
  const { weekday, period, status } = placement;
  const attendedSlot = placement.slots.find((slot) => slot.location === location);
  if (attendedSlot)
    return {
      weekday,
      period,
      slot: attendedSlot,
      marker: status === 'clash' ? 'clash' : undefined,
    };

  const classSlot = findClassSlotByLocation(schedule, student, placement, location);
  if (status === 'pulledOut') return { weekday, period, slot: classSlot, marker: 'shaded' };
  return classSlot && { weekday, period, slot: classSlot, marker: 'faint' };
}

/** Splits the student's week into one grid per location. */
export function compareWeek(schedule: Schedule, student: Student, semester: Semester): Comparison {
  const placements = getStudentWeek(schedule, student, semester.id);

  function buildGrid(location: LocationType, classId: string | null): ComparedGrid {
    const name = schedule.getClass(classId)?.name;
    return {
      title: name
        ? translate(`compare.gridTitle.${location}`, { name })
        : translate(`timetables.locations.${location}`),
      cells: compact(
        placements.map((placement) => compareCell(schedule, student, placement, location)),
      ),
    };
  }

  return {
    student,
    semester,
    periods: schedule.getSemesterSettings(semester.id).periods,
    placements,
    clashes: placements.filter(({ status }) => status === 'clash'),
    grids: {
      inclusive: buildGrid('inclusive', student.inclusiveClassId),
      special: buildGrid('special', student.specialClassId),
    },
  };
}

export function isAttended({ marker }: ComparedCell): boolean {
  return marker !== 'shaded' && marker !== 'faint';
}

export function toGridCell(cell: ComparedCell): GridCell {
  const { weekday, period, slot, marker } = cell;
  return {
    ...(slot && isAttended(cell)
      ? buildSlotCell(slot)
      : { weekday, period, subject: slot?.subject ?? '' }),
    isHatched: marker === 'shaded',
    isUnattended: marker === 'faint',
    hasClash: marker === 'clash',
  };
}
