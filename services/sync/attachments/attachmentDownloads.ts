import { range } from 'es-toolkit/math/range';

import { getChunkCount, getChunkOffset } from '@/lib/attachments/chunks';
import type { Attachment } from '@/types/teaching';

import { ServerError } from '../../serverError';
import type { SyncServer } from '../types';
import type { AttachmentFiles } from './attachmentFiles';
import type { TransferListener } from './types';

/** Resolves attachments to local files. Concurrent requests for one attachment share a download. */
export class AttachmentDownloads {
  private readonly pendingRequests = new Map<string, Promise<string>>();

  constructor(
    private readonly files: AttachmentFiles,
    private readonly onTransferChange: TransferListener,
  ) {}

  /** Resolves to the local file's URI. A stored file needs no `server`. */
  loadFile(server: SyncServer | null, attachment: Attachment): Promise<string> {
    const request =
      this.pendingRequests.get(attachment.id) ??
      this.resolveFileUri(server, attachment).finally(() =>
        this.pendingRequests.delete(attachment.id),
      );
    this.pendingRequests.set(attachment.id, request);
    return request;
  }

  private async resolveFileUri(server: SyncServer | null, attachment: Attachment): Promise<string> {
    const storedUri = await this.files.getFileUri(attachment);
    if (storedUri) return storedUri;
    if (!server) throw new ServerError('unreachable');

    await this.files.writeFile(attachment.id, await this.downloadBytes(server, attachment));
    const downloadedUri = await this.files.getFileUri(attachment);
    if (!downloadedUri)
      throw new Error(`Attachment "${attachment.id}" was removed during its download`);
    return downloadedUri;
  }

  private async downloadBytes(
    server: SyncServer,
    { id, byteCount }: Attachment,
  ): Promise<Uint8Array<ArrayBuffer>> {
    const bytes = new Uint8Array(byteCount);
    const chunkCount = getChunkCount(byteCount);
    try {
      for (const index of range(chunkCount)) {
        this.onTransferChange(id, { direction: 'download', fraction: index / chunkCount });
        bytes.set(await server.fetchChunk(id, index), getChunkOffset(index));
      }
    } finally {
      this.onTransferChange(id, null);
    }
    return bytes;
  }
}
