import { useState } from 'react';

import { getAuthErrorKey } from '@/lib/auth/errorMessages';
import { translate } from '@/locales/translate';
import { reportError } from '@/services/errorReporting';

interface AuthRequest {
  /** Ignored while an earlier request is pending. A rejection sets `errorMessage`. */
  runRequest: (request: () => Promise<void>) => Promise<void>;
  clearError: () => void;
  isPending: boolean;
  errorMessage: string | null;
}

export function useAuthRequest(): AuthRequest {
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function runRequest(request: () => Promise<void>): Promise<void> {
    if (isPending) return;
    setIsPending(true);
    setErrorMessage(null);
    try {
      await request();
    } catch (error) {
      const messageKey = getAuthErrorKey(error);
      if (!messageKey) reportError(error);
      setErrorMessage(translate(messageKey ?? 'auth.errors.unknown'));
    } finally {
      setIsPending(false);
    }
  }

  return { runRequest, clearError: () => setErrorMessage(null), isPending, errorMessage };
}
