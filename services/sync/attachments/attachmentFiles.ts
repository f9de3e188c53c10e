import { orderBy } from 'es-toolkit/array/orderBy';

import type { Attachment } from '@/types/teaching';

import type { AttachmentStorage, StoredFile } from './types';

/** The total size of the files that can be downloaded again. */
export const ATTACHMENT_CACHE_BYTES = 100 * 1024 * 1024;

export interface AttachmentReferences {
  /** Referenced by a draft or a queued edit, so never evicted. */
  pinnedIds: ReadonlySet<string>;
  /** Referenced by a record that the device holds. */
  cacheableIds: ReadonlySet<string>;
}

/** The index of the stored files. It omits another tab's later writes, so it never removes them. */
export class AttachmentFiles {
  private readonly filesById = new Map<string, StoredFile>();
  /** Picked files that no draft or edit has referenced yet. */
  private readonly stagedIds = new Set<string>();
  private isClosed = false;

  constructor(private readonly storage: AttachmentStorage) {}

  async loadIndex(): Promise<void> {
    for (const file of await this.storage.listFiles()) this.filesById.set(file.attachmentId, file);
  }

  isEmpty(): boolean {
    return this.filesById.size === 0;
  }

  stageFile(attachmentId: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
    this.stagedIds.add(attachmentId);
    return this.writeFile(attachmentId, bytes);
  }

  async writeFile(attachmentId: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
    if (this.isClosed) return;
    await this.storage.writeFile(attachmentId, bytes);
    this.filesById.set(attachmentId, {
      attachmentId,
      byteCount: bytes.length,
      storedAt: Date.now(),
    });
  }

  /** Resolves to null for a missing or truncated file. */
  async readFile({ id, byteCount }: Attachment): Promise<Uint8Array | null> {
    const bytes = await this.storage.readFile(id);
    return bytes?.length === byteCount ? bytes : null;
  }

  /** Resolves to null for a missing or truncated file. */
  async getFileUri({ id, byteCount }: Attachment): Promise<string | null> {
    const file = this.filesById.get(id);
    const isTruncated = file !== undefined && file.byteCount !== byteCount;
    return isTruncated ? null : this.storage.getFileUri(id);
  }

  /** Removes unreferenced files, and the oldest cached files beyond `ATTACHMENT_CACHE_BYTES`. */
  async pruneFiles({ pinnedIds, cacheableIds }: AttachmentReferences): Promise<void> {
    pinnedIds.forEach((id) => this.stagedIds.delete(id));
    const removableIds: string[] = [];
    let cachedByteCount = 0;
    for (const { attachmentId, byteCount } of orderBy(
      [...this.filesById.values()],
      ['storedAt'],
      ['desc'],
    )) {
      if (pinnedIds.has(attachmentId) || this.stagedIds.has(attachmentId)) continue;
      const fitsCache = cachedByteCount + byteCount <= ATTACHMENT_CACHE_BYTES;
      if (cacheableIds.has(attachmentId) && fitsCache) cachedByteCount += byteCount;
      else removableIds.push(attachmentId);
    }
    if (removableIds.length === 0) return;
    removableIds.forEach((id) => this.filesById.delete(id));
    await this.storage.removeFiles(removableIds);
  }

  /** Ignores later writes, so that a pending download cannot outlive the session. */
  close(): void {
    this.isClosed = true;
  }
}
