import { compact } from 'es-toolkit/array';

import { LOCATION_TYPES } from '@/constants/enums';
import { findClassSlotByLocation } from '@/lib/schedule/slots';
import type { Cell, DocumentIndex } from '@/lib/schedule/types';
import type { LocationType } from '@/types/primitives';
import type { Slot } from '@/types/timetable';

import type { SlotContent } from './slotDrafts';
import { isSchoolClass, type TimetableOwner } from './timetableOwners';

/** A class's slot defaults to the class's kind, and a student's to the special class. */
export function buildBlankContent(
  owner: TimetableOwner,
  occupiedLocation: LocationType | undefined,
): SlotContent {
  const studentLocation = occupiedLocation === 'special' ? 'inclusive' : 'special';
  const location = isSchoolClass(owner) ? owner.kind : studentLocation;
  return {
    location,
    inherited: false,
    subject: '',
    room: '',
    teacherId: null,
    staffIds: [],
    note: '',
  };
}

/** The class slots in `cell` that a slot of `owner` can inherit. A class inherits none. */
export function listInheritableSlots(
  index: DocumentIndex,
  owner: TimetableOwner,
  cell: Cell,
): Slot[] {
  if (isSchoolClass(owner)) return [];
  return compact(
    LOCATION_TYPES.map((location) => findClassSlotByLocation(index, owner, cell, location)),
  );
}
