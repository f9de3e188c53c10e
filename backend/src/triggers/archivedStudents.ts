import { intersection } from 'es-toolkit/array/intersection';
import { union } from 'es-toolkit/array/union';
import {
  type DocumentReference,
  type DocumentSnapshot,
  Filter,
  getFirestore,
} from 'firebase-admin/firestore';
import type { Change } from 'firebase-functions/firestore';

import type { Student } from '@/types/roster';

import {
  findDocument,
  getReference,
  querySchoolDocuments,
  type SchoolScope,
} from '../database/reads';
import { querySlots, updateSlots } from '../database/slots';
import { runTransaction } from '../database/transactions';
import { updateServerFields } from '../database/writes';

// The rules let staff query the slots that name them, and cannot look up each result's student.
// So while a student is archived, the `staffIds` of their slots are kept in a server-only document.

type StaffIdsBySlotId = Record<string, string[]>;

/** Applies the student's current state, so a repeated or out-of-order event does no harm. */
export async function applyArchiveChange({
  before,
  after,
}: Change<DocumentSnapshot>): Promise<void> {
  if (before.get('archived') !== after.get('archived')) await reconcileStaffAccess(after.id);
}

export async function hasArchivedOwner(timetable: DocumentSnapshot): Promise<boolean> {
  if (timetable.get('ownerType') !== 'student') return false;
  const student = await getReference('students', timetable.get('ownerId')).get();
  return student.get('archived') === true;
}

export function reconcileStaffAccess(studentId: string): Promise<void> {
  return runTransaction(async (transaction) => {
    const student = await findDocument(transaction, 'students', studentId);
    if (!student) return;
    const scope = { transaction, schoolId: student.schoolId };
    const assignedStaff = await querySchoolDocuments(
      scope,
      'staff',
      Filter.where('studentIds', 'array-contains', studentId),
    );

    await (student.archived ? suspendSlotStaff(scope, student) : restoreSlotStaff(scope, student));
    // A new `updatedAt` makes the staff member's devices request their students again.
    for (const { id } of assignedStaff) updateServerFields(transaction, 'staff', id, {});
  });
}

function getSuspensionReference(studentId: string): DocumentReference {
  return getFirestore().collection('suspendedSlotStaff').doc(studentId);
}

async function suspendSlotStaff(scope: SchoolScope, student: Student): Promise<void> {
  const { transaction, schoolId } = scope;
  const suspension = await transaction.get(getSuspensionReference(student.id));
  const selection = await querySlots(
    scope,
    Filter.where('ownerId', '==', student.id),
    (slot) => slot.ownerType === 'student' && slot.staffIds.length > 0,
  );
  if (selection.slots.length === 0) return;

  const staffIdsBySlotId: StaffIdsBySlotId = suspension.get('staffIdsBySlotId') ?? {};
  for (const { id, staffIds } of selection.slots) {
    staffIdsBySlotId[id] = union(staffIdsBySlotId[id] ?? [], staffIds);
  }
  transaction.set(suspension.ref, { schoolId, staffIdsBySlotId });
  updateSlots(transaction, selection, student.ownerTeacherId, () => ({ staffIds: [] }));
}

/** Skips the slots and the staff entries that were deleted while the student was archived. */
async function restoreSlotStaff(scope: SchoolScope, student: Student): Promise<void> {
  const { transaction } = scope;
  const suspension = await transaction.get(getSuspensionReference(student.id));
  if (!suspension.exists) return;

  const staffIdsBySlotId: StaffIdsBySlotId = suspension.get('staffIdsBySlotId');
  const liveStaffIds = (await querySchoolDocuments(scope, 'staff')).map(({ id }) => id);
  const selection = await querySlots(
    scope,
    Filter.where('ownerId', '==', student.id),
    (slot) => slot.id in staffIdsBySlotId,
  );

  transaction.delete(suspension.ref);
  updateSlots(transaction, selection, student.ownerTeacherId, ({ id, staffIds }) => ({
    staffIds: union(staffIds, intersection(staffIdsBySlotId[id] ?? [], liveStaffIds)),
  }));
}
