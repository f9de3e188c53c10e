import { useStore } from 'zustand';

import { findRecordToUpload } from '@/services/sync/attachments/references';
import type { Transfer } from '@/services/sync/attachments/types';
import { syncStore } from '@/services/sync/syncStore';

/** Returns the transfer in progress, `queued` while the attachment's edit waits, or null. */
export function useAttachmentTransfer(attachmentId: string): Transfer | 'queued' | null {
  return useStore(syncStore, ({ transfers, edits }) => {
    const isQueued = edits.some((edit) => findRecordToUpload(edit)?.attachment.id === attachmentId);
    return transfers[attachmentId] ?? (isQueued ? 'queued' : null);
  });
}
