import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/ui/useTheme';

/** Uses responder props instead of `Pressable`, so that it never receives keyboard focus. */
export function Backdrop({ onPress }: { onPress: () => void }): ReactElement {
  const { colors } = useTheme();

  // On iOS, the keyboard of a multiline field has no key that dismisses it.
  function handlePress(): void {
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else onPress();
  }

  return (
    <View
      aria-hidden
      testID="backdrop"
      onStartShouldSetResponder={() => true}
      onResponderRelease={handlePress}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
    />
  );
}
