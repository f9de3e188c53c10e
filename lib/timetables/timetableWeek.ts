import { compact } from 'es-toolkit/array/compact';
import { sortBy } from 'es-toolkit/array/sortBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import { findOrphanedSlots } from '@/lib/schedule/orphans';
import { getStudentWeek, listAttendedSlots } from '@/lib/schedule/placement';
import type { ResolvedSlot, Schedule } from '@/lib/schedule/types';
import { translate } from '@/locales/translate';
import type { SchoolClass, Student } from '@/types/roster';
import type { Slot } from '@/types/timetable';

import { type CellPosition, getCellKey, isSamePosition } from './cellPosition';
import { buildPlacementCell, buildSlotCell, type GridCell } from './gridCells';
import { getOwnerSlots, isSchoolClass, type TimetableOwner } from './timetableOwners';

export interface StudentClash extends CellPosition {
  student: Student;
}

export interface TimetableWeek {
  cells: GridCell[];
  /** The lessons that `cells` show, with inherited fields filled in. */
  shownSlots: ResolvedSlot[];
  /** Ordered by weekday and period. For a class, the clashes in which its slots take part. */
  clashes: StudentClash[];
  orphanedSlots: Slot[];
}

type WeekContent = Omit<TimetableWeek, 'orphanedSlots'>;

function buildClassWeek(schedule: Schedule, { id }: SchoolClass, slots: Slot[]): WeekContent {
  const clashes = sortBy(slots, ['weekday', 'period']).flatMap((slot) =>
    schedule
      .getClassStudents(id)
      .filter((student) => {
        const attendedSlots = listAttendedSlots(schedule, student, slot);
        return attendedSlots.length > 1 && attendedSlots.includes(slot);
      })
      .map((student) => ({ student, weekday: slot.weekday, period: slot.period })),
  );
  const cells = slots.map((slot) => ({
    ...buildSlotCell(slot),
    hasClash: clashes.some((clash) => isSamePosition(clash, slot)),
  }));
  return { cells, shownSlots: slots.map((slot) => ({ ...slot, classId: id })), clashes };
}

function buildStudentWeek(schedule: Schedule, student: Student, semesterId: string): WeekContent {
  const placements = getStudentWeek(schedule, student, semesterId);
  const cells = placements.map((placement) => {
    const cell = buildPlacementCell(placement);
    return cell && { ...cell, isFaint: placement.ownSlots.length === 0 };
  });
  return {
    cells: compact(cells),
    shownSlots: placements.flatMap((placement) => placement.slots),
    clashes: placements
      .filter(({ status }) => status === 'clash')
      .map(({ weekday, period }) => ({ student, weekday, period })),
  };
}

export function buildTimetableWeek(
  schedule: Schedule,
  owner: TimetableOwner,
  semesterId: string,
): TimetableWeek {
  const slots = getOwnerSlots(schedule, owner, semesterId);
  const orphanedSlots = findOrphanedSlots(slots, schedule.getSemesterSettings(semesterId).periods);
  const scheduledSlots = slots.filter((slot) => !orphanedSlots.includes(slot));
  const content = isSchoolClass(owner)
    ? buildClassWeek(schedule, owner, scheduledSlots)
    : buildStudentWeek(schedule, owner, semesterId);
  return { ...content, orphanedSlots };
}

/** Adds a cell for each inherited slot that has no class slot, so that the editor can show it. */
export function addUnresolvedCells(
  cells: readonly GridCell[],
  ownSlots: readonly CellPosition[],
): GridCell[] {
  const subject = translate('timetables.grid.noLesson');
  const unresolvedCells = ownSlots.map(({ weekday, period }) => ({
    weekday,
    period,
    subject,
    isFaint: true,
  }));
  return uniqBy([...cells, ...unresolvedCells], getCellKey);
}
