import { useNavigation } from '@react-navigation/native';
import { differenceBy } from 'es-toolkit/array/differenceBy';
import { useEffect, useRef } from 'react';

import { usePendingChanges } from '@/hooks/data/usePendingChanges';
import { useToast } from '@/hooks/ui/useToast';
import { translate } from '@/locales/translate';

import { getRefusalMessage } from './refusalMessage';

/** Announces each new refusal. Those restored from storage show only in the banner. */
export function RefusalToast(): null {
  const navigation = useNavigation();
  const { refused } = usePendingChanges();
  const { showToast } = useToast();
  const previousRefused = useRef(refused);

  useEffect(() => {
    const [newRefusal] = differenceBy(refused, previousRefused.current, ({ id }) => id);
    previousRefused.current = refused;
    if (!newRefusal) return;
    showToast(getRefusalMessage(newRefusal), {
      tone: 'error',
      // The toast can cover `RefusedBanner`, so it repeats the banner's action.
      action: {
        label: translate('sync.view'),
        onPress: () => navigation.navigate('PendingChanges'),
      },
    });
  }, [refused, showToast, navigation]);

  return null;
}
