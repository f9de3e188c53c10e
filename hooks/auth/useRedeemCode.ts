import { getCalendars } from 'expo-localization';
import { useState } from 'react';

import { useCallable } from '@/hooks/data/useCallable';
import type { FailureReason } from '@/services/serverError';

interface CodeRedemption {
  redeemCode: (values: { code: string; displayName: string }) => Promise<void>;
  /** Stays true after success, until the new membership syncs and replaces the screen. */
  isJoining: boolean;
  errorReason: FailureReason | null;
}

export function useRedeemCode(): CodeRedemption {
  const { call, isPending, errorReason } = useCallable('redeemCode');
  const [hasJoined, setHasJoined] = useState(false);
  const isJoining = isPending || hasJoined;

  async function redeemCode(values: { code: string; displayName: string }): Promise<void> {
    if (isJoining) return;
    const result = await call({ ...values, timeZone: getCalendars()[0].timeZone ?? 'UTC' });
    setHasJoined(result !== null);
  }

  return { redeemCode, isJoining, errorReason };
}
