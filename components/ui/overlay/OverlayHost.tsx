import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OverlayLayer } from './OverlayLayer';
import { useOverlayStore } from './overlayStore';
import { ToastHost } from './ToastHost';

export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const overlays = useOverlayStore((state) => state.overlays);
  return (
    <View style={styles.fill}>
      <LayerContent isTopmost={overlays.size === 0}>{children}</LayerContent>
      {Array.from(overlays, ([id, overlay], index) => (
        <OverlayLayer key={id} label={overlay.label} onClose={overlay.onClose}>
          <LayerContent isTopmost={index === overlays.size - 1}>{overlay.children}</LayerContent>
        </OverlayLayer>
      ))}
    </View>
  );
}

/** Only the topmost layer is exposed to screen readers, so it also renders the toast. */
function LayerContent({
  isTopmost,
  children,
}: {
  isTopmost: boolean;
  children: ReactNode;
}): ReactElement {
  return (
    <View aria-hidden={!isTopmost} collapsable={false} style={styles.fill}>
      {children}
      {isTopmost && <ToastHost />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
