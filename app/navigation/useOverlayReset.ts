import { useEffect } from 'react';

import { removeAllOverlays } from '@/components/ui/overlay/overlayStore';
import { cancelDialogs } from '@/hooks/ui/useDialog';
import { useToast } from '@/hooks/ui/useToast';
import { subscribeToSessionStatus } from '@/services/session/sessionStatus';

/**
 * Closes sheets, dialogs and toasts when the user stops being a member. Sheets render outside the
 * navigator, so this must happen before the next render, in which `useMember` would throw in them.
 */
export function useOverlayReset(): void {
  const { hideToast } = useToast();

  // A role change remounts the navigator, and a dialog would outlive the screen that opened it.
  useEffect(() => cancelDialogs, []);

  useEffect(
    () =>
      subscribeToSessionStatus((status) => {
        if (status === 'member') return;
        removeAllOverlays();
        cancelDialogs();
        hideToast();
      }),
    [hideToast],
  );
}
