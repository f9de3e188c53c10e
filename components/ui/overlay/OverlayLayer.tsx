import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';

import type { OverlayProps } from './overlayStore';

export function OverlayLayer({ label, onClose, children }: OverlayProps): ReactElement {
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  // Subscribes once: BackHandler calls the newest listener first, which must be the top layer's.
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  return (
    <View
      role="dialog"
      aria-label={label}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
}
