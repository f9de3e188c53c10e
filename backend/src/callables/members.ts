import { getFormerMemberId } from '@/lib/documents/ids';
import type { CallableInput } from '@/types/callables';
import type { Membership } from '@/types/school';

import { ADMINS, type CallerScope, MEMBERS, runAuthorized } from '../authorization';
import { requireMember } from '../database/memberships';
import {
  setDocument,
  updateDocument,
  updateServerFields,
  writeTombstone,
} from '../database/writes';
import { handOverResponsibilities } from './handOver';

export function changeMemberRole(
  callerId: string,
  { userId, role, successorId }: CallableInput<'changeMemberRole'>,
): Promise<void> {
  return runAuthorized(callerId, ADMINS, async (scope) => {
    const member = await requireMember(scope, userId);
    if (member.role === role) return;

    await handOverResponsibilities(scope, { member, nextRole: role, successorId });
    updateDocument(scope.transaction, 'memberships', member, { role, staffId: null });
  });
}

export function removeMember(
  callerId: string,
  { userId, successorId }: CallableInput<'removeMember'>,
): Promise<void> {
  return runAuthorized(callerId, { ...ADMINS, allowsExpiredSubscription: true }, async (scope) => {
    const member = await requireMember(scope, userId);
    await handOverResponsibilities(scope, { member, nextRole: null, successorId });
    updateDocument(scope.transaction, 'memberships', member, { status: 'removed', staffId: null });
    recordDeparture(scope, member);
  });
}

export function leaveSchool(
  callerId: string,
  { successorId }: CallableInput<'leaveSchool'>,
): Promise<void> {
  return runAuthorized(callerId, { ...MEMBERS, allowsExpiredSubscription: true }, (scope) =>
    endOwnMembership(scope, successorId),
  );
}

/** Writes a tombstone instead of the status `removed`, which the app reports as a removal. */
export async function endOwnMembership(
  scope: CallerScope,
  successorId: string | null,
): Promise<void> {
  const member = scope.caller;
  await handOverResponsibilities(scope, {
    member,
    nextRole: null,
    successorId,
    defaultsToAdmin: true,
  });
  writeTombstone(scope.transaction, 'memberships', member);
  recordDeparture(scope, member);
}

function recordDeparture(
  { transaction, school, schoolId }: CallerScope,
  { userId, displayName }: Membership,
): void {
  updateServerFields(transaction, 'schools', schoolId, { seatCount: school.seatCount - 1 });
  setDocument(transaction, 'formerMembers', getFormerMemberId(schoolId, userId), {
    schoolId,
    userId,
    displayName,
    leftAt: Date.now(),
  });
}
