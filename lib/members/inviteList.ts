import { orderBy } from 'es-toolkit/array/orderBy';

import { getInviteCodeState, type InviteCodeState } from '@/lib/codes';
import type { EpochMillis } from '@/types/primitives';
import type { InviteCode } from '@/types/school';

export interface InviteListItem extends InviteCode {
  state: InviteCodeState;
}

/** Adds each code's state at `now`. Active codes come first, and the newest first within each group. */
export function listInvites(invites: readonly InviteCode[], now: EpochMillis): InviteListItem[] {
  const items = invites.map((invite) => ({ ...invite, state: getInviteCodeState(invite, now) }));
  return orderBy(items, [({ state }) => state === 'active', 'createdAt'], ['desc', 'desc']);
}
