import { getNextRevision } from '@/lib/documents/metadata';
import type { CollectionName } from '@/types/collections';

import type { Edit, StoredDocument } from '../types';
import { getChangedFields } from './writes';

/** Per-user flags without typed text: the latest write wins, with no version check. */
const LAST_WRITE_WINS_COLLECTIONS: CollectionName[] = ['notificationPrefs', 'announcementReads'];

export type CommitPlan =
  { action: 'skip' } | { action: 'conflict' } | { action: 'write'; root: StoredDocument };

/** Versions restart after a deletion, so the last edit id is compared as well. */
function hasSameRevision(document: StoredDocument | null, other: StoredDocument | null): boolean {
  return (
    document?.version === other?.version && document?.editIds?.at(-1) === other?.editIds?.at(-1)
  );
}

/** Decides, inside a transaction, what `edit` does to the server's current root document. */
export function planCommit(edit: Edit, serverRoot: StoredDocument | null): CommitPlan {
  const { collection, before, after } = edit.root;
  // Checked before the version: after a lost acknowledgement the version has already advanced.
  if (serverRoot?.editIds?.includes(edit.id)) return { action: 'skip' };

  const liveRoot = serverRoot?.deleted ? null : serverRoot;
  if (after.deleted && !liveRoot) return { action: 'skip' };
  if (!LAST_WRITE_WINS_COLLECTIONS.includes(collection) && !hasSameRevision(before, liveRoot))
    return { action: 'conflict' };

  // Server-written fields can change without a new version, so only changed fields are applied.
  const content =
    liveRoot && !after.deleted ? { ...liveRoot, ...getChangedFields(edit.root) } : after;
  return { action: 'write', root: { ...content, ...getNextRevision(serverRoot, edit.id) } };
}
