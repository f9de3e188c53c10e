import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { Change } from 'firebase-functions/firestore';

import { decodeSnapshot } from '../database/encoding';
import { purgeDocuments } from '../database/purge';
import { createSchoolQuery } from '../database/reads';

/** Deletes the chunks of an attachment whose record was deleted or no longer refers to it. */
export async function purgeDetachedAttachment({
  before,
  after,
}: Change<DocumentSnapshot>): Promise<void> {
  const previousRecord = decodeSnapshot<'records'>(before);
  const attachmentId = previousRecord?.attachment?.id;
  if (!attachmentId || attachmentId === decodeSnapshot<'records'>(after)?.attachment?.id) return;

  // The client supplies `attachment.id`, so it could name another user's chunks.
  await purgeDocuments(
    createSchoolQuery('attachmentChunks', previousRecord.schoolId)
      .where('authorId', '==', previousRecord.authorId)
      .where('attachmentId', '==', attachmentId),
  );
}
