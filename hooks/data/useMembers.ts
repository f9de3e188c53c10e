import { useCallback, useMemo } from 'react';

import { getFormerMemberId } from '@/lib/documents/ids';
import { compareNames } from '@/lib/text/search';
import type { Membership } from '@/types/school';

import { useMember } from '../session/useSession';
import { useDocuments, useDocumentsById } from './useDocuments';

/** Returns the school's active members, sorted by name. */
export function useMembers(): readonly Membership[] {
  const memberships = useDocuments('memberships');
  const formerMembersById = useDocumentsById('formerMembers');
  return useMemo(
    () =>
      memberships
        .filter(({ schoolId, userId, status, joinedAt }) => {
          // A membership that moved to another school stops syncing here while still marked active.
          const leftAt = formerMembersById.get(getFormerMemberId(schoolId, userId))?.leftAt;
          return status === 'active' && (leftAt === undefined || leftAt < joinedAt);
        })
        .sort((first, second) => compareNames(first.displayName, second.displayName)),
    [memberships, formerMembersById],
  );
}

/** Returns a function that gives a current or former member's name, or '' for an unknown id. */
export function useMemberName(): (userId: string | null) => string {
  const { schoolId } = useMember();
  const membershipsById = useDocumentsById('memberships');
  const formerMembersById = useDocumentsById('formerMembers');
  return useCallback(
    (userId: string | null): string => {
      if (!userId) return '';
      const member =
        membershipsById.get(userId) ?? formerMembersById.get(getFormerMemberId(schoolId, userId));
      return member?.displayName ?? '';
    },
    [schoolId, membershipsById, formerMembersById],
  );
}
