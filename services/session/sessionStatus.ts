import type { SyncState } from '../sync/syncStore';
import type { SessionState } from './sessionStore';

export type SessionStatus = 'starting' | 'signedOut' | 'loadingMembership' | 'noSchool' | 'member';

export function selectSessionStatus(
  { isStarting, account }: SessionState,
  { tables, isMembershipLoaded }: SyncState,
): SessionStatus {
  if (isStarting) return 'starting';
  if (!account) return 'signedOut';
  const membership = tables.memberships.byId.get(account.userId);
  if (membership?.status === 'active')
    return tables.schools.byId.has(membership.schoolId) ? 'member' : 'loadingMembership';
  return isMembershipLoaded ? 'noSchool' : 'loadingMembership';
}
