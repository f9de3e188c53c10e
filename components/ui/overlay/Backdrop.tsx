import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/hooks/ui/useTheme';

/** Uses responder props instead of `Pressable`, so that it never receives keyboard focus. */
export function Backdrop({ onPress }: { onPress: () => void }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      onStartShouldSetResponder={() => true}
      onResponderRelease={() => onPress()}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
    />
  );
}
