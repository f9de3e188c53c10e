import { type SyncState, syncStore } from '../sync/syncStore';
import { type SessionState, sessionStore } from './sessionStore';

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

/** Calls `listener` synchronously on each store update, before React renders it. */
export function subscribeToSessionStatus(listener: (status: SessionStatus) => void): () => void {
  function notifyListener(): void {
    listener(selectSessionStatus(sessionStore.getState(), syncStore.getState()));
  }
  const unsubscribeFunctions = [sessionStore, syncStore].map((store) =>
    store.subscribe(notifyListener),
  );
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
