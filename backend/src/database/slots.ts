import { uniq } from 'es-toolkit/array/uniq';
import { isNotNil } from 'es-toolkit/predicate/isNotNil';
import type { Filter, Transaction } from 'firebase-admin/firestore';

import type { Fields, SchoolData } from '@/types/collections';
import type { Slot } from '@/types/timetable';

import { findSchoolDocument, querySchoolDocuments, type SchoolScope } from './reads';
import { updateDocument } from './writes';

/** Slots, and the timetables that they belong to. */
export type SlotSelection = SchoolData<'slots' | 'timetables'>;

export async function querySlots(
  scope: SchoolScope,
  filter: Filter,
  predicate: (slot: Slot) => boolean = () => true,
): Promise<SlotSelection> {
  const slots = (await querySchoolDocuments(scope, 'slots', filter)).filter(predicate);
  const timetableIds = uniq(slots.map((slot) => slot.timetableId));
  const timetables = await Promise.all(
    timetableIds.map((id) => findSchoolDocument(scope, 'timetables', id)),
  );
  return { slots, timetables: timetables.filter(isNotNil) };
}

/** Also advances each timetable's version, so that a save based on the old slots is a conflict. */
export function updateSlots(
  transaction: Transaction,
  { slots, timetables }: SlotSelection,
  updatedBy: string,
  getChanges: (slot: Slot) => Partial<Fields<'slots'>>,
): void {
  for (const slot of slots) updateDocument(transaction, 'slots', slot, getChanges(slot));
  for (const timetable of timetables) {
    updateDocument(transaction, 'timetables', timetable, { updatedBy });
  }
}
