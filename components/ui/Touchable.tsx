import type { KeyboardEvent, ReactElement, Ref } from 'react';
import {
  Platform,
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

const SELECTION_ROLES = ['checkbox', 'radio', 'switch', 'tab'];

/** react-native-web activates only the button role with the Space key. */
function clickOnSpaceKey(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== ' ' || !SELECTION_ROLES.includes(event.currentTarget.role ?? '')) return;
  event.preventDefault();
  event.currentTarget.click();
}

const WEB_PROPS = Platform.select<object>({ web: { onKeyDown: clickOnSpaceKey } });

/** The base of every control: a 44-point target with pressed, hovered and focused states. */
export function Touchable({ style, disabled, ...pressableProps }: TouchableProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...WEB_PROPS}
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
