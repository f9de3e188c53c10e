import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { getSyncEngine } from '@/services/session/sessionStore';
import { getScopeKey, resolveScopeRequest, type ScopeRequest } from '@/services/sync/scopes/scopes';
import { syncStore } from '@/services/sync/syncStore';

import { useMember } from '../session/useSession';

export type { ScopeRequest };

/** `unavailable` means offline with an incomplete copy: whatever is stored can still be shown. */
export type LoadStatus = 'loaded' | 'loading' | 'unavailable';

/** Loads data beyond the user's own students and the active semester. Staff get nothing more. */
export function useScopes(requests: readonly ScopeRequest[]): LoadStatus {
  const { schoolId, role } = useMember();
  // Serialized, so that callers can pass a new array on each render.
  const requestsJson = JSON.stringify(role === 'staff' ? [] : requests);
  const scopes = useMemo(
    () =>
      (JSON.parse(requestsJson) as ScopeRequest[]).map((request) =>
        resolveScopeRequest(request, schoolId),
      ),
    [requestsJson, schoolId],
  );

  useEffect(() => {
    const releaseFunctions = scopes.map((scope) => getSyncEngine().retainScope(scope));
    return () => releaseFunctions.forEach((releaseScope) => releaseScope());
  }, [scopes]);

  return useStore(syncStore, ({ loadedScopeKeys, isOffline }) => {
    if (scopes.every((scope) => loadedScopeKeys.has(getScopeKey(scope)))) return 'loaded';
    return isOffline ? 'unavailable' : 'loading';
  });
}

/** False while the settings, rosters and active timetables are still being downloaded. */
export function useIsSchoolLoaded(): boolean {
  return useStore(syncStore, (state) => state.isCoreLoaded || state.isOffline);
}
