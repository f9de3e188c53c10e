import type { ReactElement, ReactNode } from 'react';
import { Platform, type StyleProp, type ViewStyle } from 'react-native';
import { View as AnimatableView } from 'react-native-animatable';

import { useReducedMotion } from '@/hooks/ui/useReducedMotion';

interface FadeUpProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

const FADE_UP = { from: { opacity: 0.2, translateY: 14 }, to: { opacity: 1, translateY: 0 } };
const DURATION_MS = 200;

export function FadeUp({ children, style }: FadeUpProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <AnimatableView
      animation={isMotionReduced ? undefined : FADE_UP}
      duration={DURATION_MS}
      easing="ease-out"
      useNativeDriver={Platform.OS !== 'web'}
      style={style}
    >
      {children}
    </AnimatableView>
  );
}
