import { useStore } from 'zustand';

import { selectSessionStatus, type SessionStatus } from '@/services/session/sessionStatus';
import { sessionStore, type Account } from '@/services/session/sessionStore';
import { syncStore } from '@/services/sync/syncStore';
import type { Membership, School } from '@/types/school';

import { useDocument } from '../data/useDocuments';

export function useAccount(): Account | null {
  return useStore(sessionStore, (state) => state.account);
}

/** Has status `removed` after a removal, and is undefined after the user left. */
export function useOwnMembership(): Membership | undefined {
  const userId = useStore(sessionStore, (state) => state.account?.userId);
  return useDocument('memberships', userId);
}

export function useSessionStatus(): SessionStatus {
  const session = useStore(sessionStore);
  return useStore(syncStore, (syncState) => selectSessionStatus(session, syncState));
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
