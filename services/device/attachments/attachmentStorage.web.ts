import { clear, createStore, delMany, get, set, values } from 'idb-keyval';

import { BINARY_MIME_TYPE } from '@/lib/attachments/fileDetails';
import type { AttachmentStorage, StoredFile } from '@/services/sync/attachments/types';

interface StoredBlob extends StoredFile {
  blob: Blob;
}

export function createAttachmentStorage(userId: string): AttachmentStorage {
  const store = createStore(`stepbell-attachments-${userId}`, 'files');
  const objectUrls = new Map<string, string>();

  function revokeObjectUrl(attachmentId: string): void {
    const url = objectUrls.get(attachmentId);
    if (url) URL.revokeObjectURL(url);
    objectUrls.delete(attachmentId);
  }

  return {
    listFiles: () => values<StoredBlob>(store),
    async readFile(attachmentId) {
      const entry = await get<StoredBlob>(attachmentId, store);
      return entry ? new Uint8Array(await entry.blob.arrayBuffer()) : null;
    },
    writeFile(attachmentId, bytes) {
      // An object URL has the app's origin. With this type, the browser never renders it as a page.
      const blob = new Blob([bytes], { type: BINARY_MIME_TYPE });
      const entry: StoredBlob = {
        attachmentId,
        byteCount: bytes.length,
        storedAt: Date.now(),
        blob,
      };
      return set(attachmentId, entry, store);
    },
    async getFileUri(attachmentId) {
      const entry = await get<StoredBlob>(attachmentId, store);
      if (!entry) return null;
      const url = objectUrls.get(attachmentId) ?? URL.createObjectURL(entry.blob);
      objectUrls.set(attachmentId, url);
      return url;
    },
    removeFiles(attachmentIds) {
      attachmentIds.forEach(revokeObjectUrl);
      return delMany(attachmentIds, store);
    },
    async removeTemporaryFiles() {
      // A browser keeps picked and exported files in memory only.
    },
    removeAllFiles() {
      [...objectUrls.keys()].forEach(revokeObjectUrl);
      return clear(store);
    },
  };
}
