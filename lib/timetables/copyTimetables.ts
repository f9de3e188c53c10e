import { compact } from 'es-toolkit/array/compact';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import { findOrphanedSlots } from '@/lib/schedule/orphans';
import { resolveSlot } from '@/lib/schedule/slots';
import type { ResolvedSlot, Schedule } from '@/lib/schedule/types';

import { getCellKey } from './cellPosition';
import { buildInheritedDraft, type SlotDraft, toSlotDraft } from './slotDrafts';
import { getOwnerSlots, isSchoolClass, type TimetableOwner } from './timetableOwners';

export interface OwnerSemester {
  owner: TimetableOwner;
  semesterId: string;
}

export interface TimetableCopy {
  slots: SlotDraft[];
  /** The number of source slots whose period the target semester does not have. */
  omittedSlotCount: number;
}

export interface SemesterCopy extends TimetableCopy {
  owner: TimetableOwner;
}

/** Notes and staff are dropped: they concern the source, and other people can read the target. */
function adaptSlot(slot: ResolvedSlot, targetOwner: TimetableOwner): SlotDraft {
  const draft = { ...toSlotDraft(slot), inherited: false, staffIds: [], note: '' };
  if (isSchoolClass(targetOwner)) return { ...draft, location: targetOwner.kind };

  const targetClassIds = [targetOwner.inclusiveClassId, targetOwner.specialClassId];
  const canInherit = slot.inherited && targetClassIds.includes(slot.classId);
  return canInherit ? buildInheritedDraft(slot, slot.location) : draft;
}

export function copyTimetable(
  schedule: Schedule,
  source: OwnerSemester,
  target: OwnerSemester,
): TimetableCopy {
  const sourceSlots = getOwnerSlots(schedule, source.owner, source.semesterId);
  const { periods } = schedule.getSemesterSettings(target.semesterId);
  const omittedSlots = findOrphanedSlots(sourceSlots, periods);
  const keptSlots = sourceSlots.filter((slot) => !omittedSlots.includes(slot));
  const omittedSlotCount = omittedSlots.length;
  if (source.owner.id === target.owner.id)
    return { slots: keptSlots.map(toSlotDraft), omittedSlotCount };

  const resolvedSlots = compact(keptSlots.map((slot) => resolveSlot(schedule, slot)));
  const drafts = resolvedSlots.map((slot) => adaptSlot(slot, target.owner));
  // A class holds one slot per cell, whereas a student may hold two.
  const slots = isSchoolClass(target.owner) ? uniqBy(drafts, getCellKey) : drafts;
  return { slots, omittedSlotCount };
}

/** One copy for each of `owners` whose timetable in the target semester is still empty. */
export function planSemesterCopies(
  schedule: Schedule,
  owners: readonly TimetableOwner[],
  { sourceSemesterId, targetSemesterId }: { sourceSemesterId: string; targetSemesterId: string },
): SemesterCopy[] {
  return owners
    .filter((owner) => getOwnerSlots(schedule, owner, targetSemesterId).length === 0)
    .map((owner) => ({
      owner,
      ...copyTimetable(
        schedule,
        { owner, semesterId: sourceSemesterId },
        { owner, semesterId: targetSemesterId },
      ),
    }))
    .filter(({ slots }) => slots.length > 0);
}
