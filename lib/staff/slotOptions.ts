import { compact } from 'es-toolkit/array/compact';
import { partition } from 'es-toolkit/array/partition';

import { resolveSlot } from '@/lib/schedule/slots';
import type { Cell, DocumentIndex } from '@/lib/schedule/types';
import { buildPreviewSlots } from '@/lib/timetables/slotDrafts';
import {
  getTimetableKey,
  isSchoolClass,
  type TimetableOwner,
} from '@/lib/timetables/timetableOwners';
import { translate } from '@/locales/translate';
import type { LocationType } from '@/types/primitives';
import type { Staff } from '@/types/roster';

import { listAssignableDrafts } from './slotAssignment';

/** One lesson of one class or student to which a staff member can be assigned. */
export interface SlotOption {
  /** The id of the slot, which need not be stored yet. */
  value: string;
  label: string;
  description: string;
  owner: TimetableOwner;
  location: LocationType;
  isAssigned: boolean;
}

function listOwnerOptions(
  index: DocumentIndex,
  owner: TimetableOwner,
  staffId: string,
  cell: Cell,
): SlotOption[] {
  const drafts = listAssignableDrafts(index, owner, cell);
  return buildPreviewSlots(getTimetableKey(owner, cell.semesterId), drafts).flatMap((slot) => {
    const lesson = resolveSlot(index, slot);
    if (!lesson) return [];
    const className = !isSchoolClass(owner) && index.getClass(lesson.classId)?.name;
    return {
      value: slot.id,
      label: isSchoolClass(owner)
        ? translate('staff.lessons.wholeClass', { name: owner.name })
        : owner.name,
      description: compact([lesson.subject, className, lesson.room]).join(' · '),
      owner,
      location: slot.location,
      isAssigned: slot.staffIds.includes(staffId),
    };
  });
}

/** The lessons of `owners` in `cell`: assigned ones, those of the students of `staff`, then the rest. */
export function listSlotOptions(
  index: DocumentIndex,
  owners: readonly TimetableOwner[],
  staff: Staff,
  cell: Cell,
): SlotOption[] {
  const options = owners.flatMap((owner) => listOwnerOptions(index, owner, staff.id, cell));
  const [assignedOptions, otherOptions] = partition(options, ({ isAssigned }) => isAssigned);
  return [
    ...assignedOptions,
    ...partition(otherOptions, ({ owner }) => staff.studentIds.includes(owner.id)).flat(),
  ];
}
