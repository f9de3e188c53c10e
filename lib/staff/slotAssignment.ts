import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';
import { union } from 'es-toolkit/array/union';
import { without } from 'es-toolkit/array/without';

import { LOCATION_TYPES, WEEKDAYS } from '@/constants/enums';
import { listAttendedSlots, listOwnSlots } from '@/lib/schedule/placement';
import { findClassSlotByLocation } from '@/lib/schedule/slots';
import type { StaffWeek } from '@/lib/schedule/staffWeek';
import type { Cell, DocumentIndex } from '@/lib/schedule/types';
import { buildInheritedDraft, type SlotDraft } from '@/lib/timetables/slotDrafts';
import {
  getOwnerSlots,
  isSchoolClass,
  type TimetableOwner,
} from '@/lib/timetables/timetableOwners';
import type { LocationType } from '@/types/primitives';
import type { Staff, Student } from '@/types/roster';
import type { Slot } from '@/types/timetable';

export interface CellAssignment {
  staffId: string;
  cell: Cell;
  /** The locations whose slot names `staffId` afterwards. The cell's other slots do not. */
  locations: readonly LocationType[];
}

/** The slots of `owner` that can name staff. A class lesson of a student is a new inherited slot. */
export function listAssignableDrafts(
  index: DocumentIndex,
  owner: TimetableOwner,
  cell: Cell,
): SlotDraft[] {
  if (isSchoolClass(owner)) return index.getCellSlots('class', owner.id, cell);
  return listAttendedSlots(index, owner, cell).map((slot) =>
    slot.ownerType === 'student' ? slot : buildInheritedDraft(cell, slot.location),
  );
}

/** True when `drafts` add nothing to what the classes of `student` already determine. */
function areDraftsRedundant(
  index: DocumentIndex,
  student: Student,
  cell: Cell,
  drafts: readonly SlotDraft[],
): boolean {
  const classLocations = LOCATION_TYPES.filter((location) =>
    findClassSlotByLocation(index, student, cell, location),
  );
  return (
    drafts.length === classLocations.length &&
    drafts.every(
      ({ inherited, staffIds, note }) => inherited && staffIds.length === 0 && note === '',
    )
  );
}

function buildCellDrafts(
  index: DocumentIndex,
  owner: TimetableOwner,
  { staffId, cell, locations }: CellAssignment,
): SlotDraft[] {
  const drafts = listAssignableDrafts(index, owner, cell).map((draft) => ({
    ...draft,
    staffIds: locations.includes(draft.location)
      ? union(draft.staffIds, [staffId])
      : without(draft.staffIds, staffId),
  }));
  return !isSchoolClass(owner) && areDraftsRedundant(index, owner, cell, drafts) ? [] : drafts;
}

/** All slots of the timetable of `owner` after `assignments`. No student's placement changes. */
export function applyCellAssignments(
  index: DocumentIndex,
  owner: TimetableOwner,
  semesterId: string,
  assignments: readonly CellAssignment[],
): SlotDraft[] {
  const replacedSlots = assignments.flatMap(({ cell }) =>
    isSchoolClass(owner)
      ? index.getCellSlots('class', owner.id, cell)
      : listOwnSlots(index, owner, cell),
  );
  return [
    ...without(getOwnerSlots(index, owner, semesterId), ...replacedSlots),
    ...assignments.flatMap((assignment) => buildCellDrafts(index, owner, assignment)),
  ];
}

/** `assignment` in the same period of each weekday. A cell's only lesson counts in either location. */
export function repeatAssignmentDaily(
  index: DocumentIndex,
  owner: TimetableOwner,
  assignment: CellAssignment,
): CellAssignment[] {
  return WEEKDAYS.map((weekday) => {
    const cell = { ...assignment.cell, weekday };
    const hasOneLesson = listAssignableDrafts(index, owner, cell).length === 1;
    const isAssigned = assignment.locations.length > 0;
    const locations = isAssigned && hasOneLesson ? LOCATION_TYPES : assignment.locations;
    return { ...assignment, cell, locations };
  });
}

/** The stored slots that name the staff member of `week`. */
export function listAssignedSlots({ staffId, lessons }: StaffWeek): Slot[] {
  return lessons.flatMap(({ slots }) => slots).filter(({ staffIds }) => staffIds.includes(staffId));
}

/** The students whose own slots name `staff` although `staff.studentIds` grants no access to them. */
export function listUnassignedStudents(
  index: DocumentIndex,
  staff: Staff,
  week: StaffWeek,
): Student[] {
  const studentIds = listAssignedSlots(week)
    .filter(
      ({ ownerType, ownerId }) => ownerType === 'student' && !staff.studentIds.includes(ownerId),
    )
    .map(({ ownerId }) => ownerId);
  return compact(uniq(studentIds).map(index.getStudent));
}
