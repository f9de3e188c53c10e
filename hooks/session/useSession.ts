import { useStore } from 'zustand';

import { sessionStore, type Account } from '@/services/session/sessionStore';
import { syncStore } from '@/services/sync/syncStore';
import type { Membership, School } from '@/types/school';

import { useDocument } from '../data/useDocuments';

export type SessionStatus = 'starting' | 'signedOut' | 'loadingMembership' | 'noSchool' | 'member';

export function useAccount(): Account | null {
  return useStore(sessionStore, (state) => state.account);
}

/** Has status `removed` after the user left or was removed. */
export function useOwnMembership(): Membership | undefined {
  const userId = useStore(sessionStore, (state) => state.account?.userId);
  return useDocument('memberships', userId);
}

export function useSessionStatus(): SessionStatus {
  const isStarting = useStore(sessionStore, (state) => state.isStarting);
  const isSignedIn = useStore(sessionStore, (state) => state.account !== null);
  const isMembershipLoaded = useStore(syncStore, (state) => state.isMembershipLoaded);
  const membership = useOwnMembership();
  const school = useDocument('schools', membership?.schoolId);
  if (isStarting) return 'starting';
  if (!isSignedIn) return 'signedOut';
  if (membership?.status === 'active') return school ? 'member' : 'loadingMembership';
  return isMembershipLoaded ? 'noSchool' : 'loadingMembership';
}

export function useMember(): Membership {
  const membership = useOwnMembership();
  if (!membership) throw new Error('useMember requires the session status "member"');
  return membership;
}

export function useSchool(): School {
  const school = useDocument('schools', useMember().schoolId);
  if (!school) throw new Error('useSchool requires the session status "member"');
  return school;
}
