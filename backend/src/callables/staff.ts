import { difference } from 'es-toolkit/array/difference';
import { union } from 'es-toolkit/array/union';
import { without } from 'es-toolkit/array/without';
import { Filter } from 'firebase-admin/firestore';

import { isTaughtBy } from '@/lib/access';
import type { CallableInput } from '@/types/callables';

import { ADMINS, assertOwnerOrAdmin, runAuthorized, TEACHERS } from '../authorization';
import { findMember, requireMember } from '../database/memberships';
import { findSchoolDocument, requireSchoolDocument } from '../database/reads';
import { querySlots, updateSlots } from '../database/slots';
import { updateDocument, writeTombstone } from '../database/writes';
import { RefusalError } from '../refusal';

export function assignStudents(
  callerId: string,
  { staffId, addedStudentIds, removedStudentIds, editId }: CallableInput<'assignStudents'>,
): Promise<void> {
  return runAuthorized(callerId, TEACHERS, async (scope) => {
    const staff = await requireSchoolDocument(scope, 'staff', staffId);
    if (staff.editIds.includes(editId)) return;

    const students = await Promise.all(
      union(addedStudentIds, removedStudentIds).map((studentId) =>
        requireSchoolDocument(scope, 'students', studentId),
      ),
    );
    const isPermitted =
      scope.caller.role === 'admin' || students.every((student) => isTaughtBy(student, callerId));
    if (!isPermitted) throw new RefusalError('permissionDenied');

    const studentIds = difference(union(staff.studentIds, addedStudentIds), removedStudentIds);
    updateDocument(scope.transaction, 'staff', staff, { studentIds }, editId);
  });
}

export function renameStaff(
  callerId: string,
  { staffId, name }: CallableInput<'renameStaff'>,
): Promise<void> {
  return runAuthorized(callerId, TEACHERS, async (scope) => {
    const staff = await requireSchoolDocument(scope, 'staff', staffId);
    assertOwnerOrAdmin(scope.caller, staff);
    updateDocument(scope.transaction, 'staff', staff, { name });
  });
}

/** Also unlinks the entry's account and removes the entry from every slot. */
export function removeStaff(
  callerId: string,
  { staffId }: CallableInput<'removeStaff'>,
): Promise<void> {
  return runAuthorized(callerId, TEACHERS, async (scope) => {
    const staff = await requireSchoolDocument(scope, 'staff', staffId);
    assertOwnerOrAdmin(scope.caller, staff);

    const linkedMember = await findMember(scope, staff.membershipId);
    const assignedSlots = await querySlots(
      scope,
      Filter.where('staffIds', 'array-contains', staffId),
    );

    const { transaction } = scope;
    writeTombstone(transaction, 'staff', staff);
    if (linkedMember) updateDocument(transaction, 'memberships', linkedMember, { staffId: null });
    updateSlots(transaction, assignedSlots, callerId, (slot) => ({
      staffIds: without(slot.staffIds, staffId),
    }));
  });
}

/** The link is one-to-one: it replaces any earlier link of the entry and of the account. */
export function linkStaffAccount(
  callerId: string,
  { staffId, userId }: CallableInput<'linkStaffAccount'>,
): Promise<void> {
  return runAuthorized(callerId, ADMINS, async (scope) => {
    const staff = await requireSchoolDocument(scope, 'staff', staffId);
    if (staff.membershipId === userId) return;

    const member = userId === null ? null : await requireMember(scope, userId);
    if (member && member.role !== 'staff') throw new RefusalError('notStaff');
    const [previousMember, previousStaff] = await Promise.all([
      findMember(scope, staff.membershipId),
      findSchoolDocument(scope, 'staff', member?.staffId ?? null),
    ]);

    const { transaction } = scope;
    if (previousMember)
      updateDocument(transaction, 'memberships', previousMember, { staffId: null });
    if (previousStaff) updateDocument(transaction, 'staff', previousStaff, { membershipId: null });
    if (member) updateDocument(transaction, 'memberships', member, { staffId });
    updateDocument(transaction, 'staff', staff, { membershipId: userId });
  });
}
