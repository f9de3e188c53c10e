import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { type ReactElement, useContext, useId, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';

import { useIsScreenFocused } from '@/hooks/navigation/useIsScreenFocused';

import { type OverlayProps, removeOverlay, setOverlay } from './overlayStore';

/**
 * A portal into `OverlayHost`. It replaces `Modal`, because iOS cannot present a modal while a
 * sibling is open or closing. Only the navigation contexts and those above `UiProvider` reach
 * `children`.
 */
export function Overlay(props: OverlayProps): ReactElement | null {
  // A notification or link can push a screen while an overlay is open. The overlay returns on Back.
  return useIsScreenFocused() ? <OverlayPortal {...props} /> : null;
}

function OverlayPortal({ label, onClose, children }: OverlayProps): null {
  const id = useId();
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => removeOverlay(id);
  }, [id]);

  useLayoutEffect(() => {
    setOverlay(id, {
      label,
      onClose,
      children: (
        <NavigationContext value={navigation}>
          <NavigationRouteContext value={route}>{children}</NavigationRouteContext>
        </NavigationContext>
      ),
    });
  }, [id, label, onClose, children, navigation, route]);

  return null;
}
