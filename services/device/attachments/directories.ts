import { Directory, type File, Paths } from 'expo-file-system';

/** Expo's modules write their output to these subdirectories of the cache directory. */
const MODULE_DIRECTORY_NAMES = ['DocumentPicker', 'ImageManipulator', 'ImagePicker', 'Print'];

/**
 * In the document directory, because the system may purge the cache before an upload.
 * plugins/withoutAttachmentBackup.js excludes `attachments` from iOS backups.
 */
export function getUserDirectory(userId: string): Directory {
  return new Directory(Paths.document, 'attachments', userId);
}

/** Holds exported images and PDFs, and one subdirectory per shared attachment with a named copy. */
export function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'attachment-exports');
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Keeps the rest of the cache directory, which holds fonts and unsent crash reports. */
export function deleteTemporaryDirectories(): void {
  deleteIfExists(getExportDirectory());
  for (const name of MODULE_DIRECTORY_NAMES) deleteIfExists(new Directory(Paths.cache, name));
}
