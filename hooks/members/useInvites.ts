import { useMemo } from 'react';

import { useDocuments } from '@/hooks/data/useDocuments';
import { useCurrentMinute } from '@/hooks/useCurrentMinute';
import { type InviteListItem, listInvites } from '@/lib/members/inviteList';

/** The school's invitation codes. The first `activeCount` of them can be redeemed. */
export function useInvites(): { invites: InviteListItem[]; activeCount: number } {
  const inviteCodes = useDocuments('inviteCodes');
  const now = useCurrentMinute();
  const invites = useMemo(() => listInvites(inviteCodes, now), [inviteCodes, now]);
  return { invites, activeCount: invites.filter(({ state }) => state === 'active').length };
}
