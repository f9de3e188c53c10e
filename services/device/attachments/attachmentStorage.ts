import { Directory, File } from 'expo-file-system';

import type { AttachmentStorage } from '@/services/sync/attachments/types';

import {
  deleteIfExists,
  deleteTemporaryDirectories,
  getExportDirectory,
  getUserDirectory,
} from './directories';

export function createAttachmentStorage(userId: string): AttachmentStorage {
  const directory = getUserDirectory(userId);
  return {
    async listFiles() {
      if (!directory.exists) return [];
      return directory
        .list()
        .filter((entry) => entry instanceof File)
        .map((file) => ({
          attachmentId: file.name,
          byteCount: file.size,
          storedAt: file.lastModified ?? 0,
        }));
    },
    async readFile(attachmentId) {
      const file = new File(directory, attachmentId);
      return file.exists ? file.bytes() : null;
    },
    async writeFile(attachmentId, bytes) {
      const file = new File(directory, attachmentId);
      file.create({ intermediates: true, overwrite: true });
      try {
        file.write(bytes);
      } catch (error) {
        // A full disk leaves a truncated file.
        deleteIfExists(file);
        throw error;
      }
    },
    async getFileUri(attachmentId) {
      const file = new File(directory, attachmentId);
      return file.exists ? file.uri : null;
    },
    async removeFiles(attachmentIds) {
      for (const attachmentId of attachmentIds) {
        deleteIfExists(new Directory(getExportDirectory(), attachmentId));
        deleteIfExists(new File(directory, attachmentId));
      }
    },
    async removeTemporaryFiles() {
      deleteTemporaryDirectories();
    },
    async removeAllFiles() {
      deleteTemporaryDirectories();
      deleteIfExists(directory);
    },
  };
}
