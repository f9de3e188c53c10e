import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Animated, Easing, Platform, type StyleProp, type ViewStyle } from 'react-native';

import { useReducedMotion } from '@/hooks/ui/useReducedMotion';

interface FadeUpProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

const TIMING = {
  toValue: 1,
  duration: 200,
  easing: Easing.out(Easing.ease),
  useNativeDriver: Platform.OS !== 'web',
};

export function FadeUp({ children, style }: FadeUpProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isMotionReduced) return;
    const animation = Animated.timing(progress, TIMING);
    animation.start();
    return () => animation.stop();
  }, [progress, isMotionReduced]);

  const animatedStyle = !isMotionReduced && {
    opacity: progress.interpolate({ inputRange: [0, 1], outputRange: [0.2, 1] }),
    transform: [{ translateY: progress.interpolate({ inputRange: [0, 1], outputRange: [14, 0] }) }],
  };
  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
