import { Filter, type Transaction } from 'firebase-admin/firestore';

import type { Membership } from '@/types/school';

import { findDocument, querySchoolDocuments, type SchoolScope } from './reads';

/** Returns the user's active membership in any school. */
export async function findActiveMembership(
  transaction: Transaction,
  userId: string,
): Promise<Membership | null> {
  const membership = await findDocument(transaction, 'memberships', userId);
  return membership?.status === 'active' ? membership : null;
}

/** Returns null unless the user is an active member of the school in `scope`. */
export async function findMember(scope: SchoolScope, userId: string): Promise<Membership | null> {
  const membership = await findActiveMembership(scope.transaction, userId);
  return membership?.schoolId === scope.schoolId ? membership : null;
}

export function listMembers(scope: SchoolScope): Promise<Membership[]> {
  return querySchoolDocuments(scope, 'memberships', Filter.where('status', '==', 'active'));
}
