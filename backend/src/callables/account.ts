import { getAuth } from 'firebase-admin/auth';
import type { Transaction } from 'firebase-admin/firestore';

import { normalizeText } from '@/lib/text/search';
import type { CallableInput } from '@/types/callables';

import { authorizeCaller, MEMBERS } from '../authorization';
import { findActiveMembership, listMembers } from '../database/memberships';
import { getReference } from '../database/reads';
import { purgeSchool } from '../database/purge';
import { runTransaction } from '../database/transactions';
import { updateDocument, updateServerFields } from '../database/writes';
import { RefusalError } from '../refusal';
import { getAttemptsReference } from './codeAttempts';
import { endOwnMembership } from './members';

export async function updateDisplayName(
  callerId: string,
  { displayName }: CallableInput<'updateDisplayName'>,
): Promise<void> {
  await runTransaction(async (transaction) => {
    if (!(await findActiveMembership(transaction, callerId))) return;
    const { caller } = await authorizeCaller(transaction, callerId, MEMBERS);
    updateDocument(transaction, 'memberships', caller, { displayName });
  });
  await getAuth().updateUser(callerId, { displayName });
}

/** Deletes the Auth user last, so that the user can repeat a call that failed part-way. */
export async function deleteAccount(
  callerId: string,
  input: CallableInput<'deleteAccount'>,
): Promise<void> {
  const schoolIdToPurge = await runTransaction((transaction) =>
    leaveOrLockSchool(transaction, callerId, input),
  );
  if (schoolIdToPurge) await purgeSchool(schoolIdToPurge);

  await getReference('notificationPrefs', callerId).delete();
  await getAttemptsReference(callerId).delete();
  await getAuth().deleteUser(callerId);
}

/** Returns the school's id if the caller is its only member, and null otherwise. */
async function leaveOrLockSchool(
  transaction: Transaction,
  callerId: string,
  { schoolName, successorId }: CallableInput<'deleteAccount'>,
): Promise<string | null> {
  if (!(await findActiveMembership(transaction, callerId))) return null;
  const policy = { ...MEMBERS, allowsExpiredSubscription: true };
  const scope = await authorizeCaller(transaction, callerId, policy);

  const members = await listMembers(scope);
  if (members.length > 1) {
    await endOwnMembership(scope, successorId);
    return null;
  }

  if (schoolName === null || normalizeText(schoolName) !== normalizeText(scope.school.name)) {
    throw new RefusalError('schoolNameMismatch');
  }
  // An expired school accepts neither writes nor new members while it is purged.
  updateServerFields(transaction, 'schools', scope.schoolId, { subscriptionStatus: 'expired' });
  return scope.schoolId;
}
