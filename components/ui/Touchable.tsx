import type { ReactElement, Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { SIZES } from '@/constants/theme';
import { createStyles } from '@/hooks/ui/createStyles';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** The base of every control: a 44-point target with pressed, hovered and focused states. */
export function Touchable({ style, disabled, ...pressableProps }: TouchableProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...pressableProps}
      style={({ pressed, hovered }) => [
        styles.base,
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  base: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    outlineColor: colors.primaryOutline,
    outlineOffset: 2,
  },
  hovered: { filter: 'brightness(0.97)' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
}));
