import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { usePageStyles } from './pageStyles';

interface PageTextProps {
  variant: 'eyebrow' | 'title' | 'subtitle' | 'heading' | 'label' | 'compactLabel' | 'detail';
  text: string | undefined;
  isCentered?: boolean;
}

/** Text of an exported page. It ignores the theme and the system's font scale. */
export function PageText({ variant, text, isCentered }: PageTextProps): ReactElement | null {
  const styles = usePageStyles();
  if (!text) return null;
  return (
    <Text allowFontScaling={false} style={[styles[variant], isCentered && styles.centered]}>
      {text}
    </Text>
  );
}
