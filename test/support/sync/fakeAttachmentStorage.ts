import type { AttachmentStorage } from '@/services/sync/attachments/types';

export class FakeAttachmentStorage implements AttachmentStorage {
  readonly files = new Map<string, { bytes: Uint8Array; storedAt: number }>();
  hasTemporaryFiles = false;

  listIds() {
    return [...this.files.keys()];
  }

  async listFiles() {
    return [...this.files].map(([attachmentId, { bytes, storedAt }]) => ({
      attachmentId,
      byteCount: bytes.length,
      storedAt,
    }));
  }

  async readFile(attachmentId: string) {
    return this.files.get(attachmentId)?.bytes ?? null;
  }

  async writeFile(attachmentId: string, bytes: Uint8Array) {
    this.files.set(attachmentId, { bytes, storedAt: Date.now() });
  }

  async getFileUri(attachmentId: string) {
    return this.files.has(attachmentId) ? `file:///${attachmentId}` : null;
  }

  async removeFiles(attachmentIds: string[]) {
    attachmentIds.forEach((attachmentId) => this.files.delete(attachmentId));
  }

  async removeTemporaryFiles() {
    this.hasTemporaryFiles = false;
  }

  async removeAllFiles() {
    this.hasTemporaryFiles = false;
    this.files.clear();
  }
}
