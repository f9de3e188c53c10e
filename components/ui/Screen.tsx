import type { ReactElement, Ref } from 'react';
import { ScrollView } from 'react-native';

import { SPACING } from '@/constants/theme';

import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { getBodyStyle } from './screenLayout';

interface ScreenProps extends ScreenFrameProps {
  scrollRef?: Ref<ScrollView>;
  scrollEnabled?: boolean;
}

export function Screen({
  children,
  scrollRef,
  scrollEnabled,
  ...frameProps
}: ScreenProps): ReactElement {
  return (
    <ScreenFrame {...frameProps}>
      <ScrollView
        ref={scrollRef}
        scrollEnabled={scrollEnabled}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[getBodyStyle(frameProps), { gap: SPACING.gap }]}
      >
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}
