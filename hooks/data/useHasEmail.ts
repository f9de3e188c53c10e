import { useEffect } from 'react';
import { create } from 'zustand';

import type { CallableOutput } from '@/types/callables';

import { useCallable } from './useCallable';
import { useIsOffline } from './useSyncStatus';

/** Retains the last response, so later screens have it on their first render and offline. */
const useServerFeatures = create<CallableOutput<'getServerFeatures'>>(() => ({ hasEmail: false }));

/** True once the server has reported that it can send e-mail. */
export function useHasEmail(): boolean {
  const { call } = useCallable('getServerFeatures');
  const isOffline = useIsOffline();
  const hasEmail = useServerFeatures((features) => features.hasEmail);

  useEffect(() => {
    if (isOffline || hasEmail) return;
    void call(null).then((result) => {
      if (result) useServerFeatures.setState(result.output);
    });
  }, [call, isOffline, hasEmail]);

  return hasEmail;
}
