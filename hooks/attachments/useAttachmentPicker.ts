import { useState } from 'react';

import { useStorageWrite } from '@/hooks/data/useStorageWrite';
import {
  type AttachmentSource,
  pickAttachment,
  type PickResult,
} from '@/services/device/attachments/pickAttachment';
import { createId } from '@/services/device/randomId';
import { getSyncEngine } from '@/services/session/sessionStore';
import type { Attachment } from '@/types/teaching';

export type { AttachmentSource };

export interface AttachmentPicker {
  openPicker: (source: AttachmentSource) => Promise<void>;
  isPicking: boolean;
  error: 'cameraDenied' | 'tooLarge' | 'unreadable' | null;
}

/** Calls `onPick` once the picked file is stored on the device. */
export function useAttachmentPicker(onPick: (attachment: Attachment) => void): AttachmentPicker {
  const [isPicking, setIsPicking] = useState(false);
  const [error, setError] = useState<AttachmentPicker['error']>(null);
  const awaitWrite = useStorageWrite();

  async function handleResult(result: PickResult): Promise<void> {
    if (result.status === 'canceled') return;
    if (result.status !== 'picked') return setError(result.status);
    const attachment = { ...result.details, id: createId(), byteCount: result.bytes.length };
    if (await awaitWrite(getSyncEngine().stageAttachment(attachment.id, result.bytes)))
      onPick(attachment);
  }

  async function openPicker(source: AttachmentSource): Promise<void> {
    setError(null);
    setIsPicking(true);
    try {
      await handleResult(await pickAttachment(source));
    } catch {
      // Not reported: the error's message can contain the file name, which can name a student.
      setError('unreadable');
    } finally {
      setIsPicking(false);
    }
  }

  return { openPicker, isPicking, error };
}
