import { range } from 'es-toolkit/math/range';
import * as v from 'valibot';

import { getChunkBytes, getChunkCount } from '@/lib/attachments/chunks';

import { reportError } from '../../errorReporting';
import { isTransientError } from '../../serverError';
import { DurableSection, type DurableStorage } from '../durableSection';
import type { SyncServer } from '../types';
import type { AttachmentFiles } from './attachmentFiles';
import type { RecordWithAttachment } from './references';
import type { TransferListener } from './types';

/** Exists from before an attachment's first chunk is written until its record is committed. */
interface Upload {
  /** The attachment's id. */
  id: string;
  acknowledgedChunkCount: number;
}

const uploadSchema = v.object({
  id: v.string(),
  acknowledgedChunkCount: v.pipe(v.number(), v.integer()),
});

/** Writes attachment chunks, and stores the progress so that it can be resumed or rolled back. */
export class AttachmentUploads {
  private readonly uploadsById = new Map<string, Upload>();
  private readonly section: DurableSection<Upload>;
  private lastChunkWrite: Promise<void> = Promise.resolve();
  private isStopped = false;

  constructor(
    private readonly storage: DurableStorage,
    private readonly files: AttachmentFiles,
    private readonly onTransferChange: TransferListener,
  ) {
    this.section = new DurableSection(storage, 'upload', uploadSchema);
  }

  async loadUploads(): Promise<void> {
    await this.storage.userStorage.claimAbandonedUploads().catch(reportError);
    const { values } = await this.section.readValues();
    for (const upload of values) this.uploadsById.set(upload.id, upload);
  }

  stop(): void {
    this.isStopped = true;
  }

  /** Writes the chunks that the server has not acknowledged, one at a time. */
  async uploadAttachment(
    server: SyncServer,
    record: RecordWithAttachment,
  ): Promise<'uploaded' | 'stopped' | 'fileMissing'> {
    const { id: recordId, schoolId, authorId, attachment } = record;
    const attachmentId = attachment.id;
    const chunkCount = getChunkCount(attachment.byteCount);
    const firstIndex = this.uploadsById.get(attachmentId)?.acknowledgedChunkCount ?? 0;
    if (firstIndex === chunkCount) return 'uploaded';
    const fileBytes = await this.files.readFile(attachment);
    if (!fileBytes) return 'fileMissing';

    await this.saveProgress(attachmentId, firstIndex);
    try {
      for (const index of range(firstIndex, chunkCount)) {
        if (this.isStopped) return 'stopped';
        this.onTransferChange(attachmentId, { direction: 'upload', fraction: index / chunkCount });
        const bytes = getChunkBytes(fileBytes, index);
        this.lastChunkWrite = server.writeChunk({
          schoolId,
          authorId,
          recordId,
          attachmentId,
          index,
          bytes,
        });
        await this.lastChunkWrite;
        await this.saveProgress(attachmentId, index + 1);
      }
    } finally {
      this.onTransferChange(attachmentId, null);
    }
    return this.isStopped ? 'stopped' : 'uploaded';
  }

  async removeUpload(attachmentId: string): Promise<void> {
    this.uploadsById.delete(attachmentId);
    await this.section.removeValues([attachmentId]);
  }

  /** Deletes the chunks of each upload whose id is not in `queuedAttachmentIds`. */
  async rollBackUploads(server: SyncServer, queuedAttachmentIds: readonly string[]): Promise<void> {
    const abandonedUploads = [...this.uploadsById.values()].filter(
      ({ id }) => !queuedAttachmentIds.includes(id),
    );
    for (const { id, acknowledgedChunkCount } of abandonedUploads) {
      // One more chunk may have been written without an acknowledgement.
      for (const index of range(acknowledgedChunkCount + 1)) {
        await server.deleteChunk(id, index).catch((error: unknown) => {
          // A refusal is final: the chunk is missing, another user's, or part of a committed record.
          if (isTransientError(error)) throw error;
        });
      }
      await this.removeUpload(id);
    }
  }

  /** Stops uploading, waits for the chunk in flight, and rolls back every upload. */
  async abortUploads(server: SyncServer): Promise<void> {
    this.stop();
    await Promise.allSettled([this.lastChunkWrite]);
    await this.rollBackUploads(server, []);
  }

  private saveProgress(id: string, acknowledgedChunkCount: number): Promise<void> {
    const upload = { id, acknowledgedChunkCount };
    this.uploadsById.set(id, upload);
    return this.section.writeValue(upload);
  }
}
