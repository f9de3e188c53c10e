import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RADII, SIZES } from '@/constants/theme';
import { createStyles } from '@/hooks/ui/createStyles';

interface InputBoxProps {
  isFocused?: boolean;
  hasError?: boolean;
  children: ReactNode;
}

export function InputBox({ isFocused, hasError, children }: InputBoxProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.box, isFocused && styles.focused, hasError && styles.invalid]}>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    minHeight: SIZES.inputHeight,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.fill,
  },
  focused: {
    borderColor: colors.primary,
    backgroundColor: colors.card,
    boxShadow: `0 0 0 3px ${colors.primaryTint}`,
  },
  invalid: { borderColor: colors.clash },
}));
