import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { Platform } from 'react-native';

import { translate } from '@/locales/translate';

import { useDialog } from './useDialog';

/** Returns a function that asks "Discard changes?" and resolves with the answer. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { confirm } = useDialog();
  return () =>
    confirm({
      title: translate('common.discard.title'),
      message: translate('common.discard.message'),
      confirmLabel: translate('common.discard.confirm'),
      cancelLabel: translate('common.discard.cancel'),
      isDestructive: true,
    });
}

/**
 * Asks for confirmation before the screen is removed while `isDirty` is true. Call `allowLeaving`
 * after a save, just before navigating away.
 */
export function useDiscardGuard(
  isDirty: boolean,
  onDiscard?: () => void,
): { allowLeaving: () => void } {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    if (!isLeavingAllowed.current) {
      if (!(await confirmDiscard())) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (Platform.OS !== 'web' || !isDirty) return;
    const preventUnload = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', preventUnload);
    return () => window.removeEventListener('beforeunload', preventUnload);
  }, [isDirty]);

  const allowLeaving = useCallback(() => {
    isLeavingAllowed.current = true;
  }, []);
  return { allowLeaving };
}
