import { Filter, type Transaction } from 'firebase-admin/firestore';

import type { Membership } from '@/types/school';

import { RefusalError } from '../refusal';
import { findDocument, findSchoolDocument, querySchoolDocuments, type SchoolScope } from './reads';

/** Returns the user's active membership in any school. */
export async function findActiveMembership(
  transaction: Transaction,
  userId: string,
): Promise<Membership | null> {
  const membership = await findDocument(transaction, 'memberships', userId);
  return membership?.status === 'active' ? membership : null;
}

/** Returns null unless the user is an active member of the school in `scope`. */
export async function findMember(
  scope: SchoolScope,
  userId: string | null,
): Promise<Membership | null> {
  const membership = await findSchoolDocument(scope, 'memberships', userId);
  return membership?.status === 'active' ? membership : null;
}

export async function requireMember(scope: SchoolScope, userId: string): Promise<Membership> {
  const member = await findMember(scope, userId);
  if (!member) throw new RefusalError('notFound');
  return member;
}

export function listMembers(scope: SchoolScope): Promise<Membership[]> {
  return querySchoolDocuments(scope, 'memberships', Filter.where('status', '==', 'active'));
}
