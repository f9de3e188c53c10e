import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';

import { DialogHost } from '@/components/ui/overlay/DialogHost';
import { OverlayHost } from '@/components/ui/overlay/OverlayHost';

// The context defaults apply: the light theme and no animation.
function UiWrapper({ children }: { children: ReactNode }) {
  return (
    <OverlayHost>
      <NavigationContainer>{children}</NavigationContainer>
      <DialogHost />
    </OverlayHost>
  );
}

/** Renders `element` with sheets, dialogs, toasts and a navigation container. */
export function renderWithUi(element: ReactElement) {
  return render(element, { wrapper: UiWrapper });
}
