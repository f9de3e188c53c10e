import { differenceBy } from 'es-toolkit/array';
import { useEffect, useRef } from 'react';

import { usePendingChanges } from '@/hooks/data/usePendingChanges';
import { useToast } from '@/hooks/ui/useToast';

import { getRefusalMessage } from './refusalMessage';

/** Announces each new refusal. Those restored from storage show only in the banner. */
export function RefusalToast(): null {
  const { refused } = usePendingChanges();
  const { showToast } = useToast();
  const previousRefused = useRef(refused);

  useEffect(() => {
    const [newRefusal] = differenceBy(refused, previousRefused.current, ({ id }) => id);
    previousRefused.current = refused;
    if (newRefusal) showToast(getRefusalMessage(newRefusal), { tone: 'error' });
  }, [refused, showToast]);

  return null;
}
