import { useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { ReducedMotionContext } from '@/contexts/ReducedMotionContext';

export function useReducedMotion(): boolean {
  return useContext(ReducedMotionContext);
}

/** Subscribes to the system setting for `UiProvider`. Returns true until the setting is read. */
export function useSystemReducedMotion(): boolean {
  const [isReduced, setIsReduced] = useState(true);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => subscription.remove();
  }, []);
  return isReduced;
}
