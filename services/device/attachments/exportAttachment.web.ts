import { sanitizeFileName } from '@/lib/attachments/fileDetails';
import type { Attachment } from '@/types/teaching';

export const EXPORT_METHOD: 'share' | 'download' = 'download';

export async function exportAttachment({ name }: Attachment, fileUri: string): Promise<void> {
  const link = document.createElement('a');
  link.href = fileUri;
  link.download = sanitizeFileName(name);
  link.click();
}
