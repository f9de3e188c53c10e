import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADII, SPACING, type ToneName } from '@/constants/theme';
import { createStyles } from '@/hooks/ui/createStyles';
import { useTheme } from '@/hooks/ui/useTheme';

import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  onPress?: () => void;
  /** Renders a flat card in the fill of this tone. */
  tone?: ToneName;
  gap?: number;
}

export function Card({
  onPress,
  tone,
  gap = SPACING.gap,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const cardStyle = [
    styles.base,
    tone ? { backgroundColor: tones[tone].fill } : styles.raised,
    { gap },
    style,
  ];
  if (onPress) return <Touchable {...viewProps} onPress={() => onPress()} style={cardStyle} />;
  return <View {...viewProps} style={cardStyle} />;
}

const useStyles = createStyles(({ colors, shadows }) => ({
  base: { padding: SPACING.card, borderRadius: RADII.card },
  raised: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: shadows.card,
  },
}));
