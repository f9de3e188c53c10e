import { type ReactElement, type ReactNode, type RefObject, useCallback, useRef } from 'react';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { SPACING } from '@/constants/theme';
import { ScrollToViewContext } from '@/contexts/ScrollToViewContext';
import { useReducedMotion } from '@/hooks/ui/useReducedMotion';

export interface ScrollOptions {
  scrollRef?: RefObject<ScrollView | null>;
}

interface ScrollBodyProps extends ScrollOptions {
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The scroll view of a screen or sheet. Fields inside it can scroll themselves into view. */
export function ScrollBody({ scrollRef, contentStyle, children }: ScrollBodyProps): ReactElement {
  const internalScrollRef = useRef<ScrollView>(null);
  const scrollViewRef = scrollRef ?? internalScrollRef;
  const contentRef = useRef<View>(null);
  const isMotionReduced = useReducedMotion();

  const scrollToView = useCallback(
    (view: View | null) => {
      if (!view || !contentRef.current) return;
      view.measureLayout(contentRef.current, (_left, top) => {
        scrollViewRef.current?.scrollTo({
          y: Math.max(0, top - SPACING.card),
          animated: !isMotionReduced,
        });
      });
    },
    [scrollViewRef, isMotionReduced],
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <View ref={contentRef} collapsable={false} style={[styles.content, contentStyle]}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { gap: SPACING.gap },
});
