import { useState } from 'react';
import type { View } from 'react-native';

import { translate } from '@/locales/translate';
import { type ImageOutput, saveImage, shareImage } from '@/services/device/imageOutput';
import { capturePng } from '@/services/device/viewCapture';
import { reportError } from '@/services/errorReporting';

import { useToast } from '../ui/useToast';

interface ImageExport {
  /** While true, the caller renders the page and passes its view to `exportView` once. */
  isExporting: boolean;
  failure: 'denied' | 'failed' | null;
  startSave: () => void;
  /** Null until saving has failed, and in a browser. */
  startShare: (() => void) | null;
  exportView: (view: View) => Promise<void>;
}

export function useImageExport(title: string, onDone: () => void): ImageExport {
  const { showToast } = useToast();
  const [request, setRequest] = useState<{ sendToOutput: ImageOutput } | null>(null);
  const [failure, setFailure] = useState<ImageExport['failure']>(null);

  function createStartAction(sendToOutput: ImageOutput): () => void {
    return () => setRequest({ sendToOutput });
  }

  async function exportView(view: View): Promise<void> {
    if (!request) return;
    try {
      const outcome = await request.sendToOutput({ title, base64: await capturePng(view) });
      if (outcome === 'denied') {
        setFailure('denied');
        return;
      }
      if (outcome !== 'shared') showToast(translate(`exporting.${outcome}`));
      onDone();
    } catch (error) {
      reportError(error);
      setFailure('failed');
    } finally {
      setRequest(null);
    }
  }

  return {
    isExporting: request !== null,
    failure,
    startSave: createStartAction(saveImage),
    startShare: failure && shareImage && createStartAction(shareImage),
    exportView,
  };
}
