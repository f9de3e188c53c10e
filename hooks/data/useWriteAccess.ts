import { useSyncExternalStore } from 'react';

import { isSubscriptionActive, isTaughtBy } from '@/lib/access';
import { getCurrentMinute, subscribeToClock } from '@/services/device/clock';
import type { TeacherOwned } from '@/types/primitives';
import type { Membership } from '@/types/school';

import { useMember, useSchool } from '../session/useSession';

/** A student or class, an authored document, or `admin` for school settings. */
export type Owner = TeacherOwned | { authorId: string } | 'admin';

export type ReadOnlyReason = 'expired' | 'staff' | 'notOwner';

export interface WriteAccess {
  canWrite: boolean;
  readOnlyReason: ReadOnlyReason | null;
}

function isOwner(owner: Owner, member: Membership): boolean {
  if (owner === 'admin') return member.role === 'admin';
  return 'authorId' in owner ? owner.authorId === member.userId : isTaughtBy(owner, member.userId);
}

function getReadOnlyReason(
  member: Membership,
  isActive: boolean,
  owner?: Owner,
): ReadOnlyReason | null {
  if (member.role === 'staff') return 'staff';
  if (!isActive) return 'expired';
  return owner && !isOwner(owner, member) ? 'notOwner' : null;
}

export function useIsSubscriptionActive(): boolean {
  const school = useSchool();
  return useSyncExternalStore(subscribeToClock, () =>
    isSubscriptionActive(school, getCurrentMinute()),
  );
}

/** The one check behind every edit control. Without `owner`, it asks whether the user may create. */
export function useWriteAccess(owner?: Owner): WriteAccess {
  const readOnlyReason = getReadOnlyReason(useMember(), useIsSubscriptionActive(), owner);
  return { canWrite: readOnlyReason === null, readOnlyReason };
}
