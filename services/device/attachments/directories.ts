import { Directory, type File, Paths } from 'expo-file-system';

/** In the document directory, because the system may purge the cache before an upload. */
export function getUserDirectory(userId: string): Directory {
  return new Directory(Paths.document, 'attachments', userId);
}

/** Holds exported images, and one subdirectory per shared attachment with a named copy. */
export function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'attachment-exports');
}

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
