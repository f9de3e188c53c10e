import type { LocationType } from '@/types/primitives';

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
