import { sanitizeFileName } from '@/lib/attachments/fileDetails';
import type { Attachment } from '@/types/teaching';

import { downloadUrl } from '../browserDownload';

export const EXPORT_METHOD: 'share' | 'download' = 'download';

export async function exportAttachment({ name }: Attachment, fileUri: string): Promise<void> {
  downloadUrl(fileUri, sanitizeFileName(name));
}
