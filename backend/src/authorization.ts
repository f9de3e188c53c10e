import type { Transaction } from 'firebase-admin/firestore';

import { ROLES } from '@/constants/enums';
import { isSubscriptionActive } from '@/lib/access';
import type { Role } from '@/types/primitives';
import type { Membership, School } from '@/types/school';

import { findActiveMembership } from './database/memberships';
import { requireSchoolDocument, type SchoolScope } from './database/reads';
import { runTransaction } from './database/transactions';
import { RefusalError } from './refusal';

export interface AccessPolicy {
  roles: readonly Role[];
  allowsExpiredSubscription?: boolean;
}

export const ADMINS: AccessPolicy = { roles: ['admin'] };
export const TEACHERS: AccessPolicy = { roles: ['admin', 'teacher'] };
export const MEMBERS: AccessPolicy = { roles: ROLES };

export interface CallerScope extends SchoolScope {
  caller: Membership;
  school: School;
}

/** Reads inside `transaction`, so a concurrent removal or role change cannot be missed. */
export async function authorizeCaller(
  transaction: Transaction,
  callerId: string,
  policy: AccessPolicy,
): Promise<CallerScope> {
  const caller = await findActiveMembership(transaction, callerId);
  if (!caller || !policy.roles.includes(caller.role)) throw new RefusalError('permissionDenied');

  const scope = { transaction, schoolId: caller.schoolId };
  const school = await requireSchoolDocument(scope, 'schools', caller.schoolId);
  if (!policy.allowsExpiredSubscription && !isSubscriptionActive(school, Date.now())) {
    throw new RefusalError('subscriptionExpired');
  }
  return { ...scope, caller, school };
}

export function runAuthorized<Result>(
  callerId: string,
  policy: AccessPolicy,
  operation: (scope: CallerScope) => Promise<Result>,
): Promise<Result> {
  return runTransaction(async (transaction) =>
    operation(await authorizeCaller(transaction, callerId, policy)),
  );
}

export function assertOwnerOrAdmin(caller: Membership, document: { ownerTeacherId: string }): void {
  if (caller.role !== 'admin' && document.ownerTeacherId !== caller.userId) {
    throw new RefusalError('permissionDenied');
  }
}
