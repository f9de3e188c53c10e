import { useState } from 'react';

import { useToast } from '@/hooks/ui/useToast';
import { translate } from '@/locales/translate';
import { EXPORT_METHOD, exportAttachment } from '@/services/device/attachments/exportAttachment';
import { getSyncEngine } from '@/services/session/sessionStore';
import type { Attachment } from '@/types/teaching';

interface AttachmentExport {
  method: typeof EXPORT_METHOD;
  exportFile: () => Promise<void>;
  isExporting: boolean;
}

/** Opens the share sheet on a phone, and downloads the file in a browser. */
export function useAttachmentExport(attachment: Attachment): AttachmentExport {
  const [isExporting, setIsExporting] = useState(false);
  const { showToast } = useToast();

  async function exportFile(): Promise<void> {
    setIsExporting(true);
    try {
      await exportAttachment(attachment, await getSyncEngine().loadAttachment(attachment));
    } catch {
      showToast(translate('attachments.openFailed'), { tone: 'error' });
    } finally {
      setIsExporting(false);
    }
  }

  return { method: EXPORT_METHOD, exportFile, isExporting };
}
