import { File } from 'expo-file-system';

import { deleteIfExists } from './directories';

export function readTemporaryFile(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  return new File(uri).bytes();
}

/** Deletes a copy that a picker or the image manipulator wrote to the app's cache directory. */
export function deleteTemporaryFile(uri: string): void {
  deleteIfExists(new File(uri));
}
