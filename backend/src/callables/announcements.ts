import type { CallableInput } from '@/types/callables';

import { ADMINS, runAuthorized } from '../authorization';
import { findMember } from '../database/memberships';
import { requireSchoolDocument } from '../database/reads';
import { writeTombstone } from '../database/writes';
import { RefusalError } from '../refusal';

/** Another administrator may withdraw an announcement only when its author no longer can. */
export function withdrawAnnouncement(
  callerId: string,
  { announcementId }: CallableInput<'withdrawAnnouncement'>,
): Promise<void> {
  return runAuthorized(callerId, ADMINS, async (scope) => {
    const announcement = await requireSchoolDocument(scope, 'announcements', announcementId);
    const author = await findMember(scope, announcement.authorId);
    if (author?.role === 'admin' && author.userId !== callerId) {
      throw new RefusalError('permissionDenied');
    }
    writeTombstone(scope.transaction, 'announcements', announcement);
  });
}
