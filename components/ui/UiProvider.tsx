import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { DARK_THEME, LIGHT_THEME } from '@/constants/theme';
import { ReducedMotionContext } from '@/contexts/ReducedMotionContext';
import { ThemeContext } from '@/contexts/ThemeContext';
import { useSystemReducedMotion } from '@/hooks/ui/useReducedMotion';

import { DialogHost } from './overlay/DialogHost';
import { OverlayHost } from './overlay/OverlayHost';

/** Provides the theme, sheets, dialogs and toasts. Mount it once, inside `SafeAreaProvider`. */
export function UiProvider({ children }: { children: ReactNode }): ReactElement {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  const isMotionReduced = useSystemReducedMotion();
  return (
    <ThemeContext value={theme}>
      <ReducedMotionContext value={isMotionReduced}>
        <OverlayHost>{children}</OverlayHost>
        <DialogHost />
      </ReducedMotionContext>
    </ThemeContext>
  );
}
