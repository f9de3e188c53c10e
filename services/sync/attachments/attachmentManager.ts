import { omit } from 'es-toolkit/object/omit';
import type { StoreApi } from 'zustand/vanilla';

import type { StudentRecord } from '@/types/teaching';

import type { Drafts } from '../drafts';
import type { DurableStorage } from '../durableSection';
import type { EditQueue } from '../queue/editQueue';
import type { SyncState } from '../syncStore';
import { AttachmentDownloads } from './attachmentDownloads';
import { AttachmentFiles } from './attachmentFiles';
import { AttachmentUploads } from './attachmentUploads';
import { listAttachmentIds, listDraftAttachmentIds, listQueuedAttachmentIds } from './references';
import type { AttachmentStorage, TransferListener } from './types';

interface AttachmentDependencies {
  attachmentStorage: AttachmentStorage;
  storage: DurableStorage;
  store: StoreApi<SyncState>;
  queue: EditQueue;
  drafts: Drafts;
}

/** One user's attachment files, uploads and downloads. */
export class AttachmentManager {
  readonly files: AttachmentFiles;
  readonly uploads: AttachmentUploads;
  readonly downloads: AttachmentDownloads;

  constructor(private readonly dependencies: AttachmentDependencies) {
    const { attachmentStorage, storage, store } = dependencies;
    const publishTransfer: TransferListener = (attachmentId, transfer) =>
      store.setState(({ transfers }) => ({
        transfers: transfer
          ? { ...transfers, [attachmentId]: transfer }
          : omit(transfers, [attachmentId]),
      }));
    this.files = new AttachmentFiles(attachmentStorage);
    this.uploads = new AttachmentUploads(storage, this.files, publishTransfer);
    this.downloads = new AttachmentDownloads(this.files, publishTransfer);
  }

  async loadState(): Promise<void> {
    await Promise.all([this.files.loadIndex(), this.uploads.loadUploads()]);
  }

  stop(): void {
    this.uploads.stop();
    this.files.close();
  }

  /** Removes the files that no draft, queued edit or element of `records` references. */
  async pruneFiles(records: readonly StudentRecord[]): Promise<void> {
    if (this.files.isEmpty()) return;
    const { queue, drafts } = this.dependencies;
    await this.files.pruneFiles({
      pinnedIds: new Set([
        ...listDraftAttachmentIds(drafts.listValues()),
        ...listQueuedAttachmentIds(queue.edits),
      ]),
      cacheableIds: new Set(listAttachmentIds(records)),
    });
  }
}
