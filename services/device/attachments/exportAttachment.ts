import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { sanitizeFileName } from '@/lib/attachments/fileDetails';
import type { Attachment } from '@/types/teaching';

import { getExportDirectory } from './directories';

export const EXPORT_METHOD: 'share' | 'download' = 'share';

/** Opens the system sheet, from which the user opens the file in another app or shares it. */
export async function exportAttachment(
  { id, name, mimeType }: Attachment,
  fileUri: string,
): Promise<void> {
  const directory = new Directory(getExportDirectory(), id);
  directory.create({ intermediates: true, idempotent: true });
  // The receiving app reads this copy after `shareAsync` resolves, so it is deleted with the original.
  const namedCopy = new File(directory, sanitizeFileName(name));
  await new File(fileUri).copy(namedCopy, { overwrite: true });
  await shareAsync(namedCopy.uri, { mimeType, dialogTitle: name });
}
