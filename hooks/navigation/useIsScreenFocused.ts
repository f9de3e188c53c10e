import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';

/** Like `useIsFocused`, but returns true outside a navigator instead of throwing. */
export function useIsScreenFocused(): boolean {
  const navigation = useContext(NavigationContext);

  const subscribeToFocus = useCallback(
    (listener: () => void) => {
      const removeFocusListener = navigation?.addListener('focus', listener);
      const removeBlurListener = navigation?.addListener('blur', listener);
      return () => {
        removeFocusListener?.();
        removeBlurListener?.();
      };
    },
    [navigation],
  );

  return useSyncExternalStore(subscribeToFocus, () => navigation?.isFocused() ?? true);
}
