import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { isTransientError } from '@/services/serverError';
import { getSyncEngine } from '@/services/session/sessionStore';
import { syncStore } from '@/services/sync/syncStore';
import type { Attachment } from '@/types/teaching';

export type AttachmentUriState =
  { status: 'loaded'; uri: string } | { status: 'loading' | 'offline' | 'failed' };

/** Loads the attachment's local file, and repeats the request when the connection returns. */
export function useAttachmentUri(attachment: Attachment): {
  state: AttachmentUriState;
  retryLoad: () => void;
} {
  const [state, setState] = useState<AttachmentUriState>({ status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);
  const isConnected = useStore(syncStore, ({ hasServer, isOffline }) => hasServer && !isOffline);

  useEffect(() => {
    let isCurrent = true;
    getSyncEngine()
      .loadAttachment(attachment)
      .then((uri) => {
        if (isCurrent) setState({ status: 'loaded', uri });
      })
      .catch((error: unknown) => {
        if (isCurrent) setState({ status: isTransientError(error) ? 'offline' : 'failed' });
      });
    return () => {
      isCurrent = false;
    };
  }, [attachment, isConnected, retryCount]);

  function retryLoad(): void {
    setState({ status: 'loading' });
    setRetryCount(retryCount + 1);
  }

  return { state, retryLoad };
}
