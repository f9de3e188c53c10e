import { useMembers } from '@/hooks/data/useMembers';
import type { Membership } from '@/types/school';

/** The members of the role `staff` whose membership has no `staffId`. */
export function useUnlinkedAccounts(): Membership[] {
  return useMembers().filter(({ role, staffId }) => role === 'staff' && staffId === null);
}
