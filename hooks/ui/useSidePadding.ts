import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsWide } from './useIsWide';

/** Padding that clears the camera cutout and Android's navigation bar in landscape. */
export function useSidePadding(): { paddingLeft: number; paddingRight: number } {
  const insets = useSafeAreaInsets();
  // The side rail already covers the left inset.
  return { paddingLeft: useIsWide() ? 0 : insets.left, paddingRight: insets.right };
}
